import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../shared/components/Card';
import { IconTile } from '../../shared/components/IconTile';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { getTotalDurationMs } from '../../shared/domain/sosTimeline';
import { formatDuration } from '../../shared/format/durations';
import { gradients, sizes, spacing } from '../../shared/theme';
import { PROTOCOL_ICONS } from '../common/protocolIcons';
import { PinButton } from './PinButton';

// Multiplied by the font scale, so that the grid drops to one column before a word breaks.
const MIN_TILE_WIDTH = 125;
const BEST_LABEL = 'Works best for you';

/** Lists the `{ text, color }` captions of a tile. */
function listCaptions({ caution, statistics: { passedCount, completedCount }, steps }) {
  return [
    { text: formatDuration(getTotalDurationMs(steps)), color: 'textSecondary' },
    caution && { text: caution, color: 'amber' },
    passedCount > 0 && { text: `Passed ${passedCount} of ${completedCount}`, color: 'primary' },
  ].filter(Boolean);
}

function listCaptionTexts(protocol) {
  return listCaptions(protocol).map(caption => caption.text);
}

function getOverline({ isBest, isPinned }) {
  if (isBest) {
    return BEST_LABEL;
  }
  return isPinned ? 'Pinned' : 'For any craving';
}

function getAccessibilityLabel(protocol, isBest) {
  return [protocol.title, ...(isBest ? [BEST_LABEL] : []), ...listCaptionTexts(protocol)].join(
    ', ',
  );
}

// PinButton is a sibling of each Card, because a screen reader cannot reach a nested button.

export function FeaturedProtocolTile({ protocol, isBest, isPinned, onPress }) {
  return (
    <View>
      <Card
        aria-label={getAccessibilityLabel(protocol, isBest)}
        gradient={gradients.sos}
        gap="xs"
        onPress={onPress}
        style={styles.featuredCard}
      >
        <Text variant="label" color="textOnSos" style={styles.overline}>
          {getOverline({ isBest, isPinned })}
        </Text>
        <Text variant="title" color="textOnSos">
          {protocol.title}
        </Text>
        <Text variant="bodyStrong" color="textOnSos">
          {listCaptionTexts(protocol).join(' · ')}
        </Text>
      </Card>
      <PinButton protocol={protocol} isPinned={isPinned} color="textOnSos" />
    </View>
  );
}

export function ProtocolTile({ protocol, isBest, isPinned, onPress }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * Math.max(1, fontScale) }]}>
      <Card
        aria-label={getAccessibilityLabel(protocol, isBest)}
        onPress={onPress}
        style={styles.tile}
      >
        <IconTile {...PROTOCOL_ICONS[protocol.id]} size={40} />
        <Stack gap="xs">
          <Text variant="headline" style={styles.title}>
            {protocol.title}
          </Text>
          {isBest && (
            <Text variant="captionStrong" color="primary">
              {BEST_LABEL}
            </Text>
          )}
          <View style={styles.captions}>
            {listCaptions(protocol).map(({ text, color }) => (
              <Text key={text} variant="caption" color={color}>
                {text}
              </Text>
            ))}
          </View>
        </Stack>
      </Card>
      <PinButton protocol={protocol} isPinned={isPinned} color={isPinned ? 'primary' : 'outline'} />
    </View>
  );
}

const styles = StyleSheet.create({
  featuredCard: { padding: spacing.xl },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  overline: { marginRight: sizes.touchTarget, marginBottom: spacing.lg },
  tile: { flexGrow: 1, flexShrink: 1 },
  title: { fontSize: 16, lineHeight: 20 },
});
