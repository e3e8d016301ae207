import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectDiagnosticRuns } from '../../services/store/slices/diagnosticSlice';
import { Card } from '../../shared/components/Card';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { findRunByDate } from '../../shared/domain/diagnostics/diagnostics';
import { useToday } from '../../shared/hooks/clockHooks';
import { colors, radii, sizes, spacing } from '../../shared/theme';

const MIN_TILE_WIDTH = 80;

/** `name` is both the label and the route. */
function FeatureTile({ name, icon: Icon, isDoneToday = false }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      aria-label={isDoneToday ? `${name}, done today` : name}
      gap="xs"
      onPress={() => navigation.navigate(name)}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon size={sizes.icon} color={colors.primary} />
      <Text variant="caption">{name}</Text>
      {isDoneToday && (
        <View style={styles.doneMark}>
          <Check size={12} strokeWidth={3.5} color={colors.textOnPrimary} />
        </View>
      )}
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
  doneMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
