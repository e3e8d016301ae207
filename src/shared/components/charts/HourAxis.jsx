import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { Row } from '../Stack';
import { ChartLabel } from './ChartLabel';

const LABELED_HOURS = [6, 12, 18];

/** Labels a chart whose width spans midnight to midnight. Each label is centered on its hour. */
export function HourAxis() {
  const { formatHour } = useFormatters();

  return (
    <Row gap="none" justify="center">
      {LABELED_HOURS.map(hour => (
        <ChartLabel key={hour} align="center" style={styles.label}>
          {formatHour(hour)}
        </ChartLabel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: '25%' },
});
