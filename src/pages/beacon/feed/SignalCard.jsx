import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { formatElapsedTime } from '../../../shared/format/durations';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { applyOpacity, colors, spacing } from '../../../shared/theme';
import { MS_PER_DAY, toLocalDate } from '../../../shared/utils/calendar';
import { SignalFrame } from '../SignalFrame';
import { SupportButton } from './SupportButton';
import { SupportCount } from './SupportCount';

const MAX_RELATIVE_AGE_MS = 14 * MS_PER_DAY;

function SignalAge({ createdAt }) {
  const { formatShortDate } = useFormatters();

  return useClockValue(now =>
    now - createdAt < MAX_RELATIVE_AGE_MS
      ? formatElapsedTime(now - createdAt)
      : formatShortDate(toLocalDate(createdAt), toLocalDate(now)),
  );
}

function ReceivedSupport({ count }) {
  const { formatCount } = useFormatters();
  const label = `${formatCount(count, 'pilot')} sent support`;

  return (
    <SupportCount accessible role="img" aria-label={label} count={count} isFilled={count > 0} />
  );
}

export const SignalCard = memo(function SignalCard({ signal, onOpenOptions }) {
  const { day, nicotineType, text, supportCount, createdAt, isAuthor } = signal;

  return (
    <SignalFrame
      role="listitem"
      day={day}
      nicotineType={nicotineType}
      isAuthor={isAuthor}
      age={<SignalAge createdAt={createdAt} />}
      accessory={
        <>
          {isAuthor ? <ReceivedSupport count={supportCount} /> : <SupportButton signal={signal} />}
          <IconButton
            icon={Ellipsis}
            label="Signal options"
            variant="plain"
            onPress={() => onOpenOptions(signal)}
          />
        </>
      }
      style={[styles.card, isAuthor && styles.ownCard]}
    >
      <Text>{text}</Text>
    </SignalFrame>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  ownCard: { borderColor: applyOpacity(colors.primary, 0.5) },
});
