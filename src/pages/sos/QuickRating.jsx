import { StyleSheet } from 'react-native';

import { getIntensityName } from '../../shared/components/RatingScale';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';

const LABEL = 'How strong is it? (optional)';
const OPTIONS = [3, 5, 7, 9].map(value => ({ value, label: getIntensityName(value) }));

/** A one-row subset of the 0 to 10 scale. */
export function QuickRating({ value, onChange }) {
  return (
    <Stack gap="sm" style={styles.rating}>
      <Text variant="caption" color="textSecondary" align="center">
        {LABEL}
      </Text>
      <SegmentedControl label={LABEL} options={OPTIONS} value={value} onChange={onChange} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  rating: { marginTop: 'auto' },
});
