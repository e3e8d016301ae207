import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** The large heading at the top of a page's content. `action` is placed beside the title. */
export function PageHeading({ overline, title, description, variant = 'title', action }) {
  return (
    <Stack gap="sm" style={styles.heading}>
      {overline !== undefined && (
        <Text variant="label" color="primary">
          {overline}
        </Text>
      )}
      <Row>
        <Text fill role="heading" variant={variant}>
          {title}
        </Text>
        {action}
      </Row>
      {description !== undefined && <Text color="textSecondary">{description}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.xs },
});
