import Play from 'lucide-react-native/icons/play';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../shared/components/Card';
import { IconTile } from '../../shared/components/IconTile';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { getTotalDurationMs } from '../../shared/domain/sos/sosTimeline';
import { formatDuration } from '../../shared/format/durations';
import { colors, gradients, radii, sizes, spacing } from '../../shared/theme';
import { PROTOCOL_ICONS } from '../common/protocolIcons';
import { PinButton } from './PinButton';

// Multiplied by the font scale, so that the grid drops to one column before a word breaks.
const MIN_TILE_WIDTH = 125;
const BEST_LABEL = 'Works best for you';

function describeDuration({ steps }) {
  return formatDuration(getTotalDurationMs(steps));
}

function describeResults({ statistics: { passedCount, completedCount } }) {
  return passedCount > 0 ? `Passed ${passedCount} of ${completedCount}` : undefined;
}

function listCaptionTexts(protocol) {
  return [describeDuration(protocol), protocol.caution, describeResults(protocol)].filter(Boolean);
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
  const Icon = PROTOCOL_ICONS[protocol.id].icon;

  return (
    <View>
      <Card
        aria-label={getAccessibilityLabel(protocol, isBest)}
        gradient={gradients.sos}
        gap="lg"
        onPress={onPress}
      >
        <Row gap="sm" style={styles.overline}>
          <Icon size={sizes.icon} color={colors.textOnSos} />
          <Text fill variant="label" color="textOnSos">
            {getOverline({ isBest, isPinned })}
          </Text>
        </Row>
        <Row align="flex-end">
          <Stack fill gap="xs">
            <Text variant="title" color="textOnSos">
              {protocol.title}
            </Text>
            <Text variant="bodyStrong" color="textOnSos">
              {listCaptionTexts(protocol).join(' · ')}
            </Text>
          </Stack>
          <View style={styles.playIcon}>
            <Play size={sizes.icon} color={colors.sos} fill={colors.sos} />
          </View>
        </Row>
      </Card>
      <PinButton protocol={protocol} isPinned={isPinned} color="textOnSos" />
    </View>
  );
}

export function ProtocolTile({ protocol, isBest, isPinned, onPress }) {
  const { fontScale } = useWindowDimensions();
  const resultText = isBest ? 'Works best' : describeResults(protocol);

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
          <View>
            <Text variant="caption" color="textSecondary">
              {describeDuration(protocol)}
              {protocol.caution !== undefined && (
                <Text variant="caption" color="amber">{` · ${protocol.caution}`}</Text>
              )}
            </Text>
            {resultText !== undefined && (
              <Text variant={isBest ? 'captionStrong' : 'caption'} color="primary">
                {resultText}
              </Text>
            )}
          </View>
        </Stack>
      </Card>
      <PinButton protocol={protocol} isPinned={isPinned} color={isPinned ? 'primary' : 'outline'} />
    </View>
  );
}

const styles = StyleSheet.create({
  overline: { marginRight: sizes.touchTarget },
  playIcon: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.textOnSos },
  tile: { flexGrow: 1, flexShrink: 1 },
  title: { fontSize: 16, lineHeight: 20 },
});
