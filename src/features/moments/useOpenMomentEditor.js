import { useNavigation } from '@react-navigation/native';
import { useMomentWrites } from './useMomentWrites';

/** `couple_ended` is the only code that rejects a moment's text, which is sent first. */
export function isPhotoRejected({ attachment, syncStatus, syncErrorCode }) {
  return Boolean(attachment) && syncStatus === 'failed' && syncErrorCode !== 'couple_ended';
}

/** Returns `openMomentEditor(moment)`, which first removes a rejected photo from the queue. */
export function useOpenMomentEditor() {
  const navigation = useNavigation();
  const { cancelPhotoUpload } = useMomentWrites();
  return function openMomentEditor(moment) {
    if (isPhotoRejected(moment)) cancelPhotoUpload(moment);
    navigation.navigate('MomentForm', { moment });
  };
}
