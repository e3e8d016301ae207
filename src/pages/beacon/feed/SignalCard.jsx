import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { formatElapsedTime } from '../../../shared/format/durations';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { spacing } from '../../../shared/theme';
import { MS_PER_DAY, toLocalDate } from '../../../shared/utils/calendar';
import { SignalByline } from '../SignalByline';
import { ReceivedSupport } from './ReceivedSupport';
import { SupportButton } from './SupportButton';

const MAX_RELATIVE_AGE_MS = 14 * MS_PER_DAY;

function CardHeader({ signal, onOpenOptions }) {
  const { day, nicotineType, isAuthor, createdAt } = signal;
  const { formatShortDate } = useFormatters();
  const ageText = useClockValue(now =>
    now - createdAt < MAX_RELATIVE_AGE_MS
      ? formatElapsedTime(now - createdAt)
      : formatShortDate(toLocalDate(createdAt), toLocalDate(now)),
  );

  return (
    <SignalByline day={day} nicotineType={nicotineType} isAuthor={isAuthor} detail={ageText}>
      <View style={styles.optionsButton}>
        <IconButton
          icon={Ellipsis}
          label="Signal options"
          variant="plain"
          onPress={() => onOpenOptions(signal)}
        />
      </View>
    </SignalByline>
  );
}

export const SignalCard = memo(function SignalCard({ signal, onOpenOptions }) {
  return (
    <Card role="listitem" style={styles.card}>
      <CardHeader signal={signal} onOpenOptions={onOpenOptions} />
      <Text style={styles.text}>{signal.text}</Text>
      {signal.isAuthor ? (
        <ReceivedSupport count={signal.supportCount} />
      ) : (
        <SupportButton signal={signal} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  optionsButton: { marginHorizontal: -spacing.sm },
  text: { fontSize: 16, lineHeight: 23 },
});
