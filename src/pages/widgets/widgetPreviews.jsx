import { StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/Card';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { colors, gradients, radii, spacing } from '../../shared/theme';

// The native widgets use the same colors.
const BACKGROUND_GRADIENT = ['#0B1030', '#2A2466', '#6A3F80'];
const SOS_COLOR = '#FF7A6B';

const SOS_LABEL = 'SOS';
const SMALL_WIDGET_SIZE = 158;
const LOCK_SCREEN_WIDGET_HEIGHT = 68;
const MAX_FULL_SIZE_TITLE_LENGTH = 'Day 999'.length;

function isTitleLong(entry) {
  return entry.title.length > MAX_FULL_SIZE_TITLE_LENGTH;
}

/** A preview is an image of fixed size, so its text does not scale. */
function PreviewText(textProps) {
  return <Text allowFontScaling={false} adjustsFontSizeToFit numberOfLines={1} {...textProps} />;
}

function WidgetFrame({ name, entry, ...cardProps }) {
  const label = `${name}: ${entry.accessibilityLabel}`;
  return <Card accessible role="img" aria-label={label} gap="xs" {...cardProps} />;
}

function SosPill() {
  return (
    <View style={styles.sosPill}>
      <PreviewText variant="captionStrong" color="textOnSos">
        {SOS_LABEL}
      </PreviewText>
    </View>
  );
}

function SummaryText({ entry, ...textProps }) {
  return (
    <PreviewText variant="caption" color="textOnGradient" {...textProps}>
      {entry.doseText ?? `${entry.milestoneName} ${entry.milestoneCountdown}`}
    </PreviewText>
  );
}

export function MediumWidgetPreview({ entry }) {
  return (
    <WidgetFrame
      name="Medium widget"
      entry={entry}
      gradient={BACKGROUND_GRADIENT}
      style={styles.widget}
    >
      <Row align="flex-start">
        <Stack fill gap="none">
          <PreviewText variant="label" color="textSecondary">
            {entry.label}
          </PreviewText>
          <PreviewText variant="largeTitle" style={!isTitleLong(entry) && styles.mediumTitle}>
            {entry.title}
          </PreviewText>
          {entry.doseText !== null && <SummaryText entry={entry} />}
        </Stack>
        <SosPill />
      </Row>
      <Stack gap="xs">
        <Row justify="space-between">
          <PreviewText variant="bodyStrong">{entry.milestoneName}</PreviewText>
          <PreviewText variant="caption">{entry.milestoneCountdown}</PreviewText>
        </Row>
        <ProgressBar fraction={entry.progress} />
      </Stack>
    </WidgetFrame>
  );
}

export function SmallWidgetPreview({ entry }) {
  return (
    <WidgetFrame
      name="Small widget"
      entry={entry}
      gradient={BACKGROUND_GRADIENT}
      style={[styles.widget, styles.smallWidget]}
    >
      <Stack gap="xs">
        <View>
          <PreviewText variant="subtitle" style={!isTitleLong(entry) && styles.smallTitle}>
            {entry.title}
          </PreviewText>
          <SummaryText entry={entry} numberOfLines={2} />
        </View>
        <ProgressBar fraction={entry.progress} />
      </Stack>
      <SosPill />
    </WidgetFrame>
  );
}

export function LockScreenPreview({ entry }) {
  return (
    <WidgetFrame name="Lock Screen widgets" entry={entry} gradient={gradients.accent}>
      <Row justify="center" gap="xl">
        <View style={styles.circularWidget}>
          <PreviewText variant={isTitleLong(entry) ? 'headline' : 'subtitle'}>
            {entry.shortTitle}
          </PreviewText>
          <PreviewText variant="label">{SOS_LABEL}</PreviewText>
        </View>
        <View style={styles.rectangularWidget}>
          <PreviewText variant="headline">{entry.title}</PreviewText>
          <SummaryText entry={entry} />
          <PreviewText variant="captionStrong">{SOS_LABEL}</PreviewText>
        </View>
      </Row>
    </WidgetFrame>
  );
}

const styles = StyleSheet.create({
  widget: { minHeight: SMALL_WIDGET_SIZE, justifyContent: 'space-between' },
  smallWidget: { width: SMALL_WIDGET_SIZE },
  smallTitle: { fontSize: 26, lineHeight: 34 },
  mediumTitle: { fontSize: 42, lineHeight: 52 },
  sosPill: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: SOS_COLOR,
  },
  circularWidget: {
    width: LOCK_SCREEN_WIDGET_HEIGHT,
    height: LOCK_SCREEN_WIDGET_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  rectangularWidget: { flexShrink: 1 },
});
