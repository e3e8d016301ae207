import { MS_PER_DAY, toWallClockMs } from '../../../shared/domain/calendar';

/** The x axis is the wall clock from midnight to midnight. */
function toLandscapeItem({ at, utcOffsetMinutes, intensity }) {
  return {
    xFraction: (toWallClockMs(at, utcOffsetMinutes) % MS_PER_DAY) / MS_PER_DAY,
    intensity: intensity ?? 0,
  };
}

/** Maps a day's `entries` to the layers of a `Landscape`. */
export function buildDayLayers(entries) {
  const buildLayer = kind => entries.filter(entry => entry.kind === kind).map(toLandscapeItem);
  return { peaks: buildLayer('craving'), stars: buildLayer('win'), markers: buildLayer('slip') };
}
