import BookHeart from 'lucide-react-native/icons/book-heart';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Smile from 'lucide-react-native/icons/smile';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Handshake from 'lucide-react-native/icons/handshake';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';

export const drawerSections = [
  {
    key: 'week',
    destinations: [
      { name: 'Home', icon: House },
      { name: 'Balance', icon: Scale },
      { name: 'History', icon: History },
      { name: 'Stories', icon: BookHeart },
    ],
  },
  {
    key: 'plans',
    destinations: [
      { name: 'Plans', tab: 'pacts', icon: Handshake },
      { name: 'Plans', tab: 'todos', icon: ListTodo },
      { name: 'Plans', tab: 'requests', icon: HandHelping },
      { name: 'DateIdeas', icon: CalendarHeart },
    ],
  },
  {
    key: 'connect',
    destinations: [
      { name: 'Connect', tab: 'feelings', icon: Smile },
      { name: 'Connect', tab: 'gratitude', icon: Sun },
      { name: 'Connect', tab: 'moments', icon: Sparkles },
      { name: 'Connect', tab: 'questions', icon: MessageCircleHeart },
      { name: 'Connect', tab: 'cards', icon: Mail },
      { name: 'ThankYous', icon: HandHeart },
    ],
  },
];

export const settingsDestination = { name: 'Settings', icon: Settings };
