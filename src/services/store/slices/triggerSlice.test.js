import { buildCraving } from '../../../../test/factories/logEntries';
import { buildProfile } from '../../../../test/factories/profiles';
import { createTestStore } from '../../../../test/support/createTestStore';
import { createRange } from '../../../shared/utils/arrays';
import { selectTriggers } from './triggerSlice';

async function listTriggerIds(records) {
  const { store } = await createTestStore({ records: { profile: buildProfile(), ...records } });
  return selectTriggers(store.getState()).map(trigger => trigger.id);
}

test('selectTriggers omits the triggers of other nicotine types', async () => {
  expect(await listTriggerIds({})).not.toContain('friends-vaping');
});

test('selectTriggers omits archived custom triggers', async () => {
  const customTriggers = [{ id: 'calls', label: 'Calls', isArchived: true }];

  expect(await listTriggerIds({ customTriggers })).not.toContain('calls');
});

test('selectTriggers lists the most used trigger first', async () => {
  const [firstId] = await listTriggerIds({ logEntries: [buildCraving({ triggerIds: ['pain'] })] });

  expect(firstId).toBe('pain');
});

test('addCustomTrigger returns the existing trigger for a label in another case', async () => {
  const { actions } = await createTestStore({ records: { profile: buildProfile() } });

  expect(await actions.addCustomTrigger('COFFEE')).toEqual({ ok: true, id: 'coffee' });
});

describe('after a change of nicotine type to cigarettes', () => {
  const logEntries = [buildCraving({ triggerIds: ['brain-fog'] })];

  test.each([
    { isArchived: false, expectedId: 'custom' },
    { isArchived: true, expectedId: 'work-break' },
  ])(
    'selectTriggers offers only $expectedId for a shared label if isArchived is $isArchived',
    async ({ isArchived, expectedId }) => {
      const customTriggers = [{ id: 'custom', label: 'work BREAK', isArchived }];

      const ids = await listTriggerIds({ customTriggers });

      expect(ids.filter(id => ['custom', 'work-break'].includes(id))).toEqual([expectedId]);
    },
  );

  test.each([
    [99, true],
    [100, false],
  ])(
    'after %i more entries, a trigger of the previous type is offered: %s',
    async (entryCount, isExpected) => {
      const laterEntries = createRange(entryCount).map(() => buildCraving());

      const ids = await listTriggerIds({ logEntries: [...logEntries, ...laterEntries] });

      expect(ids.includes('brain-fog')).toBe(isExpected);
    },
  );

  test('addCustomTrigger returns a recently used trigger of the previous type', async () => {
    const { actions } = await createTestStore({ records: { profile: buildProfile(), logEntries } });

    expect(await actions.addCustomTrigger('Brain fog')).toEqual({ ok: true, id: 'brain-fog' });
  });
});
