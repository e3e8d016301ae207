import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/RowContent';
import { Text } from '../../shared/components/Text';
import { applyOpacity, colors, spacing } from '../../shared/theme';

const MAX_VISIBLE_COUNT = 3;

export function ReasonsCard() {
  const navigation = useNavigation();
  const reasons = useAppStore(state => selectProfile(state).reasons);
  const hasReasons = reasons.length > 0;
  const hiddenCount = reasons.length - MAX_VISIBLE_COUNT;

  return (
    <Card onPress={() => navigation.navigate('Reasons')}>
      <RowContent
        icon={Heart}
        iconColor="rose"
        title={hasReasons ? 'Your reasons' : 'Why are you quitting?'}
        description={hasReasons ? 'What this is all for' : 'Add a reason to see in SOS'}
        trailingIcon={ChevronRight}
      />
      {reasons.slice(0, MAX_VISIBLE_COUNT).map(reason => (
        <Text key={reason} style={styles.reason}>
          {reason}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary">{`and ${hiddenCount} more`}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: {
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: applyOpacity(colors.rose, 0.6),
  },
});
