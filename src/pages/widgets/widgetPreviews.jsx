import { StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/Card';
import { GradientFill } from '../../shared/components/GradientFill';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { colors, fonts, gradients, radii, spacing } from '../../shared/theme';
import { LockScreenWallpaper } from '../common/notifications/LockScreenWallpaper';
import { WidgetScene } from './WidgetScene';

const SOS_LABEL = 'SOS';
const SMALL_WIDGET_SIZE = 158;
const OUTPOST_WIDTH = 120;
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

function PreviewSosButton() {
  return (
    <View style={styles.sosButton}>
      <GradientFill colors={gradients.sos} />
      <PreviewText color="textOnSos" style={styles.sosLabel}>
        {SOS_LABEL}
      </PreviewText>
    </View>
  );
}

function SummaryText({ entry }) {
  return (
    <PreviewText variant="caption" color="textOnGradient">
      {entry.doseText ?? `${entry.milestoneName} ${entry.milestoneCountdown}`}
    </PreviewText>
  );
}

export function MediumWidgetPreview({ entry }) {
  const hasDose = entry.doseText !== null;

  return (
    <WidgetFrame name="Medium widget" entry={entry} style={styles.widget}>
      <WidgetScene size="medium" />
      <Row align="flex-start">
        <Stack fill gap="none">
          <PreviewText variant="label" color="textOnGradient">
            {entry.label}
          </PreviewText>
          <PreviewText
            variant="largeTitle"
            style={!hasDose && !isTitleLong(entry) && styles.mediumTitle}
          >
            {entry.title}
          </PreviewText>
        </Stack>
        <PreviewSosButton />
      </Row>
      <Stack gap="xs" style={styles.progressBlock}>
        <View>
          <Row gap="xs">
            <PreviewText variant="captionStrong">{entry.milestoneName}</PreviewText>
            <PreviewText variant="caption" color="textOnGradient">
              {entry.milestoneCountdown}
            </PreviewText>
          </Row>
          {hasDose && (
            <PreviewText variant="captionStrong" color="primary">
              {entry.doseText}
            </PreviewText>
          )}
        </View>
        <ProgressBar fraction={entry.progress} />
      </Stack>
    </WidgetFrame>
  );
}

export function SmallWidgetPreview({ entry }) {
  return (
    <WidgetFrame name="Small widget" entry={entry} style={[styles.widget, styles.smallWidget]}>
      <WidgetScene size="small" />
      <Stack gap="xs">
        <View>
          <PreviewText variant="subtitle" style={!isTitleLong(entry) && styles.smallTitle}>
            {entry.title}
          </PreviewText>
          <SummaryText entry={entry} />
        </View>
        <ProgressBar fraction={entry.progress} />
      </Stack>
      <PreviewSosButton />
    </WidgetFrame>
  );
}

export function LockScreenPreview({ entry }) {
  return (
    <WidgetFrame name="Lock Screen widgets" entry={entry} gradient={gradients.accent}>
      <LockScreenWallpaper />
      <Row gap="lg">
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
  progressBlock: { marginRight: OUTPOST_WIDTH },
  sosButton: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  sosLabel: { fontFamily: fonts.display },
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
