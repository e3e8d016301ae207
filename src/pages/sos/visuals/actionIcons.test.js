import { listProtocols } from '../../../shared/content/protocols';
import { NICOTINE_TYPES } from '../../../shared/domain/profile/units';
import { ACTION_ICONS } from './actionIcons';

test('has one icon for each iconName of an action step', () => {
  const iconNames = [...NICOTINE_TYPES, null]
    .flatMap(listProtocols)
    .flatMap(protocol => protocol.steps)
    .filter(step => step.type === 'action')
    .map(step => step.iconName);

  expect(new Set(Object.keys(ACTION_ICONS))).toEqual(new Set(iconNames));
});
