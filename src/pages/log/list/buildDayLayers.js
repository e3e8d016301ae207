import { MS_PER_DAY, toWallClockMs } from '../../../shared/utils/calendar';

/** The x axis is the wall clock from midnight to midnight. */
function toLandscapeItem({ at, utcOffsetMinutes, intensity }) {
  return {
    xFraction: (toWallClockMs(at, utcOffsetMinutes) % MS_PER_DAY) / MS_PER_DAY,
    intensity: intensity ?? 0,
  };
}

/** Maps a day's log `items` to the layers of a `Landscape`. */
export function buildDayLayers(items) {
  const buildLayer = kinds => items.filter(item => kinds.includes(item.kind)).map(toLandscapeItem);
  return {
    peaks: buildLayer(['craving', 'sos']),
    stars: buildLayer(['win']),
    markers: buildLayer(['slip']),
  };
}
