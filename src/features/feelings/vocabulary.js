import Ear from 'lucide-react-native/icons/ear';
import Feather from 'lucide-react-native/icons/feather';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Wind from 'lucide-react-native/icons/wind';
import { FeelingsCreateBody, feelingsCreateBodyIntensityMax } from '../../api/generated/schemas';

export const EMOTIONS = FeelingsCreateBody.shape.emotion.options;

export const INTENSITIES = Array.from(
  { length: feelingsCreateBodyIntensityMax },
  (_item, index) => index + 1,
);

export const BADGES_BY_NEED = {
  listen: { icon: Ear, tone: 'rhythm' },
  hug: { icon: Heart, tone: 'presence' },
  hand: { icon: HandHelping, tone: 'care' },
  space: { icon: Wind, tone: 'care' },
  talk: { icon: MessageCircle, tone: 'rhythm' },
  sharing: { icon: Feather, tone: 'neutral' },
};

export const NEEDS = Object.keys(BADGES_BY_NEED);
