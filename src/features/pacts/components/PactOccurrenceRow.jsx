import { getISODay } from 'date-fns/getISODay';
import Check from 'lucide-react-native/icons/check';
import Handshake from 'lucide-react-native/icons/handshake';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceDate, shiftDate, useDeviceDate } from '../../../calendar';
import { Button, EnterTransition, IconTile, ListRow, MenuSheet } from '../../../components';
import { formatClockTime, preventLineBreaks } from '../../../i18n/formatters';
import { useCurrentUser, usePartnerName } from '../../../session';
import { getOccurrenceState } from '../occurrences';
import { formatWeekday } from '../wording';
import { useOccurrenceActions } from '../useOccurrenceActions';

const TILES_BY_STATE = {
  open: { icon: Handshake, tone: 'rhythm' },
  taken: { icon: Handshake, tone: 'rhythm' },
  skipped: { icon: SkipForward, tone: 'neutral' },
  done: { icon: Check, tone: 'care' },
};

/** "today 7:30 PM" or "Tue 7:30 PM", in the device's zone. */
function useStartLabel(startsAt) {
  const { t } = useTranslation('pacts', { keyPrefix: 'occurrence' });
  const deviceDate = useDeviceDate();
  const keysByDate = { [deviceDate]: 'today', [shiftDate(deviceDate, 1)]: 'tomorrow' };
  return t(keysByDate[getDeviceDate(startsAt)] ?? 'otherDay', {
    weekday: formatWeekday(getISODay(startsAt), 'short'),
    time: preventLineBreaks(formatClockTime(startsAt)),
  });
}

export function PactOccurrenceRow({ occurrence }) {
  const { t } = useTranslation('pacts', { keyPrefix: 'occurrence' });
  const user = useCurrentUser();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { items, mainItem, isPending } = useOccurrenceActions(occurrence);
  const when = useStartLabel(occurrence.startsAt);
  const { title } = occurrence.pact;
  const state = getOccurrenceState(occurrence);
  const isViewer = (occurrence.completion?.userId ?? occurrence.ownerUserId) === user.id;
  const name = usePartnerName();

  return (
    <>
      <ListRow
        leading={
          <EnterTransition key={state}>
            <IconTile {...TILES_BY_STATE[state]} />
          </EnterTransition>
        }
        title={title}
        titleLineCount={2}
        subtitle={t(`${isViewer ? 'viewer' : 'partner'}.${state}`, { name, when })}
        hasChevron={!mainItem && state !== 'done'}
        onPress={items.length > 0 ? () => setIsMenuOpen(true) : undefined}
        trailing={
          mainItem && (
            <Button
              variant={isViewer || state === 'skipped' ? 'tonal' : 'text'}
              size="small"
              label={mainItem.title}
              aria-label={t('actionLabel', { action: mainItem.title, title })}
              isLoading={isPending}
              onPress={mainItem.onPress}
            />
          )
        }
      />
      <MenuSheet
        isOpen={isMenuOpen && items.length > 0}
        title={title}
        items={items}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
