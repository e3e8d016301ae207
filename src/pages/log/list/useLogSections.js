import { useMemo, useState } from 'react';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectLogEntries } from '../../../services/store/slices/logSlice';
import { selectSosSessions } from '../../../services/store/slices/sosSlice';
import { selectDoseTotals } from '../../../services/store/slices/taperSlice';
import { listLogDays } from '../../../shared/domain/log/logDays';

const DAYS_PER_PAGE = 10;

/** Returns the days paged in so far as SectionList sections, filtered by `kind` (null for all). */
export function useLogSections() {
  const logEntries = useAppStore(selectLogEntries);
  const sosSessions = useAppStore(selectSosSessions);
  const taperDays = useAppStore(selectDoseTotals);
  const [kind, setKind] = useState(null);
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE);

  const sections = useMemo(
    () =>
      listLogDays({ logEntries, sosSessions, taperDays, kind, dayCount }).map(day => ({
        key: day.date,
        data: day.items,
      })),
    [logEntries, sosSessions, taperDays, kind, dayCount],
  );

  return {
    sections,
    kind,
    selectKind(nextKind) {
      setKind(nextKind);
      setDayCount(DAYS_PER_PAGE);
    },
    loadOlderDays: () => setDayCount(sections.length + DAYS_PER_PAGE),
  };
}
