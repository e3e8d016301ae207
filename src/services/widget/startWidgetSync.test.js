import { buildSlip } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { buildTaperRecords } from '../../../test/factories/taper';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { createTestStore } from '../../../test/support/createTestStore';
import { waitForSync } from '../../../test/support/timers';
import { MS_PER_MINUTE } from '../../shared/utils/calendar';
import { startWidgetSync } from './startWidgetSync';

const DAY_1_RECORDS = { profile: buildProfile({ quitAt: getTimestampDaysAgo(1) }) };

async function startSync(records) {
  const { store, services, actions } = await createTestStore({ records });
  startWidgetSync({ store, services });
  await waitForSync();
  return { actions, widget: services.widget };
}

test('writes a snapshot at launch', async () => {
  const { widget } = await startSync(DAY_1_RECORDS);

  expect(widget.snapshots.map(({ entries }) => entries[0].title)).toEqual(['Day\u00A01']);
});

test('writes again after a dose', async () => {
  const { actions, widget } = await startSync(buildTaperRecords());

  await actions.addDose(1);
  await waitForSync();

  expect(widget.snapshots.at(-1).entries[0].doseText).toBe('1 of 10 today');
});

test('writes again after a slip', async () => {
  const { actions, widget } = await startSync(DAY_1_RECORDS);

  await actions.addLogEntry({ kind: 'slip', amount: 1, unit: 'cigarette' });
  await waitForSync();

  const countdowns = widget.snapshots.map(({ entries }) => entries[0].milestoneCountdown);
  expect(countdowns).toEqual(['tomorrow', 'in 2 days']);
});

test('does not write after a craving', async () => {
  const { actions, widget } = await startSync({ ...DAY_1_RECORDS, logEntries: [buildSlip()] });

  const { ok } = await actions.addLogEntry({ kind: 'craving', intensity: 5 });
  await waitForSync();

  expect(ok).toBe(true);
  expect(widget.snapshots).toHaveLength(1);
});

test('writes an empty snapshot after all data is deleted', async () => {
  const { actions, widget } = await startSync(DAY_1_RECORDS);

  await actions.deleteAllData();
  await waitForSync();

  expect(widget.snapshots.at(-1).entries).toEqual([]);
});

test('retries a failed write within a minute', async () => {
  const { actions, widget } = await startSync(buildTaperRecords());
  widget.failCalls();
  await actions.addDose(1);
  await waitForSync();

  widget.clearFailures();
  await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

  expect(widget.snapshots.at(-1).entries[0].doseText).toBe('1 of 10 today');
});
