import { CHAPTERS } from '../../../shared/content/missions/chapters';

/** Names the current mission, by the `phase` of `getMissionSchedule`. */
export const PHASE_LABELS = {
  headStart: 'Head start',
  daily: 'Today’s mission',
  extra: 'Extra mission',
  weekly: 'This week’s mission',
  ended: 'Final mission',
};

const UNNUMBERED_CHAPTER_LABELS = { preparation: 'Prologue', maintenance: 'Epilogue' };

export function getChapterLabel(chapter) {
  return UNNUMBERED_CHAPTER_LABELS[chapter.id] ?? `Chapter ${CHAPTERS.indexOf(chapter)}`;
}
