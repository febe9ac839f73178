import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ErrorText, IconButton, IconTile, Notice } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { radii, spacing } from '../../../theme';
import { usePhotoPicker } from '../usePhotoPicker';
import { getCardAspectRatio, hasPhoto, MomentPhoto } from './MomentPhoto';

function SourceCard({ icon, tone, label, onPress }) {
  return (
    <Card onPress={onPress} style={styles.source}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="detailStrong" align="center">
        {label}
      </AppText>
    </Card>
  );
}

/** Shows the photo of `moment` with controls to change it, or else the library and the camera. */
export function PhotoField({ moment, onPick, onRemove }) {
  const { t } = useTranslation('moments');
  const { system } = useDeviceAdapters();
  const { choosePhoto, takePhoto, errorMessage, isCameraDenied } = usePhotoPicker(onPick);
  return (
    <>
      <ErrorText message={errorMessage} />
      {isCameraDenied && (
        <Notice
          icon={CameraOff}
          message={t('photo.cameraDenied')}
          action={{ label: t('common:actions.openSettings'), onPress: system.openSettings }}
        />
      )}
      {moment && hasPhoto(moment) ? (
        <View>
          <MomentPhoto
            moment={moment}
            isFullSize
            style={[styles.photo, { aspectRatio: getCardAspectRatio(moment) }]}
          />
          <View style={[styles.row, styles.photoActions]}>
            <IconButton icon={ImagePlus} label={t('photo.replace')} onPress={choosePhoto} />
            <IconButton icon={Trash} label={t('photo.remove')} onPress={onRemove} />
          </View>
        </View>
      ) : (
        <View style={styles.row}>
          <SourceCard
            icon={ImagePlus}
            tone="care"
            label={t('photo.choose')}
            onPress={choosePhoto}
          />
          <SourceCard icon={Camera} tone="presence" label={t('photo.take')} onPress={takePhoto} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  source: { flex: 1, alignItems: 'center', gap: spacing.sm },
  photo: { width: '100%', borderRadius: radii.card },
  photoActions: { position: 'absolute', top: spacing.md, right: spacing.md },
});
