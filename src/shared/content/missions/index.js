import { CHAPTER_1_MISSIONS } from './chapter1';
import { PREPARATION_MISSIONS } from './preparation';

// Each list is referenced inside a function so that Metro's inline requires load it on first use.
const MISSION_LOADERS_BY_CHAPTER_ID = {
  preparation: () => PREPARATION_MISSIONS,
  'chapter-1': () => CHAPTER_1_MISSIONS,
};

function resolveVariant({ variants, ...mission }, nicotineType) {
  return variants ? { ...mission, ...(variants[nicotineType] ?? variants.oral) } : mission;
}

/**
 * Lists the missions of `chapterId` in day order, with the variant for `nicotineType` merged in.
 * A mission is `{ day, technique, minutes, title, body, action, reflectionPrompt?, feature? }`.
 * The `oral` variant applies to both 'snus' and 'pouch'.
 */
export function listChapterMissions(chapterId, nicotineType) {
  const missions = MISSION_LOADERS_BY_CHAPTER_ID[chapterId]?.() ?? [];
  return missions.map(mission => resolveVariant(mission, nicotineType));
}
