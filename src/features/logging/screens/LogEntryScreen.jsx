import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useAccountValue } from '../../../offline';
import { MicrophoneNotice } from '../../voice';
import { LogForm } from '../components/LogForm';
import { EMPTY_LOG, TYPED_LOG_KEY } from '../drafts';

/** The full form for the sentence in Home's text field. */
export function LogEntryScreen({ navigation, route }) {
  const { t } = useTranslation('logging');
  const [log, setLog] = useAccountValue(TYPED_LOG_KEY, EMPTY_LOG);
  const microphoneProblem = route.params?.microphoneProblem;
  return (
    <LogForm
      initialLog={log}
      isSentenceEditable
      notice={microphoneProblem ? <MicrophoneNotice reason={microphoneProblem} /> : null}
      action={
        <IconButton
          icon={Mic}
          label={t('record.start')}
          onPress={() => navigation.navigate('Record')}
        />
      }
      onChange={setLog}
      onSaved={() => setLog(undefined)}
    />
  );
}
