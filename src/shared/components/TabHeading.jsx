import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

/** The title row of a tab, equally high with and without an `action` button. */
export function TabHeading({ title, action }) {
  return (
    <Row style={styles.row}>
      <Text fill role="heading" variant="title">
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
