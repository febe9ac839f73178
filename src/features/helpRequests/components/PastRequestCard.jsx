import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { getWeekKey, useCalendar, useDayOfInstant } from '../../../calendar';
import { Card, IconButton, ListRow } from '../../../components';
import { usePartnerName } from '../../../session';
import { EntryIcon, useWeekEntries } from '../../entries';
import { ThankEntryButton } from '../../thankYous';
import { formatRequestStatus, formatRequestTitle } from '../wording';
import { CompleteRequestButton } from './RequestActions';

function ThankDoerButton({ entryId, weekKey }) {
  const entry = useWeekEntries(weekKey).entries.find(({ id }) => id === entryId);
  return entry ? <ThankEntryButton key={entry.id} entry={entry} /> : null;
}

/** Finish a late request, thank for one done this week, or ask again for one that was not done. */
function FollowUpButton({ request }) {
  const { t } = useTranslation('helpRequests');
  const navigation = useNavigation();
  const { currentWeekKey, getDateOfInstant } = useCalendar();

  if (request.role === 'doer') {
    return request.state === 'late' && <CompleteRequestButton request={request} />;
  }
  if (request.state === 'done') {
    const isCurrentWeek = getWeekKey(getDateOfInstant(request.completedAt)) === currentWeekKey;
    return isCurrentWeek && <ThankDoerButton entryId={request.entryId} weekKey={currentWeekKey} />;
  }
  const task = formatRequestTitle(request);
  return (
    <IconButton
      variant="plain"
      color="primary"
      icon={Repeat}
      label={t('askAgain', { task })}
      onPress={() => navigation.navigate('HelpRequestForm', { task, minutes: request.minutes })}
    />
  );
}

export function PastRequestCard({ request }) {
  const partnerName = usePartnerName();
  const day = useDayOfInstant(request.completedAt ?? request.respondedAt ?? request.createdAt);
  return (
    <Card isList>
      <ListRow
        leading={<EntryIcon entry={request} />}
        title={formatRequestTitle(request)}
        subtitle={`${formatRequestStatus(request, partnerName)} · ${day}`}
        trailing={<FollowUpButton request={request} />}
      />
    </Card>
  );
}
