import { buildSlip } from '../../../../test/factories/logEntries';
import { buildProfile } from '../../../../test/factories/profiles';
import { createTestStore } from '../../../../test/support/createTestStore';
import { selectProgressRecords } from './progressHooks';

test('selectProgressRecords keeps its identity when a craving is saved', async () => {
  const { store, actions } = await createTestStore({
    records: { profile: buildProfile(), logEntries: [buildSlip()] },
  });
  const previousRecords = selectProgressRecords(store.getState());

  await actions.addLogEntry({ kind: 'craving', intensity: 5 });

  expect(selectProgressRecords(store.getState())).toBe(previousRecords);
});
