import fc from 'fast-check';

import { buildVapeCatalog } from '../../../../test/factories/sosSessions';
import { PROPERTY_OPTIONS } from '../../../../test/support/propertyOptions';
import { listProtocols } from '../../content/protocols';
import { BUILT_IN_TRIGGERS } from '../../content/triggers';
import { suggestAdjustment } from './slipAdjustment';

function getAdjustment({
  pinnedProtocolIds,
  slipTriggerIds = [],
  sessionProtocolId,
  triggerCounts = [],
}) {
  const catalog = buildVapeCatalog({ pinnedProtocolIds });
  return suggestAdjustment({ catalog, slipTriggerIds, sessionProtocolId, triggerCounts });
}

test('ranks the match for the trigger of the slip above a pinned protocol', () => {
  const adjustment = getAdjustment({ slipTriggerIds: ['alcohol'], pinnedProtocolIds: ['morning'] });

  expect(adjustment).toMatchObject({ protocol: { id: 'night-out' }, precedingProtocol: null });
});

test('uses the most frequent of several triggers', () => {
  const adjustment = getAdjustment({
    slipTriggerIds: ['alcohol', 'stress'],
    triggerCounts: [
      { triggerId: 'stress', count: 4 },
      { triggerId: 'alcohol', count: 1 },
    ],
  });

  expect(adjustment).toMatchObject({
    protocol: { id: 'stress-spike' },
    triggerId: 'stress',
    triggerCount: 4,
  });
});

test('puts another match second when the best match is already first', () => {
  const adjustment = getAdjustment({
    slipTriggerIds: ['friends-vaping'],
    pinnedProtocolIds: ['night-out'],
  });

  expect(adjustment).toMatchObject({
    protocol: { id: 'just-one-hit' },
    precedingProtocol: { id: 'night-out' },
  });
});

test('uses a recent trigger when the slip has none', () => {
  const adjustment = getAdjustment({ triggerCounts: [{ triggerId: 'store', count: 2 }] });

  expect(adjustment.protocol.id).toBe('buy-urge');
});

describe('after an SOS session', () => {
  const triggerCounts = [{ triggerId: 'stress', count: 2 }];

  test('ranks the triggers of its protocol above the recent ones', () => {
    const adjustment = getAdjustment({ sessionProtocolId: 'night-out', triggerCounts });

    expect(adjustment.protocol.id).toBe('night-out');
  });

  test('ranks the trigger of the slip above those of its protocol', () => {
    const adjustment = getAdjustment({ sessionProtocolId: 'night-out', slipTriggerIds: ['store'] });

    expect(adjustment.protocol.id).toBe('buy-urge');
  });

  test('infers no trigger from withdrawal-wave', () => {
    const adjustment = getAdjustment({ sessionProtocolId: 'withdrawal-wave', triggerCounts });

    expect(adjustment.protocol.id).toBe('stress-spike');
  });
});

test('keeps the first pinned protocol first when the slip has no trigger', () => {
  expect(getAdjustment({ pinnedProtocolIds: ['morning'] }).precedingProtocol.id).toBe('morning');
});

test('suggests withdrawal-wave for a custom trigger without history', () => {
  const adjustment = getAdjustment({ slipTriggerIds: ['custom-1'] });

  expect(adjustment).toMatchObject({ protocol: { id: 'withdrawal-wave' }, triggerId: null });
});

test('never suggests the position that a protocol already has', () => {
  const property = fc.property(
    fc.shuffledSubarray(listProtocols('vape').map(protocol => protocol.id)),
    fc.shuffledSubarray(
      BUILT_IN_TRIGGERS.map(trigger => trigger.id),
      { maxLength: 2 },
    ),
    (pinnedProtocolIds, slipTriggerIds) => {
      const { protocol, precedingProtocol } = getAdjustment({ pinnedProtocolIds, slipTriggerIds });

      expect(protocol.id).not.toBe(pinnedProtocolIds[precedingProtocol === null ? 0 : 1]);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
