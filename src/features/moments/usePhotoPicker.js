import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../device';
import { useCurrentUser } from '../../session';

// The server's limits, checked here too so that a photo above them is never uploaded.
const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
const MAX_PHOTO_PIXELS = 60_000_000;

/** Stores a picked photo on the device, then calls `onPick({ file, aspectRatio })`. */
export function usePhotoPicker(onPick) {
  const { t } = useTranslation('moments');
  const { files, imagePicker } = useDeviceAdapters();
  const userId = useCurrentUser().id;
  const [errorMessage, setErrorMessage] = useState(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function storePhoto({ uri, type, byteCount, width, height }) {
    if (byteCount > MAX_PHOTO_BYTES || width * height > MAX_PHOTO_PIXELS) {
      setErrorMessage(t('errors.photo_too_large'));
      return;
    }
    const file = await files.storeFile({ userId, uri, type });
    onPick({ file, aspectRatio: height > 0 ? width / height : null });
  }

  async function pickPhoto(openPicker) {
    setErrorMessage(null);
    setIsCameraDenied(false);
    try {
      const photo = await openPicker();
      if (photo) await storePhoto(photo);
    } catch {
      setErrorMessage(t('photo.pickFailed'));
    }
  }

  async function takePhoto() {
    if (await imagePicker.requestCameraPermission()) await pickPhoto(imagePicker.takePhoto);
    else setIsCameraDenied(true);
  }

  const choosePhoto = () => pickPhoto(imagePicker.choosePhoto);
  return { choosePhoto, takePhoto, errorMessage, isCameraDenied };
}
