import { StyleSheet } from 'react-native';

import { Row } from '../../shared/components/Stack';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { ChartLabel } from './ChartLabel';

const LABELED_HOURS = [0, 6, 12, 18];

/** Labels a chart whose width spans midnight to midnight. Each label starts at its hour. */
export function HourAxis() {
  const { formatHour } = useFormatters();

  return (
    <Row gap="none">
      {LABELED_HOURS.map(hour => (
        <ChartLabel key={hour} style={styles.label}>
          {formatHour(hour)}
        </ChartLabel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
