import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ServerImage } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { useIsOnline } from '../../../offline';
import { useAppTheme } from '../../../theme';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1.8;

export function hasPhoto(moment) {
  return Boolean(moment.attachment ?? moment.photoPath);
}

/** The photo's aspect ratio, limited so that a panorama or a screenshot fits a card. */
export function getCardAspectRatio(moment) {
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, moment.photoAspectRatio ?? 1));
}

function StoredFileImage({ file, label, ...imageProps }) {
  const { files } = useDeviceAdapters();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    files.getFileUri(file).then(setUri, () => setUri(null));
  }, [files, file]);
  return <Image source={uri} accessibilityLabel={label} {...imageProps} />;
}

/** A moment's photo: the file on the device until it is uploaded, and then the server's. */
export function MomentPhoto({ moment, isFullSize = false, style, ...imageProps }) {
  const { t } = useTranslation('moments');
  const { colors } = useAppTheme();
  const file = moment.attachment?.file;
  const path = isFullSize ? moment.photoPath : moment.thumbnailPath;
  // Loading is attempted again when the photo or the connectivity changes.
  const attemptKey = `${file?.name ?? path} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  if (failedAttemptKey !== attemptKey) {
    const onError = () => setFailedAttemptKey(attemptKey);
    const props = { label: t('photo.label'), style, onError, ...imageProps };
    return file ? (
      <StoredFileImage file={file} {...props} />
    ) : (
      <ServerImage path={path} {...props} />
    );
  }
  if (isFullSize) return <MomentPhoto moment={moment} style={style} {...imageProps} />;
  return (
    <View
      role="img"
      aria-label={t('photo.unavailable')}
      style={[styles.placeholder, { backgroundColor: colors.surfaceVariant }, style]}
    >
      <ImageOff size={24} color={colors.strongBorder} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
