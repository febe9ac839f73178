import { audioPlayer } from '../src/device/audioPlayer';
import { haptics } from '../src/device/haptics';
import { imagePicker } from '../src/device/imagePicker';
import { microphone } from '../src/device/microphone';
import { network } from '../src/device/network';
import { biometrics } from './standIns/biometrics';
import { dateTimePicker } from './standIns/dateTimePicker';
import { files } from './standIns/files';
import { motionSensor } from './standIns/motionSensor';
import { notifications } from './standIns/notifications';
import { platformSignIn } from './standIns/platformSignIn';
import { secureStorage } from './standIns/secureStorage';
import { sharing } from './standIns/sharing';
import { system } from './standIns/system';

/** The phone's adapters where they work in a browser, and stand-ins for the rest. */
export const previewAdapters = {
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
