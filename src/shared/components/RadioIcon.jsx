import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { colors } from '../theme';

export function RadioIcon({ isSelected, size }) {
  const Icon = isSelected ? CircleCheck : Circle;
  return <Icon size={size} color={isSelected ? colors.primary : colors.outline} />;
}
