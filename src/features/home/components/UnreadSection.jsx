import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { FeelingUnreadCard } from '../../feelings';
import { RequestUnreadCard } from '../../helpRequests';
import { PactUnreadCard } from '../../pacts';
import { UnreadCard, useUnreadItems } from '../../unreadItems';

const COLLAPSED_ITEM_COUNT = 2;

const CARDS_BY_KIND = {
  feeling: FeelingUnreadCard,
  feeling_reply: FeelingUnreadCard,
  help_request: RequestUnreadCard,
  help_request_update: RequestUnreadCard,
  pact_proposal: PactUnreadCard,
  pact_update: PactUnreadCard,
  pact_skip: PactUnreadCard,
};

export function UnreadSection() {
  const { t } = useTranslation('home');
  const items = useUnreadItems();
  const [isExpanded, setIsExpanded] = useState(false);
  const extraCount = items.length - COLLAPSED_ITEM_COUNT;

  return (
    <>
      {items.slice(0, isExpanded ? undefined : COLLAPSED_ITEM_COUNT).map((item) => {
        const ItemCard = CARDS_BY_KIND[item.kind] ?? UnreadCard;
        return <ItemCard key={item.id} item={item} />;
      })}
      {extraCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={isExpanded ? t('fewerUnread') : t('moreUnread', { count: extraCount })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
