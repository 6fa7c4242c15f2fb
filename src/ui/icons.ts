// Imported per icon: the package root would bundle every Lucide icon.
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import BackspaceIcon from 'lucide-react-native/icons/delete';
import BanIcon from 'lucide-react-native/icons/ban';
import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import BuildingIcon from 'lucide-react-native/icons/building-2';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CameraIcon from 'lucide-react-native/icons/camera';
import ChartIcon from 'lucide-react-native/icons/chart-column';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleDashedIcon from 'lucide-react-native/icons/circle-dashed';
import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import ClockIcon from 'lucide-react-native/icons/clock';
import DownloadIcon from 'lucide-react-native/icons/download';
import EyeIcon from 'lucide-react-native/icons/eye';
import FileArchiveIcon from 'lucide-react-native/icons/file-archive';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FlagIcon from 'lucide-react-native/icons/flag';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import HistoryIcon from 'lucide-react-native/icons/history';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import ImagesIcon from 'lucide-react-native/icons/images';
import InboxIcon from 'lucide-react-native/icons/inbox';
import InfoIcon from 'lucide-react-native/icons/info';
import KeyIcon from 'lucide-react-native/icons/key-round';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import LockIcon from 'lucide-react-native/icons/lock';
import MailIcon from 'lucide-react-native/icons/mail';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MoreIcon from 'lucide-react-native/icons/ellipsis';
import PenIcon from 'lucide-react-native/icons/pen-line';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PhoneIcon from 'lucide-react-native/icons/phone';
import PlusIcon from 'lucide-react-native/icons/plus';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import ReplyIcon from 'lucide-react-native/icons/reply';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import SearchIcon from 'lucide-react-native/icons/search';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import SendIcon from 'lucide-react-native/icons/send';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SignatureIcon from 'lucide-react-native/icons/signature';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SquareIcon from 'lucide-react-native/icons/square';
import TagIcon from 'lucide-react-native/icons/tag';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import TypeIcon from 'lucide-react-native/icons/type';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import UnlockIcon from 'lucide-react-native/icons/lock-open';
import UserIcon from 'lucide-react-native/icons/user';
import XIcon from 'lucide-react-native/icons/x';

export const icons = {
  archive: ArchiveIcon,
  'archive-restore': ArchiveRestoreIcon,
  'arrow-down': ArrowDownIcon,
  'arrow-right': ArrowRightIcon,
  'arrow-up': ArrowUpIcon,
  'arrow-up-down': ArrowUpDownIcon,
  'arrow-up-right': ArrowUpRightIcon,
  backspace: BackspaceIcon,
  ban: BanIcon,
  bell: BellIcon,
  'bell-off': BellOffIcon,
  briefcase: BriefcaseIcon,
  building: BuildingIcon,
  calendar: CalendarIcon,
  'calendar-clock': CalendarClockIcon,
  camera: CameraIcon,
  chart: ChartIcon,
  check: CheckIcon,
  'chevron-down': ChevronDownIcon,
  'chevron-left': ChevronLeftIcon,
  'chevron-right': ChevronRightIcon,
  'chevron-up': ChevronUpIcon,
  circle: CircleIcon,
  'circle-alert': CircleAlertIcon,
  'circle-check': CircleCheckIcon,
  'circle-dashed': CircleDashedIcon,
  'circle-dot': CircleDotIcon,
  'clipboard-check': ClipboardCheckIcon,
  'clipboard-list': ClipboardListIcon,
  clock: ClockIcon,
  download: DownloadIcon,
  eye: EyeIcon,
  'file-archive': FileArchiveIcon,
  'file-spreadsheet': FileSpreadsheetIcon,
  'file-text': FileTextIcon,
  flag: FlagIcon,
  gauge: GaugeIcon,
  history: HistoryIcon,
  hourglass: HourglassIcon,
  image: ImageIcon,
  'image-off': ImageOffIcon,
  images: ImagesIcon,
  inbox: InboxIcon,
  info: InfoIcon,
  key: KeyIcon,
  'list-checks': ListChecksIcon,
  lock: LockIcon,
  mail: MailIcon,
  'map-pin': MapPinIcon,
  more: MoreIcon,
  pen: PenIcon,
  pencil: PencilIcon,
  phone: PhoneIcon,
  plus: PlusIcon,
  repeat: RepeatIcon,
  reply: ReplyIcon,
  'rotate-ccw': RotateCcwIcon,
  search: SearchIcon,
  'search-x': SearchXIcon,
  send: SendIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  'shield-check': ShieldCheckIcon,
  signature: SignatureIcon,
  smartphone: SmartphoneIcon,
  square: SquareIcon,
  tag: TagIcon,
  trash: TrashIcon,
  'triangle-alert': TriangleAlertIcon,
  type: TypeIcon,
  undo: UndoIcon,
  unlock: UnlockIcon,
  user: UserIcon,
  x: XIcon,
};

export type IconName = keyof typeof icons;
