import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, EnterTransition, ListRow } from '../../../components';
import { formatShortName } from '../../../i18n/formatters';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useInvite, useJoinCouple } from '../api';
import { isInviteCode, normalizeInviteCode } from '../inviteCodes';
import { InviteCodeForm } from './InviteCodeForm';
import { SharingSummary } from './SharingSummary';

/** The screen on which a solo user types a code, sees whose it is, and joins with one tap. */
export function CodeEntryView() {
  const { t } = useTranslation('couples');
  const [text, setText] = useState('');
  const code = normalizeInviteCode(text);
  const inviteQuery = useInvite(code, { enabled: isInviteCode(code) });
  const joinCouple = useJoinCouple();
  const isFound = inviteQuery.isSuccess;
  const name = inviteQuery.data?.inviterName;

  return (
    <InviteCodeForm
      text={text}
      onChange={setText}
      error={inviteQuery.error && getErrorMessage(inviteQuery.error)}
      submitLabel={isFound ? t('join.confirm', { name: formatShortName(name) }) : null}
      isLoading={inviteQuery.isLoading || joinCouple.isPending}
      onSubmit={() => (isFound ? joinCouple.mutate(code) : inviteQuery.refetch())}
    >
      {isFound && (
        <EnterTransition aria-live="polite">
          <Card isList tone="partner">
            <ListRow
              leading={<Avatar name={name} isPartner size={40} />}
              title={t('join.title', { name })}
            />
          </Card>
        </EnterTransition>
      )}
      <SharingSummary isCompact />
    </InviteCodeForm>
  );
}
