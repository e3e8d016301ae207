import { createInclusiveRange } from '../../utils/arrays';

/** Preparation missions that do not depend on Day 0 being near, and so are never locked. */
export const HEAD_START_DAYS = createInclusiveRange(-20, -9);

/** The HEAD_START_DAYS whose text also suits a user who has quit, in the order of their offer. */
export const EXTRA_DAYS = [-9, -14, -10, -17];

// The text of these missions states or implies the time since Day 0.
const DATED_DAYS = [
  100, 112, 115, 120, 123, 149, 150, 154, 167, 170, 179, 180, 183, 199, 200, 201, 205, 208, 218,
  226, 228, 232, 244, 256, 272, 273, 274, 275, 276, 280, 281, 282, 283, 291, 292, 300, 307, 315,
  325, 327, 329,
];

/** Missions that suit any long-term quitter: they concern neither withdrawal nor an anniversary. */
export const REVIEW_DAYS = createInclusiveRange(91, 330).filter(day => !DATED_DAYS.includes(day));
