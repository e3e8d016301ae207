import { useDayPreview } from '../../common/profileForm/useDayPreview';
import { DayCard } from '../DayCard';

function getCaption({ hasQuit, dayNumber }) {
  if (!hasQuit) {
    return 'Counting down,\nwith time to prepare.';
  }
  return dayNumber === 0
    ? 'This is landfall.\nDays count from here.'
    : 'Every day behind you already counts.';
}

/** Previews the home page's day count for the quit date in `form`. */
export function DayPreviewCard({ form }) {
  const progress = useDayPreview(form);

  if (progress === null) {
    return null;
  }
  return <DayCard overline="That makes today" progress={progress} caption={getCaption(progress)} />;
}
