import { useNavigation } from '@react-navigation/native';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { StyleSheet } from 'react-native';

import {
  useAttemptValue,
  useProgress,
  useProgressValue,
  useSavings,
} from '../../services/store/hooks/progressHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile, selectQuitAttempts } from '../../services/store/slices/profileSlice';
import { selectActiveGoal } from '../../services/store/slices/savingsGoalSlice';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { Section } from '../../shared/components/Section';
import { Sheet } from '../../shared/components/Sheet';
import { Row, Stack } from '../../shared/components/Stack';
import { Stat, StatGroup } from '../../shared/components/StatGroup';
import { Text } from '../../shared/components/Text';
import { calculateAttemptTaperSavings } from '../../shared/domain/profile/quitAttempts';
import { calculateYearlySavings, sumSavingsByCurrency } from '../../shared/domain/savings';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { colors, gradients, spacing } from '../../shared/theme';
import { DAYS_PER_WEEK, DAYS_PER_YEAR, MONTHS_PER_YEAR } from '../../shared/utils/calendar';
import { formatSavings, useLifetimeTexts } from '../common/progress/useLifetimeTexts';

const PERIODS = [
  { label: 'a week', yearFraction: DAYS_PER_WEEK / DAYS_PER_YEAR },
  { label: 'a month', yearFraction: 1 / MONTHS_PER_YEAR },
  { label: 'a year', yearFraction: 1 },
];

function SubtotalRow({ label, amountText }) {
  return (
    <Row accessible wrap gap="xs" justify="space-between" style={styles.subtotal}>
      <Text color="textOnGradient">{label}</Text>
      <Text variant="bodyStrong">{amountText}</Text>
    </Row>
  );
}

/** Renders nothing if the savings since Day 0 are the whole total. */
function Subtotals() {
  const { currency } = useAppStore(selectProfile);
  const quitAttempts = useAppStore(selectQuitAttempts);
  const { hasQuit } = useProgress();
  const savings = useSavings();
  const taperSavings = useAttemptValue(calculateAttemptTaperSavings);
  const formatters = useFormatters();
  const { formatMoney } = formatters;

  if (taperSavings === 0 && quitAttempts.length === 0) {
    return null;
  }
  return (
    <>
      {hasQuit && <SubtotalRow label="Since Day 0" amountText={formatMoney(savings, currency)} />}
      {taperSavings > 0 && (
        <SubtotalRow label="By tapering" amountText={formatMoney(taperSavings, currency)} />
      )}
      {quitAttempts.length > 0 && (
        <SubtotalRow
          label="Earlier attempts"
          amountText={formatSavings(sumSavingsByCurrency(quitAttempts), formatters)}
        />
      )}
    </>
  );
}

function TotalCard() {
  const { savingsText } = useLifetimeTexts();

  return (
    <Card gradient={gradients.accent}>
      <Stack accessible gap="xs" align="center" style={styles.total}>
        <Text variant="label" color="textOnGradient">
          Saved in total
        </Text>
        <Text variant="largeTitle" color="amber" align="center">
          {savingsText}
        </Text>
      </Stack>
      <Subtotals />
    </Card>
  );
}

/** The lifetime savings with their subtotals, the savings ahead and a link to the goal. */
export function SavingsSheet({ onClose }) {
  const navigation = useNavigation();
  const { currency, method } = useAppStore(selectProfile);
  const goal = useAppStore(selectActiveGoal);
  const { hasQuit } = useProgress();
  const yearlySavings = useProgressValue(calculateYearlySavings);
  const { formatWholeMoney } = useFormatters();

  function openGoal() {
    onClose();
    navigation.navigate('SavingsGoal');
  }

  return (
    <Sheet
      title="Your savings"
      footer={
        <Button icon={PiggyBank} label={goal ? 'See your goal' : 'Set a goal'} onPress={openGoal} />
      }
      onClose={onClose}
    >
      <TotalCard />
      {!hasQuit && method === 'taper' && (
        <Text variant="caption" color="textSecondary">
          Each logged day of your taper counts once it’s over.
        </Text>
      )}
      <Section title={hasQuit ? 'At this pace' : 'From Day 0'}>
        <StatGroup>
          {PERIODS.map(({ label, yearFraction }) => (
            <Stat
              key={label}
              label={label}
              value={formatWholeMoney(yearlySavings * yearFraction, currency)}
            />
          ))}
        </StatGroup>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  total: { paddingVertical: spacing.sm },
  subtotal: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.overlay },
});
