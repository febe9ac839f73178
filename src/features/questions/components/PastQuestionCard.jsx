import Camera from 'lucide-react-native/icons/camera';
import Coffee from 'lucide-react-native/icons/coffee';
import Heart from 'lucide-react-native/icons/heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../../calendar';
import { Card, IconTile, ListRow } from '../../../components';
import { formatDayName } from '../../../i18n/formatters';
import { usePartnerName } from '../../../session';
import { spacing } from '../../../theme';
import { useOpenQuestion } from '../api';
import { useAnswerDraft } from '../useAnswerDraft';
import { AnswerBubbles } from './AnswerBubbles';

const TILES_BY_MOOD = {
  playful: { icon: PartyPopper, tone: 'partner' },
  memories: { icon: Camera, tone: 'care' },
  everyday: { icon: Coffee, tone: 'rhythm' },
  dreams: { icon: MoonStar, tone: 'primary' },
  deep: { icon: Heart, tone: 'presence' },
};

export function PastQuestionCard({ question }) {
  const { t } = useTranslation('questions');
  const partnerName = usePartnerName();
  const { todayDate } = useCalendar();
  const openQuestion = useOpenQuestion();
  const { hasUnsentDraft } = useAnswerDraft(question);
  const headingProps = {
    leading: <IconTile {...TILES_BY_MOOD[question.mood]} />,
    overline: formatDayName(question.date, todayDate),
    title: question.text,
  };

  if (question.ownAnswer) {
    return (
      <Card isList>
        <ListRow {...headingProps} />
        <View style={styles.answers}>
          <AnswerBubbles question={question} />
        </View>
      </Card>
    );
  }

  const summaryKey = question.hasPartnerAnswered ? 'summary.partnerAnswered' : 'summary.stillOpen';
  return (
    <Card isList>
      <ListRow
        {...headingProps}
        subtitle={t(hasUnsentDraft ? 'finish' : summaryKey, { name: partnerName })}
        hasChevron
        onPress={() => openQuestion(question)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: { paddingVertical: spacing.sm },
});
