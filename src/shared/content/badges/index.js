import { BEACON_FAMILY } from './beacon';
import { CHAPTER_FAMILY } from './chapters';
import { DAY_FAMILY } from './days';
import { DIAGNOSTIC_FAMILY } from './diagnostics';
import { LOG_FAMILY } from './log';
import { MIND_CLEAR_FAMILY } from './mindClear';
import { MISSION_FAMILY } from './missions';
import { PLAN_FAMILY } from './plans';
import { REFLECTION_FAMILY } from './reflections';
import { SAVINGS_FAMILY } from './savings';
import { SOS_FAMILY } from './sos';
import { TAPER_FAMILY } from './taper';
import { TRACING_FAMILY } from './tracing';
import { TRIGGER_FAMILY } from './triggers';
import { WIN_FAMILY } from './wins';

const TIER_COUNT = 4;

/**
 * In display order. A family has one series per metric, and a series lists its badges by ascending
 * `threshold`. A badge may override the `requirement` of its series, in which "{count}" stands for
 * the threshold, and its `tier`, which otherwise rises from 0 to 3 along the series.
 */
export const BADGE_FAMILIES = [
  DAY_FAMILY,
  MISSION_FAMILY,
  SOS_FAMILY,
  SAVINGS_FAMILY,
  LOG_FAMILY,
  WIN_FAMILY,
  TRIGGER_FAMILY,
  PLAN_FAMILY,
  TAPER_FAMILY,
  CHAPTER_FAMILY,
  REFLECTION_FAMILY,
  DIAGNOSTIC_FAMILY,
  MIND_CLEAR_FAMILY,
  TRACING_FAMILY,
  BEACON_FAMILY,
];

function listSeriesBadges({ badges, ...seriesFields }, familyId) {
  return badges.map((badge, index) => ({
    // Stored unlocks reference the ID, so a released metric name or threshold must not change.
    id: `${seriesFields.metric}:${badge.threshold}`,
    familyId,
    tier: Math.floor((index / badges.length) * TIER_COUNT),
    ...seriesFields,
    ...badge,
  }));
}

export const BADGES = BADGE_FAMILIES.flatMap(family =>
  family.series.flatMap(series => listSeriesBadges(series, family.id)),
);
