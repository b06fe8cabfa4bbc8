// One import each: the library's index would bundle all 1,600 icons.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Building2 from 'lucide-react-native/icons/building-2';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Coins from 'lucide-react-native/icons/coins';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Copy from 'lucide-react-native/icons/copy';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import Minus from 'lucide-react-native/icons/minus';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Sofa from 'lucide-react-native/icons/sofa';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Tags from 'lucide-react-native/icons/tags';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Trees from 'lucide-react-native/icons/trees';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import Warehouse from 'lucide-react-native/icons/warehouse';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

export const ICONS = {
  add: Plus,
  back: ArrowLeft,
  basement: Layers,
  bathroom: Bath,
  bedroom: BedDouble,
  bookmark: Bookmark,
  branding: Palette,
  calendar: Calendar,
  catalog: Tags,
  check: Check,
  checked: SquareCheckBig,
  close: X,
  collapse: ChevronUp,
  company: Building2,
  copy: Copy,
  currency: Coins,
  custom: PencilRuler,
  dining: Utensils,
  down: ArrowDown,
  edit: Pencil,
  expand: ChevronDown,
  export: FileSpreadsheet,
  exterior: Trees,
  forward: ChevronRight,
  garage: Warehouse,
  hallway: DoorOpen,
  hide: EyeOff,
  image: Image,
  kitchen: CookingPot,
  laundry: WashingMachine,
  living: Sofa,
  mail: Mail,
  more: Ellipsis,
  newQuote: CirclePlus,
  note: StickyNote,
  office: LampDesk,
  panel: Zap,
  percent: Percent,
  quotes: FileText,
  reminders: ListChecks,
  remove: Trash2,
  reset: RotateCcw,
  rooms: House,
  search: Search,
  settings: Settings,
  share: Share2,
  show: Eye,
  subtract: Minus,
  unchecked: Square,
  up: ArrowUp,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;
