import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { NICOTINE_TYPE_DETAILS } from '../../../shared/content/nicotineTypes';
import { calculateLifetimeTotals } from '../../../shared/domain/profile/quitAttempts';
import { calculateQuitProgress } from '../../../shared/domain/progress';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors } from '../../../shared/theme';
import { formatLifetimeTotals } from '../progress/useLifetimeTexts';

function SummaryRow({ label, value }) {
  return (
    <Row accessible aria-label={`${label}, ${value}`} wrap gap="xs" justify="space-between">
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}

/** The progress in `backup` at the time of its export. */
export function BackupSummary({ backup: { records, exportedAt } }) {
  const { profile, badgeUnlocks, logEntries } = records;
  const formatters = useFormatters();
  const { formatDateAt, formatDayNumber, formatNumber } = formatters;
  const { dayNumber } = calculateQuitProgress(records, exportedAt);
  const { savingsText } = formatLifetimeTotals(
    calculateLifetimeTotals(records, exportedAt),
    formatters,
  );

  return (
    <Card gap="sm" style={styles.card}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="subtitle">{formatDayNumber(dayNumber)}</Text>
        <Text variant="bodyStrong" color="amber">
          {savingsText} saved
        </Text>
      </Row>
      <SummaryRow label="Backed up" value={formatDateAt(exportedAt, 'medium')} />
      <SummaryRow label="Quitting" value={NICOTINE_TYPE_DETAILS[profile.nicotineType].title} />
      <SummaryRow label="Quit date" value={formatDateAt(profile.quitAt, 'medium')} />
      <SummaryRow label="Badges" value={formatNumber(badgeUnlocks.length)} />
      <SummaryRow label="Log entries" value={formatNumber(logEntries.length)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surfaceRaised },
});
