import { BADGE_RECORD_TYPES } from './badgeRecords';
import { BEACON_RECORD_TYPES } from './beaconRecords';
import { DIAGNOSTIC_RECORD_TYPES } from './diagnosticRecords';
import { GAME_RECORD_TYPES } from './gameRecords';
import { INSIGHT_RECORD_TYPES } from './insightRecords';
import { LOG_RECORD_TYPES } from './logRecords';
import { MILESTONE_RECORD_TYPES } from './milestoneRecords';
import { MISSION_RECORD_TYPES } from './missionRecords';
import { PREMIUM_RECORD_TYPES } from './premiumRecords';
import { PROFILE_RECORD_TYPES } from './profileRecords';
import { REMINDER_RECORD_TYPES } from './reminderRecords';
import { SAVINGS_GOAL_RECORD_TYPES } from './savingsGoalRecords';
import { SETTINGS_RECORD_TYPES } from './settingsRecords';
import { SOS_RECORD_TYPES } from './sosRecords';
import { TAPER_RECORD_TYPES } from './taperRecords';

/** The format version of stored values and of backups. */
export const FORMAT_VERSION = 1;

/**
 * Everything the app persists, by record name. A record type has:
 * - `schema`, which validates the whole value;
 * - `defaultValue`, used while nothing is stored;
 * - `partitionField` (optional), the timestamp field by which a growing collection is sorted and
 *   split into one stored value per UTC month;
 * - `fieldNames` (with `partitionField`), the fields of an item;
 * - `isDeviceOnly` (optional), which excludes the value from backups.
 */
export const RECORD_TYPES = {
  ...PROFILE_RECORD_TYPES,
  ...SETTINGS_RECORD_TYPES,
  ...LOG_RECORD_TYPES,
  ...SOS_RECORD_TYPES,
  ...MILESTONE_RECORD_TYPES,
  ...TAPER_RECORD_TYPES,
  ...MISSION_RECORD_TYPES,
  ...SAVINGS_GOAL_RECORD_TYPES,
  ...INSIGHT_RECORD_TYPES,
  ...DIAGNOSTIC_RECORD_TYPES,
  ...GAME_RECORD_TYPES,
  ...BEACON_RECORD_TYPES,
  ...BADGE_RECORD_TYPES,
  ...REMINDER_RECORD_TYPES,
  ...PREMIUM_RECORD_TYPES,
};

export const DEFAULT_RECORDS = Object.fromEntries(
  Object.entries(RECORD_TYPES).map(([name, { defaultValue }]) => [name, defaultValue]),
);
