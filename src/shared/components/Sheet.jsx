import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { colors, radii, sizes, spacing } from '../theme';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { ToastOutlet } from './Toast';

/**
 * A modal panel at the bottom of the screen, open while mounted. iOS presents one Modal per parent:
 * nest a second Sheet in the first one's children instead of rendering it as a sibling.
 */
export function Sheet({ title, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const bottomPadding = Math.max(insets.bottom, spacing.lg);

  // A Modal would cover a page that opens above its own, such as SOS from the widget.
  if (!isFocused) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.lg - bottomPadding}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={() => onClose()}
          style={[styles.backdrop, { minHeight: insets.top + spacing.sm }]}
        />
        <FadeIn
          offsetY={48}
          onAccessibilityEscape={() => onClose()}
          style={[styles.panel, { paddingBottom: bottomPadding }]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="subtitle" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Dismiss" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && (
            <Stack gap="xs" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </FadeIn>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xl },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
  footer: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm },
});
