import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useIsScrolled } from '../hooks/useIsScrolled';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { colors, radii, sizes, spacing } from '../theme';
import { FadeIn } from './FadeIn';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ScrollDivider, ScrollFade } from './ScrollEdges';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { ToastOutlet } from './Toast';

const IsInSheetContext = createContext(false);

/**
 * A modal panel at the bottom of the screen, open while mounted. iOS presents one Modal per parent:
 * nest a second Sheet in the first one's children instead of rendering it as a sibling. `action`
 * is an optional IconButton in the header.
 */
export function Sheet({ title, action, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const isNested = useContext(IsInSheetContext);
  const [isScrolled, handleScroll] = useIsScrolled();
  const handleBackdropPress = useDoubleTapGuard(() => onClose());
  const bottomInset = Math.max(insets.bottom, spacing.lg);
  // Without a footer, content scrolls to the edge of the screen, where a cut row shows the overflow.
  const contentPadding = footer ? sizes.scrollFade : bottomInset + spacing.md;

  // A Modal would cover a page that opens above its own, such as SOS from the widget.
  if (!isFocused) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // A nested Sheet can unmount with its parent, and iOS animates one dismissal at a time.
      animationType={isMotionReduced || isNested ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.lg - bottomInset}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={handleBackdropPress}
          style={[styles.backdrop, { minHeight: insets.top + spacing.sm }]}
        />
        <FadeIn offsetY={48} onAccessibilityEscape={() => onClose()} style={styles.panel}>
          <Row style={styles.header}>
            <Text fill role="heading" variant="subtitle">
              {title}
            </Text>
            {action}
            <IconButton icon={X} label="Dismiss" onPress={onClose} />
          </Row>
          <View style={styles.viewport}>
            <FormScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              onScroll={handleScroll}
              contentContainerStyle={[styles.content, { paddingBottom: contentPadding }]}
            >
              <IsInSheetContext value>{children}</IsInSheetContext>
            </FormScrollView>
            {isScrolled && <ScrollDivider />}
            <ScrollFade color="surface" />
            <ToastOutlet bottom={footer ? 0 : bottomInset} />
          </View>
          {footer && (
            <Stack gap="xs" style={[styles.footer, { paddingBottom: bottomInset }]}>
              {footer}
            </Stack>
          )}
        </FadeIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  viewport: { flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xs,
  },
  footer: { paddingHorizontal: sizes.screenMargin },
});
