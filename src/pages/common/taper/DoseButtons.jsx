import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { getTapAmount } from '../../../shared/domain/taperDoses';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { colors, sizes, spacing } from '../../../shared/theme';

/** Shows `icon` for an `amount` of 1, and otherwise `sign` with the amount. */
function AmountButton({ icon, sign, amount, label, ...buttonProps }) {
  const { formatNumber } = useFormatters();
  if (amount === 1) {
    return <IconButton icon={icon} label={label} size={sizes.button} {...buttonProps} />;
  }
  return (
    <Button
      label={`${sign}${formatNumber(amount)}`}
      aria-label={label}
      style={[styles.button, buttonProps.variant === 'secondary' && styles.secondary]}
      {...buttonProps}
    />
  );
}

/** The − and + buttons for the current `day`. */
export function DoseButtons({ day, unit }) {
  const addDose = useAppStore(state => state.addDose);
  const playHaptic = useHaptics();
  const { formatAmount } = useFormatters();
  const amount = getTapAmount({ unit, limit: day.planned });
  const amountText = formatAmount(amount, unit);

  async function changeDose(signedAmount, announcement) {
    playHaptic('selection');
    const { ok } = await addDose(signedAmount);
    if (ok) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }

  return (
    <>
      <AmountButton
        icon={Minus}
        sign="−"
        amount={amount}
        label={`Remove ${amountText}`}
        variant="secondary"
        disabled={day.actual === null || day.actual === 0}
        onPress={() => changeDose(-amount, `Removed ${amountText}`)}
      />
      <AmountButton
        icon={Plus}
        sign="+"
        amount={amount}
        label={`Add ${amountText}`}
        variant="primary"
        onPress={() => changeDose(amount, `Added ${amountText}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.button, paddingHorizontal: spacing.sm },
  // Matches the secondary IconButton that an amount of 1 renders.
  secondary: { backgroundColor: colors.overlay },
});
