import { sumBy } from '../../utils/arrays';
import { MS_PER_SECOND } from '../../utils/calendar';

// A "segment" is anything with a length in `seconds`: a protocol step or a breath phase.

const BREATH_PHASES = [
  { name: 'inhale', seconds: 4 },
  { name: 'hold', seconds: 2 },
  { name: 'exhale', seconds: 6 },
];

export function getTotalDurationMs(segments) {
  return sumBy(segments, segment => segment.seconds) * MS_PER_SECOND;
}

export const BREATH_CYCLE_MS = getTotalDurationMs(BREATH_PHASES);

/**
 * Returns the `index`, `startedAt` and `endsAt` of the segment that contains `now` when `segments`
 * run back to back from `timelineStart`, or null after the last one.
 */
export function locateSegment(segments, timelineStart, now) {
  let startedAt = timelineStart;
  for (const [index, segment] of segments.entries()) {
    const endsAt = startedAt + segment.seconds * MS_PER_SECOND;
    if (now < endsAt) {
      return { index, startedAt, endsAt };
    }
    startedAt = endsAt;
  }
  return null;
}

/** Returns the `name`, `remainingMs` and completed `fraction` of the phase at `elapsedMs`. */
export function getBreathPhase(elapsedMs) {
  const cycleOffsetMs = Math.max(0, elapsedMs) % BREATH_CYCLE_MS;
  const { index, startedAt, endsAt } = locateSegment(BREATH_PHASES, 0, cycleOffsetMs);
  return {
    name: BREATH_PHASES[index].name,
    remainingMs: endsAt - cycleOffsetMs,
    fraction: (cycleOffsetMs - startedAt) / (endsAt - startedAt),
  };
}
