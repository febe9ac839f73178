import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../calendar';
import { useSnackbar } from '../../components';
import { formatMinuteCount } from '../../i18n/formatters';
import { useCurrentUser, usePartnerName } from '../../session';
import { useEntryWrites } from '../entries';
import { useCompleteOccurrence, usePactMutation } from './api';
import { canTakeOccurrence } from './occurrences';

/** What the viewer may do with `occurrence`: menu `items`, and the `mainItem` of its row. */
export function useOccurrenceActions(occurrence) {
  const { t } = useTranslation('pacts', { keyPrefix: 'occurrence' });
  const user = useCurrentUser();
  const partnerName = usePartnerName();
  const { todayDate } = useCalendar();
  const showSnackbar = useSnackbar();
  const completeOccurrence = useCompleteOccurrence();
  const { deleteEntryWithUndo } = useEntryWrites();
  const { mutate, isPending } = usePactMutation();
  const { pactId, date, pact, completion } = occurrence;
  const isOwner = occurrence.ownerUserId === user.id;

  function sendAction(action, snackbar) {
    const onSuccess = () => snackbar && showSnackbar(snackbar);
    mutate({ url: `/pacts/${pactId}/${action}`, data: { date }, onSuccess });
  }

  const complete = {
    icon: Check,
    tone: 'care',
    title: t(isOwner ? 'done' : 'doneInstead'),
    subtitle: t('doneHint', { duration: formatMinuteCount(pact.minutes) }),
    onPress: () => completeOccurrence(occurrence),
  };
  const reopen = {
    icon: Undo2,
    title: t('reopen'),
    subtitle: t('reopenHint'),
    onPress: () => deleteEntryWithUndo({ id: completion.entryId }),
  };
  const skip = {
    icon: SkipForward,
    title: t('skip'),
    subtitle: t('skipHint', { name: partnerName }),
    onPress: () => sendAction('skip', { message: t('skipped'), onUndo: () => sendAction('take') }),
  };
  const take = {
    icon: Hand,
    title: t(isOwner ? 'takeBack' : 'take'),
    subtitle: t('takeHint'),
    onPress: () => sendAction('take', { message: t('taken') }),
  };

  if (completion) return { items: completion.userId === user.id ? [reopen] : [] };
  if (canTakeOccurrence(occurrence, todayDate)) {
    return { items: [take, complete], mainItem: isOwner ? undefined : take, isPending };
  }
  return {
    items: isOwner && date >= todayDate ? [complete, skip] : [complete],
    mainItem: date <= todayDate && !occurrence.isSkipped ? complete : undefined,
    isPending,
  };
}
