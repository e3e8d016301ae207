import CarFront from 'lucide-react-native/icons/car-front';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import Coffee from 'lucide-react-native/icons/coffee';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hand from 'lucide-react-native/icons/hand';
import Magnet from 'lucide-react-native/icons/magnet';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sofa from 'lucide-react-native/icons/sofa';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wine from 'lucide-react-native/icons/wine';
import Zap from 'lucide-react-native/icons/zap';

/** The props of an IconTile, by protocol ID. */
export const PROTOCOL_ICONS = {
  'after-meal': { icon: Utensils, color: 'primary' },
  'automatic-reach': { icon: Hand, color: 'primary' },
  'brain-fog': { icon: CloudFog, color: 'blue' },
  'buy-urge': { icon: ShoppingBag, color: 'amber' },
  driving: { icon: CarFront, color: 'primary' },
  'empty-mouth': { icon: CircleDashed, color: 'blue' },
  'just-one-hit': { icon: Magnet, color: 'blue' },
  'missing-buzz': { icon: Sparkles, color: 'violet' },
  morning: { icon: Coffee, color: 'amber' },
  'night-out': { icon: Wine, color: 'rose' },
  'stress-spike': { icon: Zap, color: 'rose' },
  weekend: { icon: Sofa, color: 'violet' },
  'withdrawal-wave': { icon: Waves, color: 'violet' },
  'work-break': { icon: DoorOpen, color: 'blue' },
};
