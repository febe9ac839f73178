import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Castle from 'lucide-react-native/icons/castle';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Dices from 'lucide-react-native/icons/dices';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Landmark from 'lucide-react-native/icons/landmark';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Scissors from 'lucide-react-native/icons/scissors';
import Sprout from 'lucide-react-native/icons/sprout';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';

/** Keyed by the value that is stored. */
export const PRESET_INTEREST_ICONS = new Map([
  ['cooking', ChefHat],
  ['eating out', Utensils],
  ['coffee', Coffee],
  ['movies', Clapperboard],
  ['music', Music],
  ['books', BookOpen],
  ['art', Palette],
  ['museums', Landmark],
  ['theater', Drama],
  ['dancing', PartyPopper],
  ['hiking', Mountain],
  ['nature', Trees],
  ['cycling', Bike],
  ['sports', Volleyball],
  ['fitness', Dumbbell],
  ['board games', Dices],
  ['video games', Gamepad2],
  ['crafts', Scissors],
  ['gardening', Sprout],
  ['photography', Camera],
  ['travel', Plane],
  ['animals', PawPrint],
  ['wellness', Flower2],
  ['history', Castle],
]);

export const PRESET_INTERESTS = [...PRESET_INTEREST_ICONS.keys()];
