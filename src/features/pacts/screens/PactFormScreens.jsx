import { useTranslation } from 'react-i18next';
import {
  ErrorIllustration,
  QueryStateView,
  ScreenLayout,
  SoloPrompt,
  StateMessage,
} from '../../../components';
import { useCurrentUser } from '../../../session';
import { usePactsQuery } from '../api';
import { PactForm } from '../components/PactForm';

function SoloScreen({ title }) {
  const { t } = useTranslation('pacts');
  return (
    <ScreenLayout title={title}>
      <SoloPrompt message={t('solo')} />
    </ScreenLayout>
  );
}

export function NewPactScreen() {
  const { t } = useTranslation('pacts');
  const { partner } = useCurrentUser();
  return partner ? <PactForm screenTitle={t('new')} /> : <SoloScreen title={t('new')} />;
}

export function EditPactScreen({ route }) {
  const { t } = useTranslation('pacts');
  const { partner } = useCurrentUser();
  const query = usePactsQuery();
  const pact = query.data?.results.find(({ id }) => id === route.params.pactId);
  const title = t('form.editTitle');

  if (!partner) return <SoloScreen title={title} />;
  if (pact) return <PactForm screenTitle={title} pact={pact} />;
  return (
    <ScreenLayout title={title}>
      <QueryStateView query={query}>
        <StateMessage illustration={<ErrorIllustration />} title={t('common:errors.not_found')} />
      </QueryStateView>
    </ScreenLayout>
  );
}
