import { createRange } from '../../src/shared/utils/arrays';
import {
  getStartOfDate,
  MS_PER_DAY,
  MS_PER_HOUR,
  toLocalDate,
} from '../../src/shared/utils/calendar';
import { createSeededRandom } from '../../src/shared/utils/random';
import { buildCraving, buildWin } from './logEntries';
import { NOW } from './time';

const DAILY_PEAKS = [
  { hour: 8.4, triggerId: 'coffee' },
  { hour: 15.9, triggerId: 'work-pressure' },
  { hour: 16.1, triggerId: 'work-pressure' },
  { hour: 21.3, triggerId: 'boredom' },
];
const OTHER_TRIGGER_IDS = ['stress', 'after-meal', 'alcohol', 'driving', 'automatic-reach'];
const CRAVING_NOTES = ['', '', '', '', 'Gone after a glass of water.', 'Right after a long call.'];
const WIN_NOTES = [
  'Walked past the store and kept walking.',
  'Coffee on its own, and it tasted better.',
  'Told a friend I’ve quit.',
  'Slept straight through the night.',
];
const PEAK_SHARE = 0.65;
const WIN_SHARE = 0.12;

/**
 * Generates `entryCount` cravings and wins over the `dayCount` days before `now`, oldest first.
 * Cravings cluster around daily peaks and become rarer and weaker over time.
 */
export function generateLogHistory({ entryCount, dayCount, seed = 1, now = NOW }) {
  const getRandom = createSeededRandom(seed);
  const pickItem = items => items[Math.floor(getRandom() * items.length)];
  const startOfToday = getStartOfDate(toLocalDate(now));

  function generateEntry() {
    const ageFraction = getRandom() ** 0.8;
    const { hour, triggerId } =
      getRandom() < PEAK_SHARE
        ? pickItem(DAILY_PEAKS)
        : { hour: 8 + getRandom() * 14, triggerId: pickItem(OTHER_TRIGGER_IDS) };
    const dayStart = startOfToday - Math.floor(ageFraction * dayCount) * MS_PER_DAY;
    const timestamp = Math.round(dayStart + (hour + getRandom() - 0.5) * MS_PER_HOUR);
    const at = timestamp > now ? timestamp - MS_PER_DAY : timestamp;

    if (getRandom() < WIN_SHARE) {
      return buildWin({ at, note: pickItem(WIN_NOTES) });
    }
    const intensity = Math.round(2 + ageFraction * 4 + getRandom() * 3.4);
    return buildCraving({ at, intensity, triggerIds: [triggerId], note: pickItem(CRAVING_NOTES) });
  }

  return createRange(entryCount)
    .map(generateEntry)
    .sort((first, second) => first.at - second.at);
}
