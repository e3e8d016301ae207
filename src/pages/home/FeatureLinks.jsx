import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectDiagnosticRuns } from '../../services/store/slices/diagnosticSlice';
import { Card } from '../../shared/components/Card';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { findRunByDate } from '../../shared/domain/diagnostics/diagnostics';
import { useToday } from '../../shared/hooks/clockHooks';
import { colors, sizes, spacing } from '../../shared/theme';

const MIN_TILE_WIDTH = 80;

/** `name` is both the label and the route. */
function FeatureTile({ name, icon, isDoneToday = false }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const Icon = isDoneToday ? CircleCheck : icon;

  return (
    <Card
      aria-label={isDoneToday ? `${name}, done today` : name}
      gap="xs"
      onPress={() => navigation.navigate(name)}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon size={sizes.icon} color={colors.primary} />
      <Text variant="caption">{name}</Text>
    </Card>
  );
}

export function FeatureLinks() {
  const today = useToday();
  const hasRunToday = findRunByDate(useAppStore(selectDiagnosticRuns), today) !== undefined;

  return (
    <Row wrap align="stretch">
      <FeatureTile name="Base" icon={Warehouse} />
      <FeatureTile name="Diagnostics" icon={Activity} isDoneToday={hasRunToday} />
      <FeatureTile name="Games" icon={Gamepad2} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.none,
    paddingVertical: spacing.md,
  },
});
