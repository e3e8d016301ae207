import Activity from 'lucide-react-native/icons/activity';
import Anchor from 'lucide-react-native/icons/anchor';
import Brain from 'lucide-react-native/icons/brain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Droplet from 'lucide-react-native/icons/droplet';
import Feather from 'lucide-react-native/icons/feather';
import Footprints from 'lucide-react-native/icons/footprints';
import Leaf from 'lucide-react-native/icons/leaf';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Orbit from 'lucide-react-native/icons/orbit';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';

/** Keyed by milestone ID. */
export const MILESTONE_ICONS = {
  '20-minutes': Timer,
  '2-hours': TrendingDown,
  '8-hours': Activity,
  '24-hours': Droplet,
  '48-hours': Sparkles,
  '72-hours': Mountain,
  '5-days': Sunrise,
  '1-week': Footprints,
  '10-days': ShieldCheck,
  '2-weeks': RefreshCw,
  '3-weeks': CloudSun,
  '1-month': MoonStar,
  '6-weeks': Sprout,
  '9-weeks': Feather,
  '3-months': Brain,
  '4-months': Sun,
  '6-months': Anchor,
  '9-months': Leaf,
  '1-year': Orbit,
  '18-months': Repeat,
  '2-years': Users,
  '3-years': CalendarCheck,
  '5-years': TreeDeciduous,
  '10-years': Trophy,
};
