import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  EnterTransition,
  OfflineNotice,
  QueryStateView,
  ScrollContent,
  SoloPrompt,
  StateMessage,
} from '../../../components';
import { useCurrentUser } from '../../../session';
import { NotificationPermissionNotice } from '../../notifications';
import { usePactsQuery } from '../api';
import { OpenSkips } from '../components/OpenSkips';
import { PactIllustration } from '../components/PactIllustration';
import { PactSection } from '../components/PactSection';
import { PactUpdates } from '../components/PactUpdates';
import { ProposalCard } from '../components/ProposalCard';
import { WeekCard } from '../components/WeekCard';

const SECTION_STATUSES = ['active', 'paused', 'declined'];

function NoPacts() {
  const { t } = useTranslation('pacts');
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('NewPact');
  return (
    <StateMessage
      illustration={<PactIllustration />}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), icon: Plus, onPress }}
    />
  );
}

function PactOverview({ pacts }) {
  const { t } = useTranslation('pacts');
  const user = useCurrentUser();
  const needsAnswer = (pact) => pact.status === 'proposed' && pact.proposedBy !== user.id;
  const listedPacts = pacts.filter((pact) => !needsAnswer(pact));
  const hasAlerts = pacts.some((pact) => pact.status === 'active' && pact.ownerUserId === user.id);

  return (
    <>
      <OfflineNotice message={t('offline')} />
      {pacts.filter(needsAnswer).map((pact) => (
        <EnterTransition key={pact.id}>
          <ProposalCard pact={pact} />
        </EnterTransition>
      ))}
      <OpenSkips />
      <PactSection status="proposed" pacts={listedPacts} />
      <WeekCard />
      <NotificationPermissionNotice offersOptIn={hasAlerts} />
      {SECTION_STATUSES.map((status) => (
        <PactSection key={status} status={status} pacts={listedPacts} />
      ))}
    </>
  );
}

export function PactsTab() {
  const { t } = useTranslation('pacts');
  const { partner } = useCurrentUser();
  const query = usePactsQuery();

  return (
    <ScrollContent>
      {partner ? (
        <QueryStateView query={query}>
          {({ results }) => (
            <>
              <PactUpdates />
              {results.length > 0 ? <PactOverview pacts={results} /> : <NoPacts />}
            </>
          )}
        </QueryStateView>
      ) : (
        <SoloPrompt message={t('solo')} />
      )}
    </ScrollContent>
  );
}
