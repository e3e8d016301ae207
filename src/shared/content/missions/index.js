import { CHAPTER_1_MISSIONS } from './chapter1';
import { CHAPTER_2_MISSIONS } from './chapter2';
import { CHAPTER_3_MISSIONS } from './chapter3';
import { CHAPTER_4_MISSIONS } from './chapter4';
import { CHAPTER_5_MISSIONS } from './chapter5';
import { CHAPTER_6_MISSIONS } from './chapter6';
import { CHAPTER_7_MISSIONS } from './chapter7';
import { CHAPTER_8_MISSIONS } from './chapter8';
import { CHAPTER_9_MISSIONS } from './chapter9';
import { CHAPTER_10_MISSIONS } from './chapter10';
import { CHAPTER_11_MISSIONS } from './chapter11';
import { CHAPTER_12_MISSIONS } from './chapter12';
import { CHAPTERS } from './chapters';
import { MAINTENANCE_MISSIONS } from './maintenance';
import { PREPARATION_MISSIONS } from './preparation';

// Each list is referenced inside a function so that Metro's inline requires load it on first use.
const MISSION_LOADERS_BY_CHAPTER_ID = {
  preparation: () => PREPARATION_MISSIONS,
  'chapter-1': () => CHAPTER_1_MISSIONS,
  'chapter-2': () => CHAPTER_2_MISSIONS,
  'chapter-3': () => CHAPTER_3_MISSIONS,
  'chapter-4': () => CHAPTER_4_MISSIONS,
  'chapter-5': () => CHAPTER_5_MISSIONS,
  'chapter-6': () => CHAPTER_6_MISSIONS,
  'chapter-7': () => CHAPTER_7_MISSIONS,
  'chapter-8': () => CHAPTER_8_MISSIONS,
  'chapter-9': () => CHAPTER_9_MISSIONS,
  'chapter-10': () => CHAPTER_10_MISSIONS,
  'chapter-11': () => CHAPTER_11_MISSIONS,
  'chapter-12': () => CHAPTER_12_MISSIONS,
  maintenance: () => MAINTENANCE_MISSIONS,
};

function resolveVariant({ variants, ...mission }, nicotineType) {
  return variants ? { ...mission, ...(variants[nicotineType] ?? variants.oral) } : mission;
}

/**
 * Lists the missions of `chapterId` in day order, with the variant for `nicotineType` merged in.
 * The `oral` variant applies to both 'snus' and 'pouch'. A mission has `day`, `technique`,
 * `minutes` and:
 * - `title`, which must make sense alone, as it appears on the home page;
 * - `story`, the day's installment of the fiction, the same for every nicotine type;
 * - `action`, the task, which appears above `body` and must make sense after `title` alone;
 * - `body`, the advice, which must make sense without `story`;
 * - optionally `reflectionPrompt`, `feature`, and the `source` of a health or research claim.
 */
export function listChapterMissions(chapterId, nicotineType) {
  const missions = MISSION_LOADERS_BY_CHAPTER_ID[chapterId]();
  return missions.map(mission => resolveVariant(mission, nicotineType));
}

export function listAllMissions(nicotineType) {
  return CHAPTERS.flatMap(chapter => listChapterMissions(chapter.id, nicotineType));
}
