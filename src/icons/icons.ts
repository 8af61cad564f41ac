// Each icon is imported by subpath: the package root would add every icon to the bundle.
// Only its shape data is used, which icon-path.ts converts.
import { __iconData as AmbulanceIcon } from "lucide-react-native/icons/ambulance";
import { __iconData as AmphoraIcon } from "lucide-react-native/icons/amphora";
import { __iconData as AppleIcon } from "lucide-react-native/icons/apple";
import { __iconData as ArmchairIcon } from "lucide-react-native/icons/armchair";
import { __iconData as ArrowRightIcon } from "lucide-react-native/icons/arrow-right";
import { __iconData as AtomIcon } from "lucide-react-native/icons/atom";
import { __iconData as AwardIcon } from "lucide-react-native/icons/award";
import { __iconData as BabyIcon } from "lucide-react-native/icons/baby";
import { __iconData as BandageIcon } from "lucide-react-native/icons/bandage";
import { __iconData as BeefIcon } from "lucide-react-native/icons/beef";
import { __iconData as BirdIcon } from "lucide-react-native/icons/bird";
import { __iconData as BlocksIcon } from "lucide-react-native/icons/blocks";
import { __iconData as BoneIcon } from "lucide-react-native/icons/bone";
import { __iconData as BookOpenIcon } from "lucide-react-native/icons/book-open";
import { __iconData as BookmarkIcon } from "lucide-react-native/icons/bookmark";
import { __iconData as BotIcon } from "lucide-react-native/icons/bot";
import { __iconData as BrainIcon } from "lucide-react-native/icons/brain";
import { __iconData as BrickWallIcon } from "lucide-react-native/icons/brick-wall";
import { __iconData as BriefcaseIcon } from "lucide-react-native/icons/briefcase";
import { __iconData as BugIcon } from "lucide-react-native/icons/bug";
import { __iconData as BusIcon } from "lucide-react-native/icons/bus";
import { __iconData as CakeIcon } from "lucide-react-native/icons/cake";
import { __iconData as CalculatorIcon } from "lucide-react-native/icons/calculator";
import { __iconData as CalendarIcon } from "lucide-react-native/icons/calendar";
import { __iconData as CalendarDaysIcon } from "lucide-react-native/icons/calendar-days";
import { __iconData as CameraIcon } from "lucide-react-native/icons/camera";
import { __iconData as CarIcon } from "lucide-react-native/icons/car";
import { __iconData as ChartLineIcon } from "lucide-react-native/icons/chart-line";
import { __iconData as CheckIcon } from "lucide-react-native/icons/check";
import { __iconData as ChefHatIcon } from "lucide-react-native/icons/chef-hat";
import { __iconData as ChevronDownIcon } from "lucide-react-native/icons/chevron-down";
import { __iconData as ChevronLeftIcon } from "lucide-react-native/icons/chevron-left";
import { __iconData as CircleIcon } from "lucide-react-native/icons/circle";
import { __iconData as CircleCheckIcon } from "lucide-react-native/icons/circle-check";
import { __iconData as CircleDashedIcon } from "lucide-react-native/icons/circle-dashed";
import { __iconData as CircleExclamationPointIcon } from "lucide-react-native/icons/circle-exclamation-point";
import { __iconData as CirclePlusIcon } from "lucide-react-native/icons/circle-plus";
import { __iconData as ClapperboardIcon } from "lucide-react-native/icons/clapperboard";
import { __iconData as ClipboardCheckIcon } from "lucide-react-native/icons/clipboard-check";
import { __iconData as ClipboardListIcon } from "lucide-react-native/icons/clipboard-list";
import { __iconData as ClockIcon } from "lucide-react-native/icons/clock";
import { __iconData as CloudRainIcon } from "lucide-react-native/icons/cloud-rain";
import { __iconData as CloudSunIcon } from "lucide-react-native/icons/cloud-sun";
import { __iconData as CodeIcon } from "lucide-react-native/icons/code";
import { __iconData as CoffeeIcon } from "lucide-react-native/icons/coffee";
import { __iconData as CogIcon } from "lucide-react-native/icons/cog";
import { __iconData as CoinsIcon } from "lucide-react-native/icons/coins";
import { __iconData as Columns3Icon } from "lucide-react-native/icons/columns-3";
import { __iconData as CompassIcon } from "lucide-react-native/icons/compass";
import { __iconData as ConciergeBellIcon } from "lucide-react-native/icons/concierge-bell";
import { __iconData as CookingPotIcon } from "lucide-react-native/icons/cooking-pot";
import { __iconData as CpuIcon } from "lucide-react-native/icons/cpu";
import { __iconData as CroissantIcon } from "lucide-react-native/icons/croissant";
import { __iconData as DnaIcon } from "lucide-react-native/icons/dna";
import { __iconData as DoorOpenIcon } from "lucide-react-native/icons/door-open";
import { __iconData as DraftingCompassIcon } from "lucide-react-native/icons/drafting-compass";
import { __iconData as DramaIcon } from "lucide-react-native/icons/drama";
import { __iconData as DropletsIcon } from "lucide-react-native/icons/droplets";
import { __iconData as DumbbellIcon } from "lucide-react-native/icons/dumbbell";
import { __iconData as EarIcon } from "lucide-react-native/icons/ear";
import { __iconData as EighthNotesIcon } from "lucide-react-native/icons/eighth-notes";
import { __iconData as EyeIcon } from "lucide-react-native/icons/eye";
import { __iconData as FaceSlightlySmilingIcon } from "lucide-react-native/icons/face-slightly-smiling";
import { __iconData as FactoryIcon } from "lucide-react-native/icons/factory";
import { __iconData as FeatherIcon } from "lucide-react-native/icons/feather";
import { __iconData as FishIcon } from "lucide-react-native/icons/fish";
import { __iconData as FlameIcon } from "lucide-react-native/icons/flame";
import { __iconData as FlaskConicalIcon } from "lucide-react-native/icons/flask-conical";
import { __iconData as Flower2Icon } from "lucide-react-native/icons/flower-2";
import { __iconData as FolderOpenIcon } from "lucide-react-native/icons/folder-open";
import { __iconData as FootprintsIcon } from "lucide-react-native/icons/footprints";
import { __iconData as FuelIcon } from "lucide-react-native/icons/fuel";
import { __iconData as Gamepad2Icon } from "lucide-react-native/icons/gamepad-2";
import { __iconData as GavelIcon } from "lucide-react-native/icons/gavel";
import { __iconData as GemIcon } from "lucide-react-native/icons/gem";
import { __iconData as GraduationCapIcon } from "lucide-react-native/icons/graduation-cap";
import { __iconData as HammerIcon } from "lucide-react-native/icons/hammer";
import { __iconData as HandCoinsIcon } from "lucide-react-native/icons/hand-coins";
import { __iconData as HandHeartIcon } from "lucide-react-native/icons/hand-heart";
import { __iconData as HandHelpingIcon } from "lucide-react-native/icons/hand-helping";
import { __iconData as HandshakeIcon } from "lucide-react-native/icons/handshake";
import { __iconData as HardHatIcon } from "lucide-react-native/icons/hard-hat";
import { __iconData as HeartIcon } from "lucide-react-native/icons/heart";
import { __iconData as HeartHandshakeIcon } from "lucide-react-native/icons/heart-handshake";
import { __iconData as HeartPulseIcon } from "lucide-react-native/icons/heart-pulse";
import { __iconData as HotelIcon } from "lucide-react-native/icons/hotel";
import { __iconData as HourglassIcon } from "lucide-react-native/icons/hourglass";
import { __iconData as HouseIcon } from "lucide-react-native/icons/house";
import { __iconData as InfoIcon } from "lucide-react-native/icons/info";
import { __iconData as KeyboardIcon } from "lucide-react-native/icons/keyboard";
import { __iconData as LampDeskIcon } from "lucide-react-native/icons/lamp-desk";
import { __iconData as LandmarkIcon } from "lucide-react-native/icons/landmark";
import { __iconData as LanguagesIcon } from "lucide-react-native/icons/languages";
import { __iconData as LaptopIcon } from "lucide-react-native/icons/laptop";
import { __iconData as LayersIcon } from "lucide-react-native/icons/layers";
import { __iconData as LayoutGridIcon } from "lucide-react-native/icons/layout-grid";
import { __iconData as LeafIcon } from "lucide-react-native/icons/leaf";
import { __iconData as LibraryIcon } from "lucide-react-native/icons/library";
import { __iconData as LightbulbIcon } from "lucide-react-native/icons/lightbulb";
import { __iconData as LockIcon } from "lucide-react-native/icons/lock";
import { __iconData as MapIcon } from "lucide-react-native/icons/map";
import { __iconData as MapPinIcon } from "lucide-react-native/icons/map-pin";
import { __iconData as MegaphoneIcon } from "lucide-react-native/icons/megaphone";
import { __iconData as MessageCircleIcon } from "lucide-react-native/icons/message-circle";
import { __iconData as MessagesSquareIcon } from "lucide-react-native/icons/messages-square";
import { __iconData as MicIcon } from "lucide-react-native/icons/mic";
import { __iconData as MicroscopeIcon } from "lucide-react-native/icons/microscope";
import { __iconData as MilkIcon } from "lucide-react-native/icons/milk";
import { __iconData as MotorbikeIcon } from "lucide-react-native/icons/motorbike";
import { __iconData as MountainIcon } from "lucide-react-native/icons/mountain";
import { __iconData as NewspaperIcon } from "lucide-react-native/icons/newspaper";
import { __iconData as PackageIcon } from "lucide-react-native/icons/package";
import { __iconData as PaintRollerIcon } from "lucide-react-native/icons/paint-roller";
import { __iconData as PaletteIcon } from "lucide-react-native/icons/palette";
import { __iconData as PartyPopperIcon } from "lucide-react-native/icons/party-popper";
import { __iconData as PawPrintIcon } from "lucide-react-native/icons/paw-print";
import { __iconData as PenToolIcon } from "lucide-react-native/icons/pen-tool";
import { __iconData as PencilIcon } from "lucide-react-native/icons/pencil";
import { __iconData as PersonCyclingIcon } from "lucide-react-native/icons/person-cycling";
import { __iconData as PersonWheelchairMobilityIcon } from "lucide-react-native/icons/person-wheelchair-mobility";
import { __iconData as PickaxeIcon } from "lucide-react-native/icons/pickaxe";
import { __iconData as PillIcon } from "lucide-react-native/icons/pill";
import { __iconData as PlaneIcon } from "lucide-react-native/icons/plane";
import { __iconData as PlugZapIcon } from "lucide-react-native/icons/plug-zap";
import { __iconData as PlusIcon } from "lucide-react-native/icons/plus";
import { __iconData as PresentationIcon } from "lucide-react-native/icons/presentation";
import { __iconData as PrinterIcon } from "lucide-react-native/icons/printer";
import { __iconData as PuzzleIcon } from "lucide-react-native/icons/puzzle";
import { __iconData as RabbitIcon } from "lucide-react-native/icons/rabbit";
import { __iconData as RadioTowerIcon } from "lucide-react-native/icons/radio-tower";
import { __iconData as ReceiptIcon } from "lucide-react-native/icons/receipt";
import { __iconData as RecycleIcon } from "lucide-react-native/icons/recycle";
import { __iconData as RocketIcon } from "lucide-react-native/icons/rocket";
import { __iconData as RotateCcwIcon } from "lucide-react-native/icons/rotate-ccw";
import { __iconData as RotateCcwClockIcon } from "lucide-react-native/icons/rotate-ccw-clock";
import { __iconData as RouteIcon } from "lucide-react-native/icons/route";
import { __iconData as RulerIcon } from "lucide-react-native/icons/ruler";
import { __iconData as ScaleIcon } from "lucide-react-native/icons/scale";
import { __iconData as ScissorsIcon } from "lucide-react-native/icons/scissors";
import { __iconData as SearchIcon } from "lucide-react-native/icons/search";
import { __iconData as SettingsIcon } from "lucide-react-native/icons/settings";
import { __iconData as ShapesIcon } from "lucide-react-native/icons/shapes";
import { __iconData as Share2Icon } from "lucide-react-native/icons/share-2";
import { __iconData as ShieldIcon } from "lucide-react-native/icons/shield";
import { __iconData as ShieldCheckIcon } from "lucide-react-native/icons/shield-check";
import { __iconData as ShipIcon } from "lucide-react-native/icons/ship";
import { __iconData as ShirtIcon } from "lucide-react-native/icons/shirt";
import { __iconData as ShovelIcon } from "lucide-react-native/icons/shovel";
import { __iconData as ShuffleIcon } from "lucide-react-native/icons/shuffle";
import { __iconData as SignpostIcon } from "lucide-react-native/icons/signpost";
import { __iconData as SlidersHorizontalIcon } from "lucide-react-native/icons/sliders-horizontal";
import { __iconData as SlidersVerticalIcon } from "lucide-react-native/icons/sliders-vertical";
import { __iconData as SmartphoneIcon } from "lucide-react-native/icons/smartphone";
import { __iconData as SolarPanelIcon } from "lucide-react-native/icons/solar-panel";
import { __iconData as SparklesIcon } from "lucide-react-native/icons/sparkles";
import { __iconData as SpoolIcon } from "lucide-react-native/icons/spool";
import { __iconData as SproutIcon } from "lucide-react-native/icons/sprout";
import { __iconData as SquareIcon } from "lucide-react-native/icons/square";
import { __iconData as SquareCheckIcon } from "lucide-react-native/icons/square-check";
import { __iconData as StarIcon } from "lucide-react-native/icons/star";
import { __iconData as StethoscopeIcon } from "lucide-react-native/icons/stethoscope";
import { __iconData as StoreIcon } from "lucide-react-native/icons/store";
import { __iconData as SunIcon } from "lucide-react-native/icons/sun";
import { __iconData as SyringeIcon } from "lucide-react-native/icons/syringe";
import { __iconData as TableIcon } from "lucide-react-native/icons/table";
import { __iconData as TagIcon } from "lucide-react-native/icons/tag";
import { __iconData as TargetIcon } from "lucide-react-native/icons/target";
import { __iconData as TelescopeIcon } from "lucide-react-native/icons/telescope";
import { __iconData as ThumbsDownIcon } from "lucide-react-native/icons/thumbs-down";
import { __iconData as ThumbsUpIcon } from "lucide-react-native/icons/thumbs-up";
import { __iconData as TractorIcon } from "lucide-react-native/icons/tractor";
import { __iconData as TrashIcon } from "lucide-react-native/icons/trash";
import { __iconData as TreesIcon } from "lucide-react-native/icons/trees";
import { __iconData as TrendingUpIcon } from "lucide-react-native/icons/trending-up";
import { __iconData as TriangleExclamationPointIcon } from "lucide-react-native/icons/triangle-exclamation-point";
import { __iconData as TrophyIcon } from "lucide-react-native/icons/trophy";
import { __iconData as TruckIcon } from "lucide-react-native/icons/truck";
import { __iconData as UserRoundIcon } from "lucide-react-native/icons/user-round";
import { __iconData as UsersIcon } from "lucide-react-native/icons/users";
import { __iconData as UtensilsIcon } from "lucide-react-native/icons/utensils";
import { __iconData as VolleyballIcon } from "lucide-react-native/icons/volleyball";
import { __iconData as VoteIcon } from "lucide-react-native/icons/vote";
import { __iconData as WalletIcon } from "lucide-react-native/icons/wallet";
import { __iconData as WifiOffIcon } from "lucide-react-native/icons/wifi-off";
import { __iconData as WindIcon } from "lucide-react-native/icons/wind";
import { __iconData as WrenchIcon } from "lucide-react-native/icons/wrench";
import { __iconData as XIcon } from "lucide-react-native/icons/x";
import { __iconData as ZapIcon } from "lucide-react-native/icons/zap";

/** Each entry is a function, so that an icon's module runs only when the icon is drawn. */
export const icons = {
  ambulance: () => AmbulanceIcon,
  amphora: () => AmphoraIcon,
  apple: () => AppleIcon,
  armchair: () => ArmchairIcon,
  "arrow-right": () => ArrowRightIcon,
  atom: () => AtomIcon,
  award: () => AwardIcon,
  baby: () => BabyIcon,
  bandage: () => BandageIcon,
  beef: () => BeefIcon,
  bird: () => BirdIcon,
  blocks: () => BlocksIcon,
  bone: () => BoneIcon,
  "book-open": () => BookOpenIcon,
  bookmark: () => BookmarkIcon,
  bot: () => BotIcon,
  brain: () => BrainIcon,
  "brick-wall": () => BrickWallIcon,
  briefcase: () => BriefcaseIcon,
  bug: () => BugIcon,
  bus: () => BusIcon,
  cake: () => CakeIcon,
  calculator: () => CalculatorIcon,
  calendar: () => CalendarIcon,
  "calendar-days": () => CalendarDaysIcon,
  camera: () => CameraIcon,
  car: () => CarIcon,
  "chart-line": () => ChartLineIcon,
  check: () => CheckIcon,
  "chef-hat": () => ChefHatIcon,
  "chevron-down": () => ChevronDownIcon,
  "chevron-left": () => ChevronLeftIcon,
  circle: () => CircleIcon,
  "circle-check": () => CircleCheckIcon,
  "circle-dashed": () => CircleDashedIcon,
  "circle-exclamation-point": () => CircleExclamationPointIcon,
  "circle-plus": () => CirclePlusIcon,
  clapperboard: () => ClapperboardIcon,
  "clipboard-check": () => ClipboardCheckIcon,
  "clipboard-list": () => ClipboardListIcon,
  clock: () => ClockIcon,
  "cloud-rain": () => CloudRainIcon,
  "cloud-sun": () => CloudSunIcon,
  code: () => CodeIcon,
  coffee: () => CoffeeIcon,
  cog: () => CogIcon,
  coins: () => CoinsIcon,
  "columns-3": () => Columns3Icon,
  compass: () => CompassIcon,
  "concierge-bell": () => ConciergeBellIcon,
  "cooking-pot": () => CookingPotIcon,
  cpu: () => CpuIcon,
  croissant: () => CroissantIcon,
  dna: () => DnaIcon,
  "door-open": () => DoorOpenIcon,
  "drafting-compass": () => DraftingCompassIcon,
  drama: () => DramaIcon,
  droplets: () => DropletsIcon,
  dumbbell: () => DumbbellIcon,
  ear: () => EarIcon,
  "eighth-notes": () => EighthNotesIcon,
  eye: () => EyeIcon,
  "face-slightly-smiling": () => FaceSlightlySmilingIcon,
  factory: () => FactoryIcon,
  feather: () => FeatherIcon,
  fish: () => FishIcon,
  flame: () => FlameIcon,
  "flask-conical": () => FlaskConicalIcon,
  "flower-2": () => Flower2Icon,
  "folder-open": () => FolderOpenIcon,
  footprints: () => FootprintsIcon,
  fuel: () => FuelIcon,
  "gamepad-2": () => Gamepad2Icon,
  gavel: () => GavelIcon,
  gem: () => GemIcon,
  "graduation-cap": () => GraduationCapIcon,
  hammer: () => HammerIcon,
  "hand-coins": () => HandCoinsIcon,
  "hand-heart": () => HandHeartIcon,
  "hand-helping": () => HandHelpingIcon,
  handshake: () => HandshakeIcon,
  "hard-hat": () => HardHatIcon,
  heart: () => HeartIcon,
  "heart-handshake": () => HeartHandshakeIcon,
  "heart-pulse": () => HeartPulseIcon,
  hotel: () => HotelIcon,
  hourglass: () => HourglassIcon,
  house: () => HouseIcon,
  info: () => InfoIcon,
  keyboard: () => KeyboardIcon,
  "lamp-desk": () => LampDeskIcon,
  landmark: () => LandmarkIcon,
  languages: () => LanguagesIcon,
  laptop: () => LaptopIcon,
  layers: () => LayersIcon,
  "layout-grid": () => LayoutGridIcon,
  leaf: () => LeafIcon,
  library: () => LibraryIcon,
  lightbulb: () => LightbulbIcon,
  lock: () => LockIcon,
  map: () => MapIcon,
  "map-pin": () => MapPinIcon,
  megaphone: () => MegaphoneIcon,
  "message-circle": () => MessageCircleIcon,
  "messages-square": () => MessagesSquareIcon,
  mic: () => MicIcon,
  microscope: () => MicroscopeIcon,
  milk: () => MilkIcon,
  motorbike: () => MotorbikeIcon,
  mountain: () => MountainIcon,
  newspaper: () => NewspaperIcon,
  package: () => PackageIcon,
  "paint-roller": () => PaintRollerIcon,
  palette: () => PaletteIcon,
  "party-popper": () => PartyPopperIcon,
  "paw-print": () => PawPrintIcon,
  "pen-tool": () => PenToolIcon,
  pencil: () => PencilIcon,
  "person-cycling": () => PersonCyclingIcon,
  "person-wheelchair-mobility": () => PersonWheelchairMobilityIcon,
  pickaxe: () => PickaxeIcon,
  pill: () => PillIcon,
  plane: () => PlaneIcon,
  "plug-zap": () => PlugZapIcon,
  plus: () => PlusIcon,
  presentation: () => PresentationIcon,
  printer: () => PrinterIcon,
  puzzle: () => PuzzleIcon,
  rabbit: () => RabbitIcon,
  "radio-tower": () => RadioTowerIcon,
  receipt: () => ReceiptIcon,
  recycle: () => RecycleIcon,
  rocket: () => RocketIcon,
  "rotate-ccw": () => RotateCcwIcon,
  "rotate-ccw-clock": () => RotateCcwClockIcon,
  route: () => RouteIcon,
  ruler: () => RulerIcon,
  scale: () => ScaleIcon,
  scissors: () => ScissorsIcon,
  search: () => SearchIcon,
  settings: () => SettingsIcon,
  shapes: () => ShapesIcon,
  "share-2": () => Share2Icon,
  shield: () => ShieldIcon,
  "shield-check": () => ShieldCheckIcon,
  ship: () => ShipIcon,
  shirt: () => ShirtIcon,
  shovel: () => ShovelIcon,
  shuffle: () => ShuffleIcon,
  signpost: () => SignpostIcon,
  "sliders-horizontal": () => SlidersHorizontalIcon,
  "sliders-vertical": () => SlidersVerticalIcon,
  smartphone: () => SmartphoneIcon,
  "solar-panel": () => SolarPanelIcon,
  sparkles: () => SparklesIcon,
  spool: () => SpoolIcon,
  sprout: () => SproutIcon,
  square: () => SquareIcon,
  "square-check": () => SquareCheckIcon,
  star: () => StarIcon,
  stethoscope: () => StethoscopeIcon,
  store: () => StoreIcon,
  sun: () => SunIcon,
  syringe: () => SyringeIcon,
  table: () => TableIcon,
  tag: () => TagIcon,
  target: () => TargetIcon,
  telescope: () => TelescopeIcon,
  "thumbs-down": () => ThumbsDownIcon,
  "thumbs-up": () => ThumbsUpIcon,
  tractor: () => TractorIcon,
  trash: () => TrashIcon,
  trees: () => TreesIcon,
  "trending-up": () => TrendingUpIcon,
  "triangle-exclamation-point": () => TriangleExclamationPointIcon,
  trophy: () => TrophyIcon,
  truck: () => TruckIcon,
  "user-round": () => UserRoundIcon,
  users: () => UsersIcon,
  utensils: () => UtensilsIcon,
  volleyball: () => VolleyballIcon,
  vote: () => VoteIcon,
  wallet: () => WalletIcon,
  "wifi-off": () => WifiOffIcon,
  wind: () => WindIcon,
  wrench: () => WrenchIcon,
  x: () => XIcon,
  zap: () => ZapIcon,
};

export type IconName = keyof typeof icons;
