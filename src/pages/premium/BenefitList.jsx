import ChartLine from 'lucide-react-native/icons/chart-line';
import Orbit from 'lucide-react-native/icons/orbit';
import Puzzle from 'lucide-react-native/icons/puzzle';

import { RowContent } from '../../shared/components/ListRow';
import { PREMIUM_BENEFITS } from '../../shared/content/premium';

const ICONS = { 'chart-line': ChartLine, orbit: Orbit, puzzle: Puzzle };
const ICON_SIZE = 40;

export function BenefitList() {
  return PREMIUM_BENEFITS.map(({ iconName, color, title, description }) => (
    <RowContent
      key={title}
      icon={ICONS[iconName]}
      iconColor={color}
      iconSize={ICON_SIZE}
      title={title}
      description={description}
    />
  ));
}
