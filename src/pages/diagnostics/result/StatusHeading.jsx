import { StyleSheet } from 'react-native';

import { CenteredHeading } from '../../../shared/components/CenteredHeading';
import { FadeIn } from '../../../shared/components/FadeIn';
import { evaluateRun } from '../../../shared/domain/diagnostics/diagnostics';
import { spacing } from '../../../shared/theme';
import { CalibrationDial } from './CalibrationDial';
import { describeEvaluation } from './describeEvaluation';
import { VERDICT_STYLES } from './verdictStyles';

export function StatusHeading({ icon, color, calibrationCount, overline, title, message }) {
  return (
    <FadeIn style={styles.heading}>
      <CalibrationDial icon={icon} color={color} calibrationCount={calibrationCount} />
      <CenteredHeading overline={overline} overlineColor={color} title={title} message={message} />
    </FadeIn>
  );
}

export function VerdictHeading({ overline, run, countedRuns }) {
  const evaluation = evaluateRun(run, countedRuns);
  const { kind, title, message } = describeEvaluation(evaluation);

  return (
    <StatusHeading
      {...VERDICT_STYLES[kind]}
      calibrationCount={evaluation.calibrationCount}
      overline={overline}
      title={title}
      message={message}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, marginBottom: spacing.sm },
});
