import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useCalendar } from '../../../calendar';
import { OfflineNotice, StateMessage } from '../../../components';
import { formatShortName } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { HelpSection } from '../../helpRequests';
import { useOverloadedUserId } from '../api';
import { computeSplit } from '../split';
import { CategoryBars } from './CategoryBars';
import { DetailCard } from './DetailCard';
import { OverlookedEntryCard } from './OverlookedEntryCard';
import { SailboatIllustration } from './Sailboat';
import { SplitCard } from './SplitCard';

// In a shorter window the tag bars follow the help card, so that its button needs no scrolling.
const MIN_REGULAR_HEIGHT = 740;

function EmptyWeek({ isPastWeek }) {
  const { t } = useTranslation('balance');
  const navigation = useNavigation();
  const context = isPastWeek ? 'past' : undefined;
  const action = isPastWeek
    ? { variant: 'tonal', onPress: () => navigation.setParams({ weekKey: undefined }) }
    : { icon: Plus, onPress: () => navigation.navigate('LogEntry') };
  return (
    <StateMessage
      illustration={<SailboatIllustration />}
      title={t('headline.empty', { context })}
      message={t('empty.message', { context })}
      action={{ ...action, label: t('empty.action', { context }) }}
    />
  );
}

/** A couple's week, from its loaded `entries`. */
export function WeekBalance({ entries, weekKey }) {
  const { t } = useTranslation('balance');
  const user = useCurrentUser();
  const { currentWeekKey } = useCalendar();
  const overloadedUserId = useOverloadedUserId(currentWeekKey);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const isPastWeek = weekKey !== currentWeekKey;
  const tagBars = <CategoryBars field="tag" entries={entries} weekKey={weekKey} />;

  return (
    <>
      <OfflineNotice message={t('offline', { name: formatShortName(user.partner.displayName) })} />
      {entries.length === 0 ? (
        <EmptyWeek isPastWeek={isPastWeek} />
      ) : (
        <>
          <SplitCard
            split={computeSplit(entries, user.id)}
            weekKey={weekKey}
            isPastWeek={isPastWeek}
            isCompact={isCompact}
          >
            {!isCompact && tagBars}
          </SplitCard>
          {!isPastWeek && <HelpSection overloadedUserId={overloadedUserId} />}
          <OverlookedEntryCard entries={entries} />
          <DetailCard entries={entries} weekKey={weekKey}>
            {isCompact && tagBars}
          </DetailCard>
        </>
      )}
    </>
  );
}
