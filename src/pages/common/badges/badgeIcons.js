import Activity from 'lucide-react-native/icons/activity';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Anchor from 'lucide-react-native/icons/anchor';
import Archive from 'lucide-react-native/icons/archive';
import Award from 'lucide-react-native/icons/award';
import Backpack from 'lucide-react-native/icons/backpack';
import Banknote from 'lucide-react-native/icons/banknote';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Bird from 'lucide-react-native/icons/bird';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookMarked from 'lucide-react-native/icons/book-marked';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Brain from 'lucide-react-native/icons/brain';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Cable from 'lucide-react-native/icons/cable';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircuitBoard from 'lucide-react-native/icons/circuit-board';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Cog from 'lucide-react-native/icons/cog';
import Coins from 'lucide-react-native/icons/coins';
import Compass from 'lucide-react-native/icons/compass';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Drill from 'lucide-react-native/icons/drill';
import Droplets from 'lucide-react-native/icons/droplets';
import Earth from 'lucide-react-native/icons/earth';
import Eclipse from 'lucide-react-native/icons/eclipse';
import Fan from 'lucide-react-native/icons/fan';
import Feather from 'lucide-react-native/icons/feather';
import FlagTriangleRight from 'lucide-react-native/icons/flag-triangle-right';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import Globe from 'lucide-react-native/icons/globe';
import Hammer from 'lucide-react-native/icons/hammer';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Heater from 'lucide-react-native/icons/heater';
import Highlighter from 'lucide-react-native/icons/highlighter';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lamp from 'lucide-react-native/icons/lamp';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Luggage from 'lucide-react-native/icons/luggage';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Medal from 'lucide-react-native/icons/medal';
import Mic from 'lucide-react-native/icons/mic';
import Microscope from 'lucide-react-native/icons/microscope';
import MonitorCheck from 'lucide-react-native/icons/monitor-check';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Navigation from 'lucide-react-native/icons/navigation';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Orbit from 'lucide-react-native/icons/orbit';
import Package from 'lucide-react-native/icons/package';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Plug from 'lucide-react-native/icons/plug';
import Power from 'lucide-react-native/icons/power';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Radar from 'lucide-react-native/icons/radar';
import Radio from 'lucide-react-native/icons/radio';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Rocket from 'lucide-react-native/icons/rocket';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import Sailboat from 'lucide-react-native/icons/sailboat';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Signpost from 'lucide-react-native/icons/signpost';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkle from 'lucide-react-native/icons/sparkle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Split from 'lucide-react-native/icons/split';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Telescope from 'lucide-react-native/icons/telescope';
import Tent from 'lucide-react-native/icons/tent';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import TicketsPlane from 'lucide-react-native/icons/tickets-plane';
import Tornado from 'lucide-react-native/icons/tornado';
import TowerControl from 'lucide-react-native/icons/tower-control';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Trees from 'lucide-react-native/icons/trees';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Vault from 'lucide-react-native/icons/vault';
import Wallet from 'lucide-react-native/icons/wallet';
import Waves from 'lucide-react-native/icons/waves';
import Weight from 'lucide-react-native/icons/weight';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

export const BADGE_ICONS = {
  activity: Activity,
  'alarm-clock': AlarmClock,
  anchor: Anchor,
  archive: Archive,
  award: Award,
  backpack: Backpack,
  banknote: Banknote,
  'battery-full': BatteryFull,
  binoculars: Binoculars,
  bird: Bird,
  'book-check': BookCheck,
  'book-marked': BookMarked,
  'book-open-text': BookOpenText,
  brain: Brain,
  'brick-wall': BrickWall,
  cable: Cable,
  'chart-scatter': ChartScatter,
  'chart-spline': ChartSpline,
  'chess-knight': ChessKnight,
  'chevrons-up': ChevronsUp,
  'circuit-board': CircuitBoard,
  'clipboard-check': ClipboardCheck,
  clock: Clock,
  'cloud-drizzle': CloudDrizzle,
  'cloud-fog': CloudFog,
  'cloud-lightning': CloudLightning,
  'cloud-sun': CloudSun,
  cog: Cog,
  coins: Coins,
  compass: Compass,
  crosshair: Crosshair,
  crown: Crown,
  'door-open': DoorOpen,
  'drafting-compass': DraftingCompass,
  drill: Drill,
  droplets: Droplets,
  earth: Earth,
  eclipse: Eclipse,
  fan: Fan,
  feather: Feather,
  'flag-triangle-right': FlagTriangleRight,
  'flame-kindling': FlameKindling,
  flashlight: Flashlight,
  'flask-conical': FlaskConical,
  'folder-check': FolderCheck,
  footprints: Footprints,
  gauge: Gauge,
  gem: Gem,
  gift: Gift,
  globe: Globe,
  hammer: Hammer,
  'hard-hat': HardHat,
  heart: Heart,
  'heart-handshake': HeartHandshake,
  heater: Heater,
  highlighter: Highlighter,
  house: House,
  'key-round': KeyRound,
  lamp: Lamp,
  landmark: Landmark,
  leaf: Leaf,
  'library-big': LibraryBig,
  lightbulb: Lightbulb,
  'list-checks': ListChecks,
  'locate-fixed': LocateFixed,
  luggage: Luggage,
  'mail-open': MailOpen,
  map: MapIcon,
  'map-pinned': MapPinned,
  medal: Medal,
  mic: Mic,
  microscope: Microscope,
  'monitor-check': MonitorCheck,
  moon: Moon,
  'moon-star': MoonStar,
  mountain: Mountain,
  'mountain-snow': MountainSnow,
  navigation: Navigation,
  'notebook-pen': NotebookPen,
  orbit: Orbit,
  package: Package,
  'party-popper': PartyPopper,
  'paw-print': PawPrint,
  pencil: Pencil,
  'piggy-bank': PiggyBank,
  'plane-landing': PlaneLanding,
  plug: Plug,
  power: Power,
  puzzle: Puzzle,
  radar: Radar,
  radio: Radio,
  'radio-tower': RadioTower,
  rainbow: Rainbow,
  rocket: Rocket,
  route: Route,
  ruler: Ruler,
  sailboat: Sailboat,
  'satellite-dish': SatelliteDish,
  'scan-eye': ScanEye,
  'scroll-text': ScrollText,
  search: Search,
  shield: Shield,
  'shield-check': ShieldCheck,
  'ship-wheel': ShipWheel,
  shuffle: Shuffle,
  signpost: Signpost,
  'sliders-horizontal': SlidersHorizontal,
  snowflake: Snowflake,
  sparkle: Sparkle,
  sparkles: Sparkles,
  split: Split,
  sprout: Sprout,
  star: Star,
  'sticky-note': StickyNote,
  sun: Sun,
  target: Target,
  telescope: Telescope,
  tent: Tent,
  'thermometer-sun': ThermometerSun,
  'tickets-plane': TicketsPlane,
  tornado: Tornado,
  'tower-control': TowerControl,
  'tree-deciduous': TreeDeciduous,
  trees: Trees,
  'trending-down': TrendingDown,
  trophy: Trophy,
  umbrella: Umbrella,
  vault: Vault,
  wallet: Wallet,
  waves: Waves,
  weight: Weight,
  wheat: Wheat,
  wind: Wind,
  wrench: Wrench,
  zap: Zap,
};
