import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../shared/components/IconButton';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { sizes, spacing } from '../../shared/theme';
import { BeaconButton } from './BeaconButton';

const MAX_FULL_SIZE_LENGTH = 'Day 365'.length;
const MAX_SUFFIX_FONT_SCALE = 1.4;
const NO_BREAK_SPACE = '\u00A0';

/** Wraps between units beside the title, so the heading's height does not vary with `text`. */
export function DurationSuffix({ text }) {
  return (
    <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_SUFFIX_FONT_SCALE} style={styles.suffix}>
      {text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`)}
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

  return (
    <View style={[styles.heading, { paddingTop: insets.top + spacing.xs }]}>
      <Row gap="sm">
        <Text variant="label" style={styles.overline}>
          {overline}
        </Text>
        <BeaconButton />
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <Row wrap gap="none" align="flex-end" style={styles.titleRow}>
        <Text
          role="heading"
          variant="display"
          style={[styles.title, title.length > MAX_FULL_SIZE_LENGTH && styles.longTitle]}
        >
          {title}
        </Text>
        {titleSuffix}
      </Row>
      <Text>{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
  overline: { flex: 1 },
  // The negative margin overlaps the buttons, which must keep their whole touch target.
  titleRow: { marginTop: -spacing.md, pointerEvents: 'none' },
  title: { marginRight: spacing.md },
  suffix: { flexGrow: 1, flexBasis: 72, marginBottom: 10 },
  longTitle: { fontSize: 52 },
});
