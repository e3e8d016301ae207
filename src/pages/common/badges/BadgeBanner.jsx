import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../../shared/components/Card';
import { FadeIn } from '../../../shared/components/FadeIn';
import { IconButton } from '../../../shared/components/IconButton';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { applyOpacity, colors, gradients, radii, spacing } from '../../../shared/theme';
import { AnimatedEmblem } from './AnimatedEmblem';
import { formatRequirement } from './badgeTexts';

const DURATION_MS = 6000;
const EMBLEM_SIZE = 76;

function getBannerTexts([badge, ...otherBadges], formatters) {
  if (otherBadges.length === 0) {
    return {
      heading: 'New badge',
      detail: formatRequirement(badge, formatters),
      label: 'View new badge',
    };
  }
  return {
    heading: `${otherBadges.length + 1} new badges`,
    detail: `and ${otherBadges.length === 1 ? otherBadges[0].name : `${otherBadges.length} more`}`,
    label: 'View new badges',
  };
}

/** Presents the first of `badges` and counts the rest. Calls `onDismiss` after DURATION_MS. */
export function BadgeBanner({ badges, onPress, onDismiss }) {
  const insets = useSafeAreaInsets();
  const playHaptic = useHaptics();
  const [badge] = badges;
  const { heading, detail, label } = getBannerTexts(badges, useFormatters());

  useAnnouncement(`${heading}: ${badge.name}, ${detail}`);
  useEffect(() => {
    playHaptic('success');
  }, [playHaptic]);
  useEffect(() => {
    const timeoutId = setTimeout(onDismiss, DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [onDismiss]);

  return (
    <FadeIn offsetY={-24} style={[styles.banner, { top: insets.top + spacing.xs }]}>
      <Card gap="none" gradient={gradients.mission} style={styles.card}>
        <Touchable
          aria-label={label}
          accessibilityHint={badge.name}
          onPress={onPress}
          style={styles.button}
        >
          <AnimatedEmblem badge={badge} size={EMBLEM_SIZE} />
          <Stack aria-hidden fill gap="none">
            <Text variant="label" color="amber">
              {heading}
            </Text>
            <Text variant="headline">{badge.name}</Text>
            <Text variant="caption" color="textOnGradient">
              {detail}
            </Text>
          </Stack>
        </Touchable>
        <IconButton icon={X} label="Hide badge banner" variant="plain" onPress={onDismiss} />
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    borderRadius: radii.card,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: applyOpacity(colors.amber, 0.6),
  },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
