import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../calendar';
import { Button, ButtonRow, EnterTransition } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useRequests } from '../api';
import { hasReachedRequestLimit, isOpenRequest, sortUnansweredFirst } from '../requestState';
import { getModeKey } from '../wording';
import { ActiveRequestCard } from './ActiveRequestCard';
import { PastRequestCard } from './PastRequestCard';
import { SuggestionCard } from './SuggestionCard';

function findTodayOutcome(requests, { todayDate, getDateOfInstant }) {
  return requests.find(
    ({ role, state, completedAt, respondedAt }) =>
      role === 'beneficiary' &&
      (state === 'done' || state === 'declined') &&
      getDateOfInstant(completedAt ?? respondedAt) === todayDate,
  );
}

/**
 * Balance's next step: a suggested task while `overloadedUserId` is set, which gives way to the
 * status of an open request that helps that partner.
 */
export function HelpSection({ overloadedUserId }) {
  const { t } = useTranslation('helpRequests');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { query, requests } = useRequests();
  const outcome = findTodayOutcome(requests, useCalendar());
  // The request beside which the viewer asked for another suggestion. A newer request ends that.
  const [expandedRequestId, setExpandedRequestId] = useState(null);
  if (query.isLoading) return null;

  const isOffer = overloadedUserId !== user.id;
  const openRequests = sortUnansweredFirst(requests.filter(isOpenRequest));
  const request = openRequests.find(
    ({ fromUserId }) => !overloadedUserId || fromUserId === overloadedUserId,
  );
  const canSuggest = Boolean(overloadedUserId) && (isOffer || !hasReachedRequestLimit(requests));
  const newestRequestId = requests[0]?.id;
  const isSuggesting = canSuggest && (!request || expandedRequestId === newestRequestId);
  const canExpand = canSuggest && !isSuggesting;
  const hasOtherRequests = openRequests.some((item) => item !== request);

  return (
    <>
      {isSuggesting && <SuggestionCard key={getModeKey(isOffer)} isOffer={isOffer} />}
      {request && (
        <EnterTransition key={request.id}>
          <ActiveRequestCard request={request} />
        </EnterTransition>
      )}
      {(canExpand || hasOtherRequests) && (
        <ButtonRow>
          {canExpand && (
            <Button
              variant="tonal"
              size="medium"
              label={t(`${getModeKey(isOffer)}.another`)}
              onPress={() => setExpandedRequestId(newestRequestId)}
            />
          )}
          {hasOtherRequests && (
            <Button
              variant="tonal"
              size="medium"
              label={t('seeAll', { count: openRequests.length })}
              onPress={() => navigation.navigate('Plans', { tab: 'requests' })}
            />
          )}
        </ButtonRow>
      )}
      {outcome && <PastRequestCard request={outcome} />}
    </>
  );
}
