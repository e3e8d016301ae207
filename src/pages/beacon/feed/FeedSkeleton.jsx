import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Row, Stack } from '../../../shared/components/Stack';
import { colors, radii, sizes, spacing } from '../../../shared/theme';
import { FeedHeader } from './FeedHeader';

const CARD_OPACITIES = [1, 0.6, 0.3];

function Placeholder({ width, height = spacing.md }) {
  return <View style={[styles.placeholder, { width, height }]} />;
}

export function FeedSkeleton() {
  return (
    <View>
      <FeedHeader />
      <Stack aria-hidden>
        {CARD_OPACITIES.map(opacity => (
          <Card key={opacity} style={{ opacity }}>
            <Row>
              <Placeholder width={sizes.touchTarget} height={sizes.touchTarget} />
              <Stack fill gap="sm">
                <Placeholder width="25%" />
                <Placeholder width="50%" />
              </Stack>
            </Row>
            <Placeholder width="95%" />
            <Placeholder width="60%" />
            <Placeholder width={64} height={sizes.touchTarget} />
          </Card>
        ))}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { borderRadius: radii.pill, backgroundColor: colors.track },
});
