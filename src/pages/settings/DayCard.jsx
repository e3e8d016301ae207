import { Ellipse } from 'react-native-svg';

import { Lander } from '../../shared/components/svg/Lander';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { colors } from '../../shared/theme';
import { PreviewCard } from '../common/profileForm/PreviewCard';

function LandingDrawing({ hasLanded }) {
  return (
    <>
      <Ellipse rx={30} ry={6} fill="none" stroke={colors.primary} strokeWidth={1.5} />
      {hasLanded ? (
        <Lander x={0} y={1} scale={1.2} />
      ) : (
        <Lander x={4} y={-28} scale={0.85} rotation={10} hasFlame />
      )}
    </>
  );
}

/** Shows "Day N" beside the lander. `progress` is the result of `calculateQuitProgress`. */
export function DayCard({ overline, progress, caption }) {
  const { formatDayNumber } = useFormatters();

  return (
    <PreviewCard
      overline={overline}
      value={formatDayNumber(progress.dayNumber)}
      caption={caption}
      color="primary"
      drawing={<LandingDrawing hasLanded={progress.hasQuit} />}
    />
  );
}
