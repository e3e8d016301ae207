import { PRODUCT_PATTERNS } from '../../../../test/support/productPatterns';
import { listBuiltInTriggers } from '../../domain/log/triggers';
import { NICOTINE_TYPES } from '../../domain/profile/units';
import { BREATH_CYCLE_MS, getTotalDurationMs } from '../../domain/sos/sosTimeline';
import { listProtocols } from '.';
import { PULL_OVER_STEP } from './pullOverStep';

describe.each([...NICOTINE_TYPES, null])('protocols for nicotineType %s', nicotineType => {
  const protocols = listProtocols(nicotineType);
  const listIdsWhere = predicate => protocols.filter(predicate).map(protocol => protocol.id);

  test('have unique IDs', () => {
    expect(new Set(protocols.map(protocol => protocol.id)).size).toBe(protocols.length);
  });

  test('begin with withdrawal-wave, the default', () => {
    expect(protocols[0].id).toBe('withdrawal-wave');
  });

  test('last 2, 3, 4 or 5 minutes', () => {
    const invalidIds = listIdsWhere(
      ({ steps }) => ![120_000, 180_000, 240_000, 300_000].includes(getTotalDurationMs(steps)),
    );

    expect(invalidIds).toEqual([]);
  });

  test.each(['breathing', 'delay', 'action', 'reframe'])('each have a %s step', type => {
    expect(listIdsWhere(({ steps }) => !steps.some(step => step.type === type))).toEqual([]);
  });

  test('end each breathing step on a complete cycle', () => {
    const invalidIds = listIdsWhere(({ steps }) =>
      steps.some(step => step.type === 'breathing' && (step.seconds * 1000) % BREATH_CYCLE_MS > 0),
    );

    expect(invalidIds).toEqual([]);
  });

  test('mention no other product', () => {
    const mentionedTypes = NICOTINE_TYPES.filter(
      type => type !== nicotineType && PRODUCT_PATTERNS[type].test(JSON.stringify(protocols)),
    );

    expect(mentionedTypes).toEqual([]);
  });
});

test.each(NICOTINE_TYPES)('%s protocols list exactly the triggers of that type', nicotineType => {
  const triggers = listBuiltInTriggers(nicotineType);

  const listedIds = listProtocols(nicotineType).flatMap(protocol => protocol.triggerIds);

  expect(new Set(listedIds)).toEqual(new Set(triggers.map(trigger => trigger.id)));
});

test.each(NICOTINE_TYPES)('the %s driving protocol says to pull over first', nicotineType => {
  const protocols = listProtocols(nicotineType).filter(({ triggerIds }) =>
    triggerIds.includes('driving'),
  );

  expect(protocols.map(({ steps }) => steps[0].title)).toEqual(['Pull over first']);
});

test.each([
  ['cigarette', ['after-meal', 'night-out', 'work-break', 'weekend', 'buy-urge']],
  ['vape', ['just-one-hit', 'stress-spike', 'automatic-reach', 'buy-urge']],
  [
    'snus',
    ['automatic-reach', 'missing-buzz', 'brain-fog', 'stress-spike', 'empty-mouth', 'buy-urge'],
  ],
  [
    'pouch',
    ['automatic-reach', 'missing-buzz', 'brain-fog', 'stress-spike', 'empty-mouth', 'buy-urge'],
  ],
])('%s protocols cover the focus areas of that type', (nicotineType, expectedIds) => {
  const ids = listProtocols(nicotineType).map(protocol => protocol.id);

  expect(ids).toEqual(expect.arrayContaining(expectedIds));
});

test('no step text is repeated, apart from the instruction to pull over', () => {
  const texts = NICOTINE_TYPES.flatMap(listProtocols)
    .flatMap(protocol => protocol.steps)
    .filter(step => step !== PULL_OVER_STEP)
    .map(step => step.text);

  expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
});
