import { useTranslation } from 'react-i18next';
import { formatQuote } from '../../../i18n/formatters';
import { UnreadCard } from '../../unreadItems';
import { useFeelings } from '../api';
import { EmotionCharacter } from '../characters/EmotionCharacter';
import { useFeelingHeadline } from '../useFeelingHeadline';

// A longer reply is read on the feeling's own screen.
const MAX_PREVIEW_LENGTH = 60;

function LoadedFeelingCard({ item, feeling }) {
  const { t } = useTranslation('feelings');
  const headline = useFeelingHeadline(feeling);
  const leading = <EmotionCharacter emotion={feeling.emotion} size={44} />;

  if (item.kind === 'feeling_reply') {
    const text = feeling.reply?.text;
    const preview = text?.length <= MAX_PREVIEW_LENGTH ? formatQuote(text) : undefined;
    return <UnreadCard item={item} leading={leading} detail={preview} />;
  }
  const detailKey = feeling.need
    ? `needs.${feeling.need}.wish`
    : `intensities.${feeling.intensity}`;
  return <UnreadCard item={item} leading={leading} title={headline} detail={t(detailKey)} />;
}

/** Home's card for an unread `item` of the kind feeling or feeling_reply. */
export function FeelingUnreadCard({ item }) {
  const feeling = useFeelings().feelings.find(({ id }) => id === item.itemId);
  return feeling ? <LoadedFeelingCard item={item} feeling={feeling} /> : <UnreadCard item={item} />;
}
