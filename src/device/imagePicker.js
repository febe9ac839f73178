import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { ensurePermission } from './ensurePermission';

const PHOTO_OPTIONS = { mediaTypes: ['images'], quality: 0.8, shouldDownloadFromNetwork: true };

function readPickedPhoto({ canceled, assets }) {
  if (canceled) return null;
  const [{ uri, mimeType, fileSize, width, height }] = assets;
  return { uri, type: mimeType ?? 'image/jpeg', byteCount: fileSize, width, height };
}

/** Both pickers resolve to `{ uri, type, byteCount, width, height }`, or to null when canceled. */
export const imagePicker = {
  /** The system's photo picker needs no permission. */
  choosePhoto: async () => readPickedPhoto(await launchImageLibraryAsync(PHOTO_OPTIONS)),
  takePhoto: async () => readPickedPhoto(await launchCameraAsync(PHOTO_OPTIONS)),
  requestCameraPermission: () =>
    ensurePermission({
      getPermission: getCameraPermissionsAsync,
      requestPermission: requestCameraPermissionsAsync,
    }),
};
