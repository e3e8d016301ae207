import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../shared/components/IconButton';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { useContentWidth } from '../../shared/hooks/useContentWidth';
import { sizes, spacing, typography } from '../../shared/theme';
import { BeaconButton } from './BeaconButton';

const MAX_SUFFIX_FONT_SCALE = 1.4;
/** The width reserved for "+ 23 h 59 min", including the title's margin. */
const SUFFIX_WIDTH = 116;
const TITLE_CHARACTER_WIDTH_EM = 0.55;

/** Returns the largest font size at which `title` ends before a suffix and the buttons above it. */
function useTitleFontSize(title) {
  const titleWidth = useContentWidth() - SUFFIX_WIDTH;
  return Math.min(
    typography.display.fontSize,
    Math.floor(titleWidth / (title.length * TITLE_CHARACTER_WIDTH_EM)),
  );
}

export function DurationSuffix({ text }) {
  return (
    <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_SUFFIX_FONT_SCALE} style={styles.suffix}>
      {text}
    </Text>
  );
}

/**
 * The text and buttons on the scene's sky, where only the default text color has enough contrast.
 * `titleSuffix` is an optional element that renders a DurationSuffix.
 */
export function HeroHeading({ overline, title, titleSuffix, description }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const fontSize = useTitleFontSize(title);

  return (
    <View style={[styles.heading, { paddingTop: insets.top + spacing.xs }]}>
      <Row gap="sm">
        <Text fill variant="label">
          {overline}
        </Text>
        <BeaconButton />
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <Row wrap gap="none" align="baseline" style={styles.titleRow}>
        <Text role="heading" variant="display" style={[styles.title, { fontSize }]}>
          {title}
        </Text>
        {titleSuffix}
      </Row>
      <Text>{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin puts the description's baseline at the top of the landscape.
  heading: { paddingHorizontal: sizes.screenMargin, marginBottom: -spacing.sm },
  // The negative margin overlaps the buttons, which must keep their whole touch target.
  titleRow: { marginTop: -spacing.md, pointerEvents: 'none' },
  title: { marginRight: spacing.md },
  suffix: { marginBottom: spacing.sm },
});
