import { StyleSheet, Switch, View } from 'react-native';

import { applyOpacity, colors } from '../theme';
import { ListRow } from './ListRow';

const TRACK_COLORS = { false: colors.track, true: applyOpacity(colors.primary, 0.8) };

/** A ListRow that is one switch for touch and for screen readers. Its Switch only shows `value`. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!value)}
      trailingIcon={null}
      {...rowProps}
    >
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={TRACK_COLORS}
          thumbColor={colors.text}
          ios_backgroundColor={colors.track}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
