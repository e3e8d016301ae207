import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

/**
 * A navigation bar. `leadingButton` is 'back' or 'close';
 * `action` is an optional IconButton at the other end; `children` replace the title.
 */
export function ScreenHeader({ title, leadingButton = 'back', action, children }) {
  const navigation = useNavigation();

  return (
    <Row style={styles.header}>
      <IconButton {...LEADING_BUTTONS[leadingButton]} onPress={navigation.goBack} />
      <View style={styles.center}>
        {title !== undefined && (
          <Text role="heading" variant="headline" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  center: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
