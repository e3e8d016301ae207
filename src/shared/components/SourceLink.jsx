import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../hooks/useOpenUrl';
import { colors, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Cites `source` (`{ name, url }`) and opens it in the browser. */
export function SourceLink({ source, style }) {
  const openUrl = useOpenUrl();

  return (
    <Touchable role="link" onPress={() => openUrl(source.url)} style={[styles.link, style]}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        Source: {source.name}
      </Text>
      <ArrowUpRight size={sizes.smallIcon} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  label: { flexShrink: 1 },
});
