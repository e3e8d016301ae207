import { useState } from 'react';

import { useMissionSchedule } from '../../../services/store/hooks/missionHooks';
import { getChapterForDay } from '../../../shared/domain/missions/missions';
import { ChapterPath } from './ChapterPath';
import { ChapterSelector } from './ChapterSelector';

export function MissionList(listProps) {
  const schedule = useMissionSchedule();
  const currentChapter = getChapterForDay(schedule.scheduledDay);
  // null follows `currentChapter` as the days pass.
  const [browsedChapter, setBrowsedChapter] = useState(null);
  const chapter = browsedChapter ?? currentChapter;

  return (
    <>
      <ChapterSelector
        chapter={chapter}
        currentChapter={currentChapter}
        onSelect={selected => setBrowsedChapter(selected === currentChapter ? null : selected)}
      />
      <ChapterPath
        key={chapter.id}
        chapter={chapter}
        schedule={schedule}
        isCurrent={chapter === currentChapter}
        onShowToday={() => setBrowsedChapter(null)}
        {...listProps}
      />
    </>
  );
}
