import { buildMissionCompletion } from '../../../../test/factories/missions';
import { buildQuitAttempt } from '../../../../test/factories/quitAttempts';
import { listChapterMissions } from '../../content/missions';
import { CHAPTERS } from '../../content/missions/chapters';
import { countChapterCompletions, getChapterForDay, getCompletionsByDay } from './missions';
import { listMissionDays } from './missionSchedule';

test.each([
  [-180, 'preparation'],
  [0, 'preparation'],
  [1, 'chapter-1'],
  [365, 'chapter-12'],
  [4000, 'maintenance'],
])('day %d belongs to %s', (day, expectedId) => {
  expect(getChapterForDay(day).id).toBe(expectedId);
});

test.each(CHAPTERS)('the scheduled days of $id equal the days of its content', chapter => {
  const contentDays = listChapterMissions(chapter.id, 'cigarette').map(({ day }) => day);

  expect(listMissionDays(chapter)).toEqual(contentDays);
});

test('counts only the completions of the chapter in the current attempt', () => {
  const completionsByDay = getCompletionsByDay({
    quitAttempts: [buildQuitAttempt()],
    missionCompletions: [
      buildMissionCompletion({ day: 2, attemptIndex: 0 }),
      ...[0, 1, 30, 31].map(day => buildMissionCompletion({ day, attemptIndex: 1 })),
    ],
  });

  expect(countChapterCompletions({ firstDay: 1, lastDay: 30 }, completionsByDay)).toBe(2);
});
