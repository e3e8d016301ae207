import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Stack } from '../../../shared/components/Stack';
import { colors, radii, spacing } from '../../../shared/theme';
import { PANEL_HEIGHT, PANEL_WIDTH } from '../OutpostPanel';
import { FeedHeader } from './FeedHeader';

const CARD_OPACITIES = [1, 0.7, 0.45, 0.2];
const LINE_WIDTHS = ['95%', '80%', '45%'];

export function FeedSkeleton() {
  return (
    <View>
      <FeedHeader />
      <Stack aria-hidden gap="sm">
        {CARD_OPACITIES.map(opacity => (
          <Card key={opacity} gap="none" isPadded={false} style={[styles.card, { opacity }]}>
            <View style={styles.panel} />
            <Stack fill style={styles.body}>
              {LINE_WIDTHS.map(width => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </Stack>
          </Card>
        ))}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  panel: { width: PANEL_WIDTH, height: PANEL_HEIGHT, backgroundColor: colors.surfaceRaised },
  body: { padding: spacing.lg },
  line: { height: spacing.md, borderRadius: radii.pill, backgroundColor: colors.track },
});
