import { COMMON_MILESTONES } from './commonMilestones';
import { PRODUCT_TEXTS } from './productTexts';

function applyProductTexts(textsById) {
  return COMMON_MILESTONES.map(({ id, name, durationMs, ...commonText }) => ({
    id,
    name,
    durationMs,
    ...(textsById[id] ?? commonText),
  }));
}

/** Lists of `{ id, name, durationMs, headline, description, source? }` that differ only in text. */
export const MILESTONES_BY_NICOTINE_TYPE = Object.fromEntries(
  Object.entries(PRODUCT_TEXTS).map(([type, textsById]) => [type, applyProductTexts(textsById)]),
);
