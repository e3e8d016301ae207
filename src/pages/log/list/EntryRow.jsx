import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Text } from '../../../shared/components/Text';
import { getIntensityName } from '../../../shared/content/intensityNames';
import { MAX_INTENSITY } from '../../../shared/domain/records/fieldSchemas';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { ENTRY_KINDS } from '../entryKinds';
import { IconBadge, RingBadge } from './ItemBadges';
import { ItemRow } from './ItemRow';
import { useTriggerText } from './useTriggerText';

function getEntryTitle({ kind, intensity, amount, unit }, formatAmount) {
  const { label } = ENTRY_KINDS[kind];
  if (kind === 'slip') {
    return `${label}, ${formatAmount(amount, unit)}`;
  }
  return intensity > 0 ? `${getIntensityName(intensity)} craving` : label;
}

function EntryBadge({ kind, intensity }) {
  const { icon, color } = ENTRY_KINDS[kind];

  if (intensity === null) {
    return <IconBadge icon={icon} color={color} />;
  }
  return (
    <RingBadge fraction={intensity / MAX_INTENSITY} color={color}>
      <Text variant="headline" maxFontSizeMultiplier={1.2}>
        {intensity}
      </Text>
    </RingBadge>
  );
}

export const EntryRow = memo(function EntryRow({ entry, isLast }) {
  const { id, kind, intensity, at, utcOffsetMinutes, triggerIds, note } = entry;
  const navigation = useNavigation();
  const triggerText = useTriggerText(triggerIds);
  const { formatAmount, formatTimeAt } = useFormatters();

  return (
    <ItemRow
      badge={<EntryBadge kind={kind} intensity={intensity} />}
      badgeText={intensity === null ? null : `${intensity} of ${MAX_INTENSITY}`}
      title={getEntryTitle(entry, formatAmount)}
      timeText={formatTimeAt(at, utcOffsetMinutes)}
      description={triggerText}
      note={note}
      isLast={isLast}
      accessibilityHint="Edit or delete this entry"
      onPress={() => navigation.navigate('LogEntry', { entryId: id })}
    />
  );
});
