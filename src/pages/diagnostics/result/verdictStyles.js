import Activity from 'lucide-react-native/icons/activity';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingDown from 'lucide-react-native/icons/trending-down';

/** Keyed by the `kind` of `describeEvaluation`. */
export const VERDICT_STYLES = {
  calibrating: { icon: Activity, color: 'blue' },
  inside: { icon: Check, color: 'primary' },
  better: { icon: Sparkles, color: 'lime' },
  worse: { icon: TrendingDown, color: 'amber' },
  mixed: { icon: ArrowUpDown, color: 'violet' },
};
