import { StyleSheet } from 'react-native';

import { Chip } from '../../shared/components/Chip';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { getIntensityName } from '../../shared/content/intensityNames';

const LABEL = 'How strong is it? (optional)';
const RATINGS = [3, 5, 8];

/** A one-row subset of the 0 to 10 scale. */
export function QuickRating({ value, onChange }) {
  return (
    <Stack gap="sm" style={styles.rating}>
      <Text variant="caption" color="textSecondary" align="center">
        {LABEL}
      </Text>
      <Row role="radiogroup" aria-label={LABEL} wrap gap="sm" justify="center">
        {RATINGS.map(rating => (
          <Chip
            key={rating}
            role="radio"
            label={getIntensityName(rating)}
            isSelected={rating === value}
            onPress={() => onChange(rating)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  rating: { marginTop: 'auto' },
});
