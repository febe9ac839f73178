import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { SoloPrompt, StateMessage } from '../../../components';
import { useJarHeight } from '../useJarHeight';
import { Jar } from './Jar';

const SOLO_ILLUSTRATION_NOTE_COUNT = 11;

/** The Button props that open the form for a new moment. */
export function useAddMomentAction() {
  const { t } = useTranslation('moments');
  const navigation = useNavigation();
  return { label: t('add'), icon: Plus, onPress: () => navigation.navigate('MomentForm') };
}

export function EmptyJar() {
  const { t } = useTranslation('moments');
  return (
    <StateMessage
      illustration={<Jar momentCount={0} height={useJarHeight()} />}
      title={t('empty.title')}
      message={t('empty.message')}
      action={useAddMomentAction()}
    />
  );
}

export function SoloJar() {
  const { t } = useTranslation('moments');
  return (
    <SoloPrompt
      illustration={<Jar momentCount={SOLO_ILLUSTRATION_NOTE_COUNT} height={useJarHeight()} />}
      title={t('solo.title')}
      message={t('solo.message')}
    />
  );
}
