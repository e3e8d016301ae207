import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';

import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, sizes } from '../../../shared/theme';

export function SupportCount({ count, isFilled, ...rowProps }) {
  const { formatNumber } = useFormatters();

  return (
    <Row gap="xs" justify="flex-end" style={styles.row} {...rowProps}>
      <Heart size={sizes.mediumIcon} color={colors.rose} fill={isFilled ? colors.rose : 'none'} />
      <Text variant="captionStrong" color={isFilled ? 'rose' : 'text'}>
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
