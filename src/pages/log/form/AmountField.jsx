import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController, useWatch } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectNicotineType } from '../../../services/store/slices/profileSlice';
import { IconButton } from '../../../shared/components/IconButton';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { NumberField } from '../../../shared/components/TextField';
import { MEDICATION_NOTE } from '../../../shared/content/medicationNote';
import { UNIT_NAMES } from '../../../shared/content/unitNames';
import { getSlipAmountLimits } from '../../../shared/domain/log/slipLimits';
import { parseDecimal } from '../../../shared/format/parseDecimal';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { spacing } from '../../../shared/theme';
import { clampNumber } from '../../../shared/utils/numbers';
import { PuffPresets } from './PuffPresets';

/** The amount of a slip, typed, stepped by 1 or, for a vape user, estimated. */
export function AmountField({ control, name }) {
  const { formatAmount, formatInputNumber } = useFormatters();
  const { field } = useController({ control, name });
  const unit = useWatch({ control, name: 'unit' });
  const nicotineType = useAppStore(selectNicotineType);
  const { maximum } = getSlipAmountLimits(unit);
  const amount = parseDecimal(field.value) ?? 0;

  function setAmount(nextAmount) {
    field.onChange(formatInputNumber(nextAmount));
    AccessibilityInfo.announceForAccessibility(formatAmount(nextAmount, unit));
  }

  function stepAmount(step) {
    setAmount(clampNumber(amount + step, 1, maximum));
  }

  return (
    <Stack gap="sm">
      <NumberField
        control={control}
        name={name}
        label={`Number of ${UNIT_NAMES[unit].plural}`}
        selectTextOnFocus
        accessory={
          <Row gap="sm" style={styles.stepper}>
            <IconButton
              icon={Minus}
              label="Decrease amount"
              disabled={amount <= 1}
              onPress={() => stepAmount(-1)}
            />
            <IconButton
              icon={Plus}
              label="Increase amount"
              disabled={amount >= maximum}
              onPress={() => stepAmount(1)}
            />
          </Row>
        }
      />
      {nicotineType === 'vape' && unit === 'puff' && (
        <PuffPresets selectedAmount={amount} onSelect={setAmount} />
      )}
      <Text variant="caption" color="textSecondary">
        {MEDICATION_NOTE}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: spacing.sm, marginEnd: -spacing.sm },
});
