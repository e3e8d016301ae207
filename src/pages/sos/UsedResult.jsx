import { StyleSheet } from 'react-native';

import { useActiveTaper } from '../../services/store/hooks/useActiveTaper';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { Card } from '../../shared/components/Card';
import { EmptyState } from '../../shared/components/EmptyState';
import { Landscape } from '../../shared/components/landscape/Landscape';
import { StarrySky } from '../../shared/components/landscape/StarrySky';
import { DOSE_INCREMENTS } from '../../shared/domain/profile/units';
import { getDefaultUsage } from '../../shared/domain/sos/sosSessions';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { DoseCard } from '../common/taper/DoseCard';
import { OverLimitNotice } from '../common/taper/OverLimitNotice';

const DESCENDING_PEAKS = [
  { xFraction: 0.22, intensity: 10 },
  { xFraction: 0.47, intensity: 6 },
  { xFraction: 0.67, intensity: 3 },
  { xFraction: 0.83, intensity: 1 },
];

function PeaksIllustration() {
  return (
    <Card style={styles.illustration}>
      <Landscape peaks={DESCENDING_PEAKS} isHighlighted>
        <StarrySky />
      </Landscape>
    </Card>
  );
}

function DoseResult({ taper }) {
  const profile = useAppStore(selectProfile);
  const { formatAmount } = useFormatters();
  const { amount, unit } = getDefaultUsage(profile);

  // One puff is too little to change a total that is displayed in ml.
  function describeConversion() {
    const puffCount = Math.round(profile.puffsPerUnit * DOSE_INCREMENTS.ml);
    return `${formatAmount(DOSE_INCREMENTS.ml, 'ml')} is about ${formatAmount(puffCount, 'puff')}`;
  }
  const conversionText = profile.unit === 'ml' ? ` (${describeConversion()})` : '';

  return (
    <EmptyState
      illustration={<PeaksIllustration />}
      title="Added to today’s dose"
      message={`We counted ${formatAmount(amount, unit)}${conversionText}. If you used more, adjust the total.`}
    >
      <DoseCard taper={taper} />
      <OverLimitNotice taper={taper} />
    </EmptyState>
  );
}

/** The result of a session that ended in use before Day 0, which is not a slip. */
export function UsedResult() {
  const taper = useActiveTaper();

  if (taper !== null) {
    return <DoseResult taper={taper} />;
  }
  return (
    <EmptyState
      illustration={<PeaksIllustration />}
      title="That was still practice"
      message="You noticed the urge and reached for help. Nothing is counted against you, and SOS is here for the next one."
    />
  );
}

const styles = StyleSheet.create({
  illustration: { paddingTop: 0, paddingHorizontal: 0 },
});
