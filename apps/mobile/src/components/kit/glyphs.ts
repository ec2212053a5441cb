// One by one, since Metro would bundle every icon of the index.
import Award from 'lucide-react-native/icons/award';
import Banknote from 'lucide-react-native/icons/banknote';
import Barcode from 'lucide-react-native/icons/barcode';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Delete from 'lucide-react-native/icons/delete';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileLock from 'lucide-react-native/icons/file-lock';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Gift from 'lucide-react-native/icons/gift';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Merge from 'lucide-react-native/icons/merge';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Replace from 'lucide-react-native/icons/replace';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import Timer from 'lucide-react-native/icons/timer';
import TramFront from 'lucide-react-native/icons/tram-front';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

export const GLYPHS = {
  add: Plus,
  back: ChevronLeft,
  barcode: Barcode,
  bell: Bell,
  bellOff: BellOff,
  calendar: Calendar,
  camera: Camera,
  cameraOff: CameraOff,
  check: Check,
  close: X,
  decoy: VenetianMask,
  clear: Eraser,
  deleteDigit: Delete,
  done: CircleCheck,
  down: ChevronDown,
  edit: Pencil,
  export: Upload,
  face: ScanFace,
  file: FileLock,
  fingerprint: FingerprintPattern,
  forward: ChevronRight,
  gallery: Image,
  hide: EyeOff,
  home: WalletCards,
  import: Download,
  info: Info,
  key: KeyRound,
  keyboard: Keyboard,
  lock: Lock,
  merge: Merge,
  offline: CloudOff,
  qr: QrCode,
  receive: ScanQrCode,
  replace: Replace,
  reveal: Eye,
  scan: ScanBarcode,
  search: Search,
  settings: Settings,
  shrink: Minimize2,
  enlarge: Maximize2,
  star: Star,
  timer: Timer,
  trash: Trash,
  turn: RotateCw,
  warning: TriangleAlert,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
  // Categories
  loyalty: Heart,
  reward: Award,
  store: ShoppingBag,
  discount: Percent,
  membership: Users,
  gift: Gift,
  bank: Landmark,
  credit: CreditCard,
  debit: Banknote,
  virtual: Smartphone,
  transport: TramFront,
  pass: Ticket,
  id: IdCard,
  passport: Globe,
  licence: CarFront,
  insurance: Umbrella,
  family: House,
  travel: Plane,
} as const;

export type Glyph = keyof typeof GLYPHS;
