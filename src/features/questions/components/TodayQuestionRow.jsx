import { useNavigation } from '@react-navigation/native';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components';
import { usePartnerName } from '../../../session';
import { useOpenQuestion } from '../api';
import { useAnswerDraft } from '../useAnswerDraft';

function getSummaryKey({ ownAnswer, hasPartnerAnswered }, hasUnsentDraft) {
  if (ownAnswer) return hasPartnerAnswered ? 'summary.bothAnswered' : 'summary.ownAnswered';
  if (hasUnsentDraft) return 'finish';
  return hasPartnerAnswered ? 'summary.partnerAnswered' : 'summary.today';
}

/** Home's row for the question from `useTodayQuestion`. */
export const TodayQuestionRow = memo(function TodayQuestionRow({ question }) {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();
  const partnerName = usePartnerName();
  const openQuestion = useOpenQuestion();
  const { hasUnsentDraft } = useAnswerDraft(question);

  function handlePress() {
    if (question.ownAnswer) navigation.navigate('Connect', { tab: 'questions' });
    else openQuestion(question);
  }

  return (
    <ListRow
      leading={<IconTile icon={MessageCircleHeart} tone="presence" />}
      title={question.text}
      subtitle={t(getSummaryKey(question, hasUnsentDraft), {
        name: partnerName,
      })}
      onPress={handlePress}
    />
  );
});
