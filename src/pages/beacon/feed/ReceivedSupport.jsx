import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';

import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, sizes } from '../../../shared/theme';

export function ReceivedSupport({ count }) {
  const { formatCount } = useFormatters();

  return (
    <Row accessible gap="sm">
      <Heart size={sizes.smallIcon} color={colors.rose} fill={count > 0 ? colors.rose : 'none'} />
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {count > 0 ? `${formatCount(count, 'pilot')} sent support` : 'Support will show up here'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
