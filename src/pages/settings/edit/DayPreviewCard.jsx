import { useDayPreview } from '../../common/profileForm/useDayPreview';
import { DayCard } from '../DayCard';

function getCaption({ hasQuit, dayNumber }) {
  if (!hasQuit) {
    return 'Time to prepare';
  }
  return dayNumber === 0 ? 'Days count from here' : 'Every day so far counts';
}

/** Previews the home page's day count for the quit date in `form`. */
export function DayPreviewCard({ form }) {
  const progress = useDayPreview(form);

  if (progress === null) {
    return null;
  }
  return <DayCard overline="That makes today" progress={progress} caption={getCaption(progress)} />;
}
