import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { getBaseDayCount } from '../../shared/domain/baseModules';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { sizes, spacing } from '../../shared/theme';
import { SosPill } from '../common/SosPill';
import { DayZeroScene } from './DayZeroScene';

export function DayZeroHero({ quitAt, isLate }) {
  const insets = useSafeAreaInsets();
  const baseDayCount = useProgressValue(getBaseDayCount);
  const { formatDateAt } = useFormatters();
  const isViewportShort = useIsViewportShort();

  return (
    <DayZeroScene dayCount={baseDayCount}>
      <View style={[styles.heading, { paddingTop: insets.top + spacing.xs }]}>
        <Row justify="space-between">
          <Text variant="label" color="primary">
            Approach complete
          </Text>
          <SosPill />
        </Row>
        <Text role="heading" variant={isViewportShort ? 'largeTitle' : 'display'}>
          Landfall
        </Text>
        <Text>{isLate ? `Day 0 was ${formatDateAt(quitAt, 'long')}.` : 'This is Day 0.'}</Text>
        {!isViewportShort && <Text>{`Your days off count from ${isLate ? 'then' : 'here'}.`}</Text>}
      </View>
    </DayZeroScene>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: sizes.screenMargin },
});
