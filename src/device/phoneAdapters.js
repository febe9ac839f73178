import { audioPlayer } from './audioPlayer';
import { biometrics } from './biometrics';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { microphone } from './microphone';
import { motionSensor } from './motionSensor';
import { network } from './network';
import { notifications } from './notifications';
import { platformSignIn } from './platformSignIn';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { system } from './system';

export const phoneAdapters = {
  audioPlayer,
  biometrics,
  dateTimePicker,
  files,
  haptics,
  imagePicker,
  microphone,
  motionSensor,
  network,
  notifications,
  platformSignIn,
  secureStorage,
  sharing,
  system,
};
