import { StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/Card';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { NICOTINE_TYPE_DETAILS } from '../../shared/content/nicotineTypes';
import { sizes, spacing } from '../../shared/theme';
import { OutpostPanel } from './OutpostPanel';

/** Short enough to share a line with a signal's age and buttons. */
const PRODUCT_NAMES = {
  cigarette: 'Cigarettes',
  vape: 'Vapes',
  snus: 'Snus',
  pouch: 'Pouches',
};

/** The card of a signal or a draft. `accessory` ends the row below `children`. */
export function SignalFrame({
  day,
  nicotineType,
  isAuthor,
  age,
  accessory,
  style,
  children,
  ...cardProps
}) {
  return (
    <Card gap="none" isPadded={false} style={[styles.card, style]} {...cardProps}>
      <OutpostPanel day={day} />
      <Stack fill gap="none" justify="space-between">
        <Stack gap="sm" style={styles.body}>
          {children}
        </Stack>
        <Row gap="none" style={styles.bottomRow}>
          <View accessible style={styles.byline}>
            <Text variant="captionStrong" color={NICOTINE_TYPE_DETAILS[nicotineType].color}>
              {isAuthor ? 'You' : PRODUCT_NAMES[nicotineType]}
            </Text>
            <Text variant="caption" color="textSecondary">
              {age}
            </Text>
          </View>
          {accessory}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  body: { paddingTop: spacing.md, paddingHorizontal: spacing.md },
  bottomRow: { minHeight: sizes.touchTarget, paddingLeft: spacing.md },
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
});
