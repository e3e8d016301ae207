import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, colors, radii, spacing } from '../theme';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A dismissible button that floats below the status bar, because main actions are near the bottom
 * of a page. `color` is a key of `colors`.
 */
export function Banner({
  color,
  artwork,
  heading,
  title,
  detail,
  footer,
  dismissLabel,
  onDismiss,
  ...touchableProps
}) {
  const insets = useSafeAreaInsets();
  const borderColor = applyOpacity(colors[color], 0.6);

  return (
    <FadeIn
      offsetY={-24}
      style={[styles.banner, footer && styles.bannerWithFooter, { top: insets.top, borderColor }]}
    >
      <Row gap="none">
        <Touchable style={styles.button} {...touchableProps}>
          {artwork}
          <Stack aria-hidden fill gap="none" style={styles.texts}>
            <View style={styles.titleRow}>
              <Text variant="label" color={color}>
                {heading}
              </Text>
              <Text variant="bodyStrong">{title}</Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          </Stack>
        </Touchable>
        <IconButton icon={X} label={dismissLabel} variant="plain" onPress={onDismiss} />
      </Row>
      {footer && <View style={styles.footer}>{footer}</View>}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.tabBar,
    boxShadow: `0 2px 14px ${colors.scrim}`,
  },
  bannerWithFooter: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.sm },
  texts: { paddingVertical: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
