import { StyleSheet } from 'react-native';

import { Card } from '../../shared/components/Card';
import { SourceLink } from '../../shared/components/SourceLink';
import { spacing } from '../../shared/theme';

/** A Card that ends in a link to its optional `source`. */
export function SourcedCard({ source, gradient, children }) {
  return (
    <Card gradient={gradient}>
      {children}
      {source !== undefined && <SourceLink source={source} style={styles.source} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already provides the spacing around its text.
  source: { marginVertical: -spacing.md },
});
