import Baby from 'lucide-react-native/icons/baby';
import Backpack from 'lucide-react-native/icons/backpack';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BookOpen from 'lucide-react-native/icons/book-open';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Car from 'lucide-react-native/icons/car';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Gift from 'lucide-react-native/icons/gift';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import Laptop from 'lucide-react-native/icons/laptop';
import Luggage from 'lucide-react-native/icons/luggage';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Package from 'lucide-react-native/icons/package';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Shovel from 'lucide-react-native/icons/shovel';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wrench from 'lucide-react-native/icons/wrench';

export const TASK_ICONS = {
  dishes: Utensils,
  cooking: CookingPot,
  laundry: WashingMachine,
  cleaning: BrushCleaning,
  bathroom: ShowerHead,
  bed: BedDouble,
  trash: Trash,
  garden: Shovel,
  plants: Sprout,
  repair: Wrench,
  pet: PawPrint,
  car: Car,
  groceries: ShoppingBasket,
  shopping: ShoppingBag,
  parcel: Package,
  baby: Baby,
  bath: Bath,
  bedtime: MoonStar,
  school: Backpack,
  reading: BookOpen,
  play: ToyBrick,
  health: Stethoscope,
  call: Phone,
  message: MessageCircle,
  support: HeartHandshake,
  gift: Gift,
  celebration: PartyPopper,
  calendar: CalendarDays,
  money: Wallet,
  paperwork: ClipboardList,
  research: Search,
  travel: Luggage,
  tech: Laptop,
  snow: Snowflake,
  visit: Users,
  home: House,
  other: CircleCheck,
};

export const AREA_ICON_NAMES = {
  chores: 'home',
  parenting: 'baby',
  errands: 'shopping',
  emotional: 'support',
  admin: 'paperwork',
  other: 'other',
};
