import { listProtocols } from '../../shared/content/protocols';
import { NICOTINE_TYPES } from '../../shared/domain/profile/units';
import { PROTOCOL_ICONS } from './protocolIcons';

test('has one icon for each protocol ID', () => {
  const ids = [...NICOTINE_TYPES, null].flatMap(listProtocols).map(protocol => protocol.id);

  expect(new Set(Object.keys(PROTOCOL_ICONS))).toEqual(new Set(ids));
});
