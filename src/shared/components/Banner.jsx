import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, gradients, radii, spacing } from '../theme';
import { Card } from './Card';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { useOverlayLayout } from './OverlayLayout';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARGIN = spacing.md;

/** A dismissible button that floats above the tab bar. `color` is a key of `colors`. */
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
  const { footerHeight, setBannerHeight } = useOverlayLayout();
  const borderColor = applyOpacity(colors[color], 0.6);

  useEffect(() => () => setBannerHeight(0), [setBannerHeight]);

  return (
    <FadeIn
      offsetY={24}
      onLayout={event => setBannerHeight(event.nativeEvent.layout.height + MARGIN)}
      style={[styles.banner, { bottom: footerHeight + MARGIN }]}
    >
      <Card gap="sm" gradient={gradients.accent} style={[styles.card, { borderColor }]}>
        <Row gap="none">
          <Touchable style={styles.button} {...touchableProps}>
            {artwork}
            <Stack aria-hidden fill gap="none" style={styles.texts}>
              <Text variant="label" color={color}>
                {heading}
              </Text>
              <Text variant="headline">{title}</Text>
              <Text variant="caption" color="textOnGradient">
                {detail}
              </Text>
            </Stack>
          </Touchable>
          <IconButton icon={X} label={dismissLabel} variant="plain" onPress={onDismiss} />
        </Row>
        {footer}
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    borderRadius: radii.card,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  },
  card: { padding: spacing.sm, borderWidth: 1 },
  texts: { paddingVertical: spacing.sm },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
