import fc from 'fast-check';

import { buildSlip } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { buildTaperRecords } from '../../../test/factories/taper';
import { NOW } from '../../../test/factories/time';
import { US_LOCALE } from '../../../test/fakes/createFakeServices';
import { PROPERTY_OPTIONS } from '../../../test/support/propertyOptions';
import { findCurrentEntry } from '../../../test/support/widgetEntries';
import { getNextMilestone } from '../../shared/domain/milestones';
import { calculateQuitProgress } from '../../shared/domain/progress';
import { reconcileState } from '../../shared/domain/reconcileState';
import { DEFAULT_RECORDS } from '../../shared/domain/records/recordTypes';
import { getTaperDay } from '../../shared/domain/taperDays';
import { createFormatters } from '../../shared/format/createFormatters';
import { formatRemainingTime } from '../../shared/format/durations';
import { MS_PER_DAY, MS_PER_MINUTE, toLocalDate } from '../../shared/utils/calendar';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

const MINUTES_PER_DAY = 24 * 60;
const FORMATTERS = createFormatters(US_LOCALE);

const createDurationArbitrary = (minDays, maxDays) =>
  fc
    .noBias(fc.integer({ min: minDays * MINUTES_PER_DAY, max: maxDays * MINUTES_PER_DAY }))
    .map(minutes => minutes * MS_PER_MINUTE);
const coldRecordsArbitrary = fc
  .tuple(
    fc.oneof(createDurationArbitrary(-10, 5), createDurationArbitrary(5, 400)),
    fc.array(createDurationArbitrary(0, 6), { maxLength: 5 }),
  )
  .map(([quitAgeMs, slipAgesMs]) => ({
    profile: buildProfile({ quitAt: NOW - quitAgeMs }),
    logEntries: slipAgesMs
      .toSorted((first, second) => second - first)
      .map(ageMs => buildSlip({ at: NOW - ageMs })),
  }));
const taperRecordsArbitrary = fc
  .array(fc.nat(12), { minLength: 1, maxLength: 20 })
  .map(doses => buildTaperRecords({ elapsedDays: doses.length - 1, doses }));

/** Returns the entry fields that the Home page shows if the app is opened at `now`. */
function getHomeFields(storedRecords, now) {
  const records = reconcileState(storedRecords, now);
  const { hasQuit, dayNumber } = calculateQuitProgress(records, now);
  const taperDay = getTaperDay(records, toLocalDate(now));
  const doseText = taperDay && `${taperDay.actual ?? 0} of ${taperDay.planned} today`;
  const title = FORMATTERS.formatDayNumber(dayNumber);
  if (!hasQuit) {
    return { title: dayNumber === 0 ? 'Today' : title, doseText };
  }
  const { name, at } = getNextMilestone(records, now);
  return {
    title,
    doseText,
    milestoneName: name,
    // Under 2 days, the Home page counts hours and minutes, which a widget cannot update.
    ...(at - now >= 2 * MS_PER_DAY && {
      milestoneCountdown: `in ${formatRemainingTime(at - now, FORMATTERS)}`,
    }),
  };
}

test('a widget agrees with the Home page at any instant of the next 60 days', () => {
  const property = fc.property(
    fc.oneof(coldRecordsArbitrary, taperRecordsArbitrary),
    fc.array(fc.oneof(createDurationArbitrary(0, 3), createDurationArbitrary(0, 60)), {
      minLength: 10,
    }),
    (records, delaysMs) => {
      const storedRecords = reconcileState({ ...DEFAULT_RECORDS, ...records }, NOW);

      const snapshot = buildWidgetSnapshot(storedRecords, NOW, FORMATTERS);

      for (const now of delaysMs.map(delayMs => NOW + delayMs)) {
        expect(findCurrentEntry(snapshot, now)).toMatchObject(getHomeFields(storedRecords, now));
      }
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
