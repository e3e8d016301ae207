import { listWidgetPeriods } from '../../shared/domain/widgetPeriods';
import { MS_PER_DAY } from '../../shared/utils/calendar';
import { formatWidgetEntry } from './formatWidgetEntry';

const SNAPSHOT_VERSION = 1;
const MIN_DURATION_MS = 60 * MS_PER_DAY;

/**
 * Returns what the widgets display from `now` until `expiresAt` if no record changes. Native code
 * renders the last of the `entries` that has started, or the setup prompt if there are none.
 */
export function buildWidgetSnapshot(records, now, formatters) {
  const minimumEnd = now + MIN_DURATION_MS;
  if (records.profile === null) {
    return { version: SNAPSHOT_VERSION, expiresAt: minimumEnd, entries: [] };
  }
  const periods = listWidgetPeriods(records, now, minimumEnd);
  return {
    version: SNAPSHOT_VERSION,
    expiresAt: periods.at(-1).endsAt,
    entries: periods.map(period => formatWidgetEntry(period, formatters)),
  };
}
