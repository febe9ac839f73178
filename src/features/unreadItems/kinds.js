import BookHeart from 'lucide-react-native/icons/book-heart';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Handshake from 'lucide-react-native/icons/handshake';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';

/** A kind that is read in a tab of the route `name`. */
function defineTabKind(icon, name, tab) {
  return { icon, destinations: [name, tab], getRoute: () => ({ name, params: { tab } }) };
}

const FEELING_KIND = {
  icon: Smile,
  destinations: ['Connect', 'feelings'],
  getRoute: (feelingId) => ({ name: 'Feeling', params: { feelingId } }),
};
const REQUEST_KIND = defineTabKind(HandHelping, 'Plans', 'requests');
const PACT_KIND = defineTabKind(Handshake, 'Plans', 'pacts');

/** `destinations` are the route names and tab keys that show an unread mark for the kind. */
export const UNREAD_KINDS = {
  feeling: FEELING_KIND,
  feeling_reply: FEELING_KIND,
  help_request: REQUEST_KIND,
  help_request_update: REQUEST_KIND,
  pact_proposal: PACT_KIND,
  pact_update: PACT_KIND,
  pact_skip: PACT_KIND,
  thank_you: {
    icon: HandHeart,
    destinations: ['ThankYous'],
    getRoute: (thankYouId) => ({ name: 'ThankYou', params: { thankYouId } }),
  },
  story: {
    icon: BookHeart,
    destinations: ['Stories'],
    getRoute: (storyId) => ({ name: 'Story', params: { storyId } }),
  },
  surprise_card: defineTabKind(Mail, 'Connect', 'cards'),
  answer: defineTabKind(MessageCircleHeart, 'Connect', 'questions'),
  gratitude: defineTabKind(Sun, 'Connect', 'gratitude'),
  moment: defineTabKind(Sparkles, 'Connect', 'moments'),
};

/** The `{ name, params }` that an unread item or its push notification opens. */
export function getUnreadItemRoute({ kind, itemId }) {
  // A newer server can push a kind that this version of the app does not have.
  return UNREAD_KINDS[kind]?.getRoute(itemId) ?? { name: 'Home' };
}
