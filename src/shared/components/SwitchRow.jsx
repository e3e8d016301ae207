import { Switch } from 'react-native';

import { applyOpacity, colors } from '../theme';
import { ListRow } from './ListRow';

const TRACK_COLORS = { false: colors.track, true: applyOpacity(colors.primary, 0.8) };

export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow {...rowProps}>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        trackColor={TRACK_COLORS}
        thumbColor={colors.text}
        ios_backgroundColor={colors.track}
      />
    </ListRow>
  );
}
