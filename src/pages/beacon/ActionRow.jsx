import { StyleSheet } from 'react-native';

import { Button } from '../../shared/components/Button';
import { Row } from '../../shared/components/Stack';
import { spacing } from '../../shared/theme';

/** A text Button and a primary Button on one line. */
export function ActionRow({ secondaryProps, primaryProps }) {
  return (
    <Row gap="lg" style={styles.row}>
      <Button {...secondaryProps} variant="text" style={styles.secondary} />
      <Button {...primaryProps} style={styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text, the primary button takes a line of its own above the other.
  row: { flexWrap: 'wrap-reverse' },
  secondary: { flexGrow: 1, paddingHorizontal: spacing.none },
  primary: { flexGrow: 4, paddingHorizontal: spacing.md },
});
