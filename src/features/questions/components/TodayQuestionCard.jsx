import { LinearGradient } from 'expo-linear-gradient';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../../calendar';
import { AppText, Button, ButtonRow, Card, useIsShortScreen } from '../../../components';
import { formatDayName } from '../../../i18n/formatters';
import { usePartnerName } from '../../../session';
import { illustrationColors, radii, spacing, useAppTheme } from '../../../theme';
import { useOpenQuestion } from '../api';
import { useAnswerDraft } from '../useAnswerDraft';
import { AnswerBubbles } from './AnswerBubbles';
import { BannerDecoration } from './illustrations';

function QuestionBanner({ question }) {
  const { t } = useTranslation('questions');
  const { colors } = useAppTheme();
  const { todayDate } = useCalendar();
  const isShortScreen = useIsShortScreen();
  return (
    <LinearGradient
      colors={[illustrationColors.night, colors.brandGradientEnd, colors.brandGradientStart]}
      locations={[0, 0.6, 1]}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={[styles.banner, !isShortScreen && styles.tallBanner]}
    >
      {!isShortScreen && <BannerDecoration style={styles.decoration} />}
      <AppText variant="label" color="onBrand">
        {`${formatDayName(question.date, todayDate)} · ${t(`moods.${question.mood}`)}`}
      </AppText>
      <AppText role="heading" variant={isShortScreen ? 'title' : 'headline'} color="onBrand">
        {question.text}
      </AppText>
    </LinearGradient>
  );
}

function AnswerButtons({ question }) {
  const { t } = useTranslation('questions');
  const openQuestion = useOpenQuestion();
  const { hasUnsentDraft } = useAnswerDraft(question);
  if (hasUnsentDraft) {
    return <Button icon={PenLine} label={t('finish')} onPress={() => openQuestion(question)} />;
  }
  return (
    <ButtonRow>
      <Button
        variant="tonal"
        icon={Keyboard}
        label={t('type')}
        onPress={() => openQuestion(question)}
      />
      <Button
        icon={Mic}
        label={t('speak')}
        onPress={() => openQuestion(question, 'RecordAnswer')}
      />
    </ButtonRow>
  );
}

export function TodayQuestionCard({ question }) {
  const { t } = useTranslation('questions');
  const partnerName = usePartnerName();
  return (
    <Card style={styles.card}>
      <QuestionBanner question={question} />
      <View style={styles.body}>
        {question.ownAnswer || question.hasPartnerAnswered ? (
          <AnswerBubbles question={question} />
        ) : (
          <AppText color="secondaryText">{t('status.unanswered', { name: partnerName })}</AppText>
        )}
        {!question.ownAnswer && <AnswerButtons question={question} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  banner: {
    gap: spacing.xs,
    padding: spacing.lg,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  tallBanner: { gap: spacing.xxl, padding: spacing.gutter },
  decoration: { position: 'absolute', top: 0, right: 0 },
  body: { gap: spacing.md, padding: spacing.lg },
});
