import { CHAPTER_1_WEEK_1_MISSIONS } from './chapter1Week1';
import { CHAPTER_1_WEEK_2_MISSIONS } from './chapter1Week2';
import { CHAPTER_1_WEEK_3_MISSIONS } from './chapter1Week3';
import { CHAPTER_1_WEEK_4_MISSIONS } from './chapter1Week4';

export const CHAPTER_1_MISSIONS = [
  ...CHAPTER_1_WEEK_1_MISSIONS,
  ...CHAPTER_1_WEEK_2_MISSIONS,
  ...CHAPTER_1_WEEK_3_MISSIONS,
  ...CHAPTER_1_WEEK_4_MISSIONS,
];
