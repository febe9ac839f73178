import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useDeviceAdapters } from '../../../device';

/** Explains the `reason` that VoiceRecorder passed to `onUnavailable`. */
export function MicrophoneNotice({ reason }) {
  const { t } = useTranslation('voice');
  const { system } = useDeviceAdapters();
  const settingsAction = { label: t('common:actions.openSettings'), onPress: system.openSettings };
  return (
    <Notice
      icon={MicOff}
      message={t(`unavailable.${reason}`)}
      action={reason === 'denied' ? settingsAction : null}
    />
  );
}
