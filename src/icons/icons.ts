// Each icon is imported by subpath: the package root would add every icon to the bundle.
import AmbulanceIcon from "lucide-react-native/icons/ambulance";
import AmphoraIcon from "lucide-react-native/icons/amphora";
import AppleIcon from "lucide-react-native/icons/apple";
import ArmchairIcon from "lucide-react-native/icons/armchair";
import ArrowRightIcon from "lucide-react-native/icons/arrow-right";
import AtomIcon from "lucide-react-native/icons/atom";
import AwardIcon from "lucide-react-native/icons/award";
import BabyIcon from "lucide-react-native/icons/baby";
import BandageIcon from "lucide-react-native/icons/bandage";
import BeefIcon from "lucide-react-native/icons/beef";
import BirdIcon from "lucide-react-native/icons/bird";
import BlocksIcon from "lucide-react-native/icons/blocks";
import BoneIcon from "lucide-react-native/icons/bone";
import BookOpenIcon from "lucide-react-native/icons/book-open";
import BookmarkIcon from "lucide-react-native/icons/bookmark";
import BotIcon from "lucide-react-native/icons/bot";
import BrainIcon from "lucide-react-native/icons/brain";
import BrickWallIcon from "lucide-react-native/icons/brick-wall";
import BriefcaseIcon from "lucide-react-native/icons/briefcase";
import BugIcon from "lucide-react-native/icons/bug";
import BusIcon from "lucide-react-native/icons/bus";
import CakeIcon from "lucide-react-native/icons/cake";
import CalculatorIcon from "lucide-react-native/icons/calculator";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import CameraIcon from "lucide-react-native/icons/camera";
import CarIcon from "lucide-react-native/icons/car";
import ChartLineIcon from "lucide-react-native/icons/chart-line";
import CheckIcon from "lucide-react-native/icons/check";
import ChefHatIcon from "lucide-react-native/icons/chef-hat";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import CircleExclamationPointIcon from "lucide-react-native/icons/circle-exclamation-point";
import CirclePlusIcon from "lucide-react-native/icons/circle-plus";
import ClapperboardIcon from "lucide-react-native/icons/clapperboard";
import ClipboardCheckIcon from "lucide-react-native/icons/clipboard-check";
import ClipboardListIcon from "lucide-react-native/icons/clipboard-list";
import ClockIcon from "lucide-react-native/icons/clock";
import CloudRainIcon from "lucide-react-native/icons/cloud-rain";
import CloudSunIcon from "lucide-react-native/icons/cloud-sun";
import CodeIcon from "lucide-react-native/icons/code";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import CogIcon from "lucide-react-native/icons/cog";
import CoinsIcon from "lucide-react-native/icons/coins";
import Columns3Icon from "lucide-react-native/icons/columns-3";
import CompassIcon from "lucide-react-native/icons/compass";
import ConciergeBellIcon from "lucide-react-native/icons/concierge-bell";
import CookingPotIcon from "lucide-react-native/icons/cooking-pot";
import CpuIcon from "lucide-react-native/icons/cpu";
import CroissantIcon from "lucide-react-native/icons/croissant";
import DnaIcon from "lucide-react-native/icons/dna";
import DoorOpenIcon from "lucide-react-native/icons/door-open";
import DraftingCompassIcon from "lucide-react-native/icons/drafting-compass";
import DramaIcon from "lucide-react-native/icons/drama";
import DropletsIcon from "lucide-react-native/icons/droplets";
import DumbbellIcon from "lucide-react-native/icons/dumbbell";
import EarIcon from "lucide-react-native/icons/ear";
import EighthNotesIcon from "lucide-react-native/icons/eighth-notes";
import EyeIcon from "lucide-react-native/icons/eye";
import FaceSlightlySmilingIcon from "lucide-react-native/icons/face-slightly-smiling";
import FactoryIcon from "lucide-react-native/icons/factory";
import FeatherIcon from "lucide-react-native/icons/feather";
import FishIcon from "lucide-react-native/icons/fish";
import FlameIcon from "lucide-react-native/icons/flame";
import FlaskConicalIcon from "lucide-react-native/icons/flask-conical";
import Flower2Icon from "lucide-react-native/icons/flower-2";
import FolderOpenIcon from "lucide-react-native/icons/folder-open";
import FootprintsIcon from "lucide-react-native/icons/footprints";
import FuelIcon from "lucide-react-native/icons/fuel";
import Gamepad2Icon from "lucide-react-native/icons/gamepad-2";
import GavelIcon from "lucide-react-native/icons/gavel";
import GemIcon from "lucide-react-native/icons/gem";
import GraduationCapIcon from "lucide-react-native/icons/graduation-cap";
import HammerIcon from "lucide-react-native/icons/hammer";
import HandCoinsIcon from "lucide-react-native/icons/hand-coins";
import HandHeartIcon from "lucide-react-native/icons/hand-heart";
import HandHelpingIcon from "lucide-react-native/icons/hand-helping";
import HandshakeIcon from "lucide-react-native/icons/handshake";
import HardHatIcon from "lucide-react-native/icons/hard-hat";
import HeartIcon from "lucide-react-native/icons/heart";
import HeartHandshakeIcon from "lucide-react-native/icons/heart-handshake";
import HeartPulseIcon from "lucide-react-native/icons/heart-pulse";
import HotelIcon from "lucide-react-native/icons/hotel";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import HouseIcon from "lucide-react-native/icons/house";
import InfoIcon from "lucide-react-native/icons/info";
import KeyboardIcon from "lucide-react-native/icons/keyboard";
import LampDeskIcon from "lucide-react-native/icons/lamp-desk";
import LandmarkIcon from "lucide-react-native/icons/landmark";
import LanguagesIcon from "lucide-react-native/icons/languages";
import LaptopIcon from "lucide-react-native/icons/laptop";
import LayersIcon from "lucide-react-native/icons/layers";
import LayoutGridIcon from "lucide-react-native/icons/layout-grid";
import LeafIcon from "lucide-react-native/icons/leaf";
import LibraryIcon from "lucide-react-native/icons/library";
import LightbulbIcon from "lucide-react-native/icons/lightbulb";
import LockIcon from "lucide-react-native/icons/lock";
import MapIcon from "lucide-react-native/icons/map";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import MessageCircleIcon from "lucide-react-native/icons/message-circle";
import MessagesSquareIcon from "lucide-react-native/icons/messages-square";
import MicIcon from "lucide-react-native/icons/mic";
import MicroscopeIcon from "lucide-react-native/icons/microscope";
import MilkIcon from "lucide-react-native/icons/milk";
import MotorbikeIcon from "lucide-react-native/icons/motorbike";
import MountainIcon from "lucide-react-native/icons/mountain";
import NewspaperIcon from "lucide-react-native/icons/newspaper";
import PackageIcon from "lucide-react-native/icons/package";
import PaintRollerIcon from "lucide-react-native/icons/paint-roller";
import PaletteIcon from "lucide-react-native/icons/palette";
import PartyPopperIcon from "lucide-react-native/icons/party-popper";
import PawPrintIcon from "lucide-react-native/icons/paw-print";
import PenToolIcon from "lucide-react-native/icons/pen-tool";
import PencilIcon from "lucide-react-native/icons/pencil";
import PersonCyclingIcon from "lucide-react-native/icons/person-cycling";
import PersonWheelchairMobilityIcon from "lucide-react-native/icons/person-wheelchair-mobility";
import PickaxeIcon from "lucide-react-native/icons/pickaxe";
import PillIcon from "lucide-react-native/icons/pill";
import PlaneIcon from "lucide-react-native/icons/plane";
import PlugZapIcon from "lucide-react-native/icons/plug-zap";
import PlusIcon from "lucide-react-native/icons/plus";
import PresentationIcon from "lucide-react-native/icons/presentation";
import PrinterIcon from "lucide-react-native/icons/printer";
import PuzzleIcon from "lucide-react-native/icons/puzzle";
import RabbitIcon from "lucide-react-native/icons/rabbit";
import RadioTowerIcon from "lucide-react-native/icons/radio-tower";
import ReceiptIcon from "lucide-react-native/icons/receipt";
import RecycleIcon from "lucide-react-native/icons/recycle";
import RocketIcon from "lucide-react-native/icons/rocket";
import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import RotateCcwClockIcon from "lucide-react-native/icons/rotate-ccw-clock";
import RouteIcon from "lucide-react-native/icons/route";
import RulerIcon from "lucide-react-native/icons/ruler";
import ScaleIcon from "lucide-react-native/icons/scale";
import ScissorsIcon from "lucide-react-native/icons/scissors";
import SearchIcon from "lucide-react-native/icons/search";
import SettingsIcon from "lucide-react-native/icons/settings";
import ShapesIcon from "lucide-react-native/icons/shapes";
import Share2Icon from "lucide-react-native/icons/share-2";
import ShieldIcon from "lucide-react-native/icons/shield";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import ShipIcon from "lucide-react-native/icons/ship";
import ShirtIcon from "lucide-react-native/icons/shirt";
import ShovelIcon from "lucide-react-native/icons/shovel";
import ShuffleIcon from "lucide-react-native/icons/shuffle";
import SignpostIcon from "lucide-react-native/icons/signpost";
import SlidersHorizontalIcon from "lucide-react-native/icons/sliders-horizontal";
import SlidersVerticalIcon from "lucide-react-native/icons/sliders-vertical";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import SolarPanelIcon from "lucide-react-native/icons/solar-panel";
import SparklesIcon from "lucide-react-native/icons/sparkles";
import SpoolIcon from "lucide-react-native/icons/spool";
import SproutIcon from "lucide-react-native/icons/sprout";
import SquareIcon from "lucide-react-native/icons/square";
import SquareCheckIcon from "lucide-react-native/icons/square-check";
import StarIcon from "lucide-react-native/icons/star";
import StethoscopeIcon from "lucide-react-native/icons/stethoscope";
import StoreIcon from "lucide-react-native/icons/store";
import SunIcon from "lucide-react-native/icons/sun";
import SyringeIcon from "lucide-react-native/icons/syringe";
import TableIcon from "lucide-react-native/icons/table";
import TagIcon from "lucide-react-native/icons/tag";
import TargetIcon from "lucide-react-native/icons/target";
import TelescopeIcon from "lucide-react-native/icons/telescope";
import ThumbsDownIcon from "lucide-react-native/icons/thumbs-down";
import ThumbsUpIcon from "lucide-react-native/icons/thumbs-up";
import TractorIcon from "lucide-react-native/icons/tractor";
import TrashIcon from "lucide-react-native/icons/trash";
import TreesIcon from "lucide-react-native/icons/trees";
import TrendingUpIcon from "lucide-react-native/icons/trending-up";
import TriangleExclamationPointIcon from "lucide-react-native/icons/triangle-exclamation-point";
import TrophyIcon from "lucide-react-native/icons/trophy";
import TruckIcon from "lucide-react-native/icons/truck";
import UserRoundIcon from "lucide-react-native/icons/user-round";
import UsersIcon from "lucide-react-native/icons/users";
import UtensilsIcon from "lucide-react-native/icons/utensils";
import VolleyballIcon from "lucide-react-native/icons/volleyball";
import VoteIcon from "lucide-react-native/icons/vote";
import WalletIcon from "lucide-react-native/icons/wallet";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import WindIcon from "lucide-react-native/icons/wind";
import WrenchIcon from "lucide-react-native/icons/wrench";
import XIcon from "lucide-react-native/icons/x";
import ZapIcon from "lucide-react-native/icons/zap";

export const icons = {
  ambulance: AmbulanceIcon,
  amphora: AmphoraIcon,
  apple: AppleIcon,
  armchair: ArmchairIcon,
  "arrow-right": ArrowRightIcon,
  atom: AtomIcon,
  award: AwardIcon,
  baby: BabyIcon,
  bandage: BandageIcon,
  beef: BeefIcon,
  bird: BirdIcon,
  blocks: BlocksIcon,
  bone: BoneIcon,
  "book-open": BookOpenIcon,
  bookmark: BookmarkIcon,
  bot: BotIcon,
  brain: BrainIcon,
  "brick-wall": BrickWallIcon,
  briefcase: BriefcaseIcon,
  bug: BugIcon,
  bus: BusIcon,
  cake: CakeIcon,
  calculator: CalculatorIcon,
  calendar: CalendarIcon,
  "calendar-days": CalendarDaysIcon,
  camera: CameraIcon,
  car: CarIcon,
  "chart-line": ChartLineIcon,
  check: CheckIcon,
  "chef-hat": ChefHatIcon,
  "chevron-down": ChevronDownIcon,
  "chevron-left": ChevronLeftIcon,
  circle: CircleIcon,
  "circle-check": CircleCheckIcon,
  "circle-dashed": CircleDashedIcon,
  "circle-exclamation-point": CircleExclamationPointIcon,
  "circle-plus": CirclePlusIcon,
  clapperboard: ClapperboardIcon,
  "clipboard-check": ClipboardCheckIcon,
  "clipboard-list": ClipboardListIcon,
  clock: ClockIcon,
  "cloud-rain": CloudRainIcon,
  "cloud-sun": CloudSunIcon,
  code: CodeIcon,
  coffee: CoffeeIcon,
  cog: CogIcon,
  coins: CoinsIcon,
  "columns-3": Columns3Icon,
  compass: CompassIcon,
  "concierge-bell": ConciergeBellIcon,
  "cooking-pot": CookingPotIcon,
  cpu: CpuIcon,
  croissant: CroissantIcon,
  dna: DnaIcon,
  "door-open": DoorOpenIcon,
  "drafting-compass": DraftingCompassIcon,
  drama: DramaIcon,
  droplets: DropletsIcon,
  dumbbell: DumbbellIcon,
  ear: EarIcon,
  "eighth-notes": EighthNotesIcon,
  eye: EyeIcon,
  "face-slightly-smiling": FaceSlightlySmilingIcon,
  factory: FactoryIcon,
  feather: FeatherIcon,
  fish: FishIcon,
  flame: FlameIcon,
  "flask-conical": FlaskConicalIcon,
  "flower-2": Flower2Icon,
  "folder-open": FolderOpenIcon,
  footprints: FootprintsIcon,
  fuel: FuelIcon,
  "gamepad-2": Gamepad2Icon,
  gavel: GavelIcon,
  gem: GemIcon,
  "graduation-cap": GraduationCapIcon,
  hammer: HammerIcon,
  "hand-coins": HandCoinsIcon,
  "hand-heart": HandHeartIcon,
  "hand-helping": HandHelpingIcon,
  handshake: HandshakeIcon,
  "hard-hat": HardHatIcon,
  heart: HeartIcon,
  "heart-handshake": HeartHandshakeIcon,
  "heart-pulse": HeartPulseIcon,
  hotel: HotelIcon,
  hourglass: HourglassIcon,
  house: HouseIcon,
  info: InfoIcon,
  keyboard: KeyboardIcon,
  "lamp-desk": LampDeskIcon,
  landmark: LandmarkIcon,
  languages: LanguagesIcon,
  laptop: LaptopIcon,
  layers: LayersIcon,
  "layout-grid": LayoutGridIcon,
  leaf: LeafIcon,
  library: LibraryIcon,
  lightbulb: LightbulbIcon,
  lock: LockIcon,
  map: MapIcon,
  "map-pin": MapPinIcon,
  megaphone: MegaphoneIcon,
  "message-circle": MessageCircleIcon,
  "messages-square": MessagesSquareIcon,
  mic: MicIcon,
  microscope: MicroscopeIcon,
  milk: MilkIcon,
  motorbike: MotorbikeIcon,
  mountain: MountainIcon,
  newspaper: NewspaperIcon,
  package: PackageIcon,
  "paint-roller": PaintRollerIcon,
  palette: PaletteIcon,
  "party-popper": PartyPopperIcon,
  "paw-print": PawPrintIcon,
  "pen-tool": PenToolIcon,
  pencil: PencilIcon,
  "person-cycling": PersonCyclingIcon,
  "person-wheelchair-mobility": PersonWheelchairMobilityIcon,
  pickaxe: PickaxeIcon,
  pill: PillIcon,
  plane: PlaneIcon,
  "plug-zap": PlugZapIcon,
  plus: PlusIcon,
  presentation: PresentationIcon,
  printer: PrinterIcon,
  puzzle: PuzzleIcon,
  rabbit: RabbitIcon,
  "radio-tower": RadioTowerIcon,
  receipt: ReceiptIcon,
  recycle: RecycleIcon,
  rocket: RocketIcon,
  "rotate-ccw": RotateCcwIcon,
  "rotate-ccw-clock": RotateCcwClockIcon,
  route: RouteIcon,
  ruler: RulerIcon,
  scale: ScaleIcon,
  scissors: ScissorsIcon,
  search: SearchIcon,
  settings: SettingsIcon,
  shapes: ShapesIcon,
  "share-2": Share2Icon,
  shield: ShieldIcon,
  "shield-check": ShieldCheckIcon,
  ship: ShipIcon,
  shirt: ShirtIcon,
  shovel: ShovelIcon,
  shuffle: ShuffleIcon,
  signpost: SignpostIcon,
  "sliders-horizontal": SlidersHorizontalIcon,
  "sliders-vertical": SlidersVerticalIcon,
  smartphone: SmartphoneIcon,
  "solar-panel": SolarPanelIcon,
  sparkles: SparklesIcon,
  spool: SpoolIcon,
  sprout: SproutIcon,
  square: SquareIcon,
  "square-check": SquareCheckIcon,
  star: StarIcon,
  stethoscope: StethoscopeIcon,
  store: StoreIcon,
  sun: SunIcon,
  syringe: SyringeIcon,
  table: TableIcon,
  tag: TagIcon,
  target: TargetIcon,
  telescope: TelescopeIcon,
  "thumbs-down": ThumbsDownIcon,
  "thumbs-up": ThumbsUpIcon,
  tractor: TractorIcon,
  trash: TrashIcon,
  trees: TreesIcon,
  "trending-up": TrendingUpIcon,
  "triangle-exclamation-point": TriangleExclamationPointIcon,
  trophy: TrophyIcon,
  truck: TruckIcon,
  "user-round": UserRoundIcon,
  users: UsersIcon,
  utensils: UtensilsIcon,
  volleyball: VolleyballIcon,
  vote: VoteIcon,
  wallet: WalletIcon,
  "wifi-off": WifiOffIcon,
  wind: WindIcon,
  wrench: WrenchIcon,
  x: XIcon,
  zap: ZapIcon,
};

export type IconName = keyof typeof icons;
