import { DEVIATIONS, VERDICT_MESSAGES } from '../../../shared/content/diagnostics';
import { CALIBRATION_RUN_COUNT } from '../../../shared/domain/diagnostics/diagnostics';

function describeOutside(comparisons) {
  const deviations = Object.entries(comparisons)
    .filter(([, comparison]) => comparison !== 'inside')
    .map(([metricName, comparison]) => DEVIATIONS[metricName][comparison]);
  const [{ direction }] = deviations;
  const kind = deviations.every(other => other.direction === direction) ? direction : 'mixed';
  const deviationText = deviations
    .map(({ text }) => text)
    .join(kind === 'mixed' ? ' but ' : ' and ');

  return {
    kind,
    title: 'Clearly outside',
    deviationText,
    message: `You were ${deviationText} than your usual range. ${VERDICT_MESSAGES[kind]}`,
  };
}

/**
 * Returns the text for a result of `evaluateRun`. `kind` is 'calibrating', 'inside', 'better',
 * 'worse' or 'mixed'; the last three also have a `deviationText`.
 */
export function describeEvaluation({ verdict, calibrationCount, comparisons }) {
  if (verdict === 'outside') {
    return describeOutside(comparisons);
  }
  if (verdict === 'inside') {
    return { kind: verdict, title: 'Within your range', message: VERDICT_MESSAGES.inside };
  }
  const isCalibrated = calibrationCount === CALIBRATION_RUN_COUNT;
  return {
    kind: verdict,
    title: `Calibrating (${calibrationCount}/${CALIBRATION_RUN_COUNT})`,
    message: isCalibrated ? VERDICT_MESSAGES.calibrated : VERDICT_MESSAGES.calibrating,
  };
}
