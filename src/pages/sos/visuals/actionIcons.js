import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Candy from 'lucide-react-native/icons/candy';
import CarFront from 'lucide-react-native/icons/car-front';
import Coffee from 'lucide-react-native/icons/coffee';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';

/** Icon components by the `iconName` of an action step. */
export const ACTION_ICONS = {
  candy: Candy,
  car: CarFront,
  cold: Snowflake,
  cup: Coffee,
  door: DoorOpen,
  eye: Eye,
  hand: Hand,
  leaf: Leaf,
  pencil: PencilLine,
  rinse: Droplets,
  speech: MessageCircle,
  strength: BicepsFlexed,
  sun: Sun,
  walk: Footprints,
  water: GlassWater,
};
