import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { NICOTINE_TYPE_DETAILS } from '../../../shared/content/nicotineTypes';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors } from '../../../shared/theme';

function SummaryRow({ label, value }) {
  return (
    <Row accessible aria-label={`${label}, ${value}`} wrap gap="xs" justify="space-between">
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}

export function BackupSummary({ backup }) {
  const { profile, logEntries, sosSessions } = backup.records;
  const { formatDateAt, formatNumber } = useFormatters();
  const formatTimestamp = timestamp => formatDateAt(timestamp, 'medium');

  return (
    <Card style={styles.card}>
      <SummaryRow label="Backed up" value={formatTimestamp(backup.exportedAt)} />
      <SummaryRow label="Quitting" value={NICOTINE_TYPE_DETAILS[profile.nicotineType].title} />
      <SummaryRow label="Quit date" value={formatTimestamp(profile.quitAt)} />
      <SummaryRow label="Log entries" value={formatNumber(logEntries.length)} />
      <SummaryRow label="SOS missions" value={formatNumber(sosSessions.length)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surfaceRaised },
});
