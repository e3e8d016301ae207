import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useInsightValue } from '../../services/store/hooks/insightHooks';
import { IconButton } from '../../shared/components/IconButton';
import {
  buildWeekTrend,
  countTrackedDays,
  RECENT_WEEK_COUNT,
} from '../../shared/domain/insights/cravingTrends';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { DAYS_PER_WEEK } from '../../shared/utils/calendar';
import { CravingCountCard } from './cards/CravingCountCard';
import { PatternCards } from './PatternCards';

/** One of the last RECENT_WEEK_COUNT weeks, with buttons that step through the tracked ones. */
export function WeekInsights() {
  const { formatCount } = useFormatters();
  const trackedWeekCount = Math.ceil(useInsightValue(countTrackedDays) / DAYS_PER_WEEK);
  const maxWeeksAgo = Math.min(RECENT_WEEK_COUNT, trackedWeekCount) - 1;
  const [selectedWeeksAgo, setSelectedWeeksAgo] = useState(0);
  // Deleting the oldest entry can leave the selected week untracked.
  const weeksAgo = Math.min(selectedWeeksAgo, maxWeeksAgo);
  const trend = useInsightValue(
    useCallback((records, epochHour) => buildWeekTrend(records, epochHour, weeksAgo), [weeksAgo]),
  );

  function formatWeekLabel(weekCount) {
    return weekCount === 0 ? 'Last 7 days' : `${formatCount(weekCount, 'week')} earlier`;
  }

  function selectWeek(nextWeeksAgo) {
    setSelectedWeeksAgo(nextWeeksAgo);
    AccessibilityInfo.announceForAccessibility(formatWeekLabel(nextWeeksAgo));
  }

  return (
    <>
      <CravingCountCard title={formatWeekLabel(weeksAgo)} trend={trend}>
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          disabled={weeksAgo === maxWeeksAgo}
          onPress={() => selectWeek(weeksAgo + 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next week"
          disabled={weeksAgo === 0}
          onPress={() => selectWeek(weeksAgo - 1)}
        />
      </CravingCountCard>
      <PatternCards trend={trend} />
    </>
  );
}
