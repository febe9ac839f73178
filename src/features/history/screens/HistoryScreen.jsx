import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../calendar';
import { ScreenLayout } from '../../../components';
import { WeekHistory } from '../components/WeekHistory';

/** Takes the optional route parameters `weekKey`, `userId`, `area` and `tag`. */
export function HistoryScreen({ navigation, route }) {
  const { t } = useTranslation('history');
  const { currentWeekKey } = useCalendar();
  const { weekKey = currentWeekKey, ...filters } = route.params ?? {};
  return (
    <ScreenLayout title={t('title')} isScrollable={false}>
      <WeekHistory {...filters} weekKey={weekKey} onChange={navigation.setParams} />
    </ScreenLayout>
  );
}
