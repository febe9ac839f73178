import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../calendar';
import {
  IconButton,
  QueryStateView,
  ScreenLayout,
  SoloPrompt,
  WeekStepper,
} from '../../../components';
import { formatMinuteCount } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { sumMinutes } from '../../entries';
import { useBalanceEntries } from '../api';
import { WeekBalance } from '../components/WeekBalance';

function SoloBalance({ entries }) {
  const { t } = useTranslation('balance');
  // Entries that were shared with a former partner never join a new couple.
  const minutes = sumMinutes(entries.filter((entry) => !entry.coupleId));
  const message = minutes > 0 && t('soloMinutes', { duration: formatMinuteCount(minutes) });
  return <SoloPrompt title={t('solo')} message={message} />;
}

/** Takes the optional route parameter `weekKey`. */
export function BalanceScreen({ navigation, route }) {
  const { t } = useTranslation('balance');
  const { partner } = useCurrentUser();
  const { currentWeekKey } = useCalendar();
  const weekKey = (partner && route.params?.weekKey) ?? currentWeekKey;
  const { query, entries } = useBalanceEntries(weekKey);
  const openHistory = () => navigation.navigate('History', { weekKey });

  return (
    <ScreenLayout
      title={t('title')}
      action={<IconButton icon={History} label={t('openHistory')} onPress={openHistory} />}
    >
      {partner ? (
        <>
          <WeekStepper
            weekKey={weekKey}
            onChange={(value) => navigation.setParams({ weekKey: value })}
          />
          <QueryStateView query={query}>
            <WeekBalance entries={entries} weekKey={weekKey} />
          </QueryStateView>
        </>
      ) : (
        <SoloBalance entries={entries} />
      )}
    </ScreenLayout>
  );
}
