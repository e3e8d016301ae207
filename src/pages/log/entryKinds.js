import Mountain from 'lucide-react-native/icons/mountain';
import RedoDot from 'lucide-react-native/icons/redo-dot';
import Sparkle from 'lucide-react-native/icons/sparkle';

/** The name, icon and color of each `LogEntry.kind`, in display order. */
export const ENTRY_KINDS = {
  craving: { label: 'Craving', icon: Mountain, color: 'violet' },
  win: { label: 'Win', icon: Sparkle, color: 'amber' },
  slip: { label: 'Slip', icon: RedoDot, color: 'blue' },
};
