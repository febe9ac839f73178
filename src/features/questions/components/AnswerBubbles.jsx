import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Button, EnterTransition } from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { radii, spacing, useAppTheme } from '../../../theme';
import { getAnswerText } from '../answerDraft';
import { useOpenQuestion } from '../api';
import { useAnswerDraft } from '../useAnswerDraft';
import { AnswerVoiceNote } from './VoiceNote';

function Bubble({ name, isPartner, children }) {
  const { colors } = useAppTheme();
  const backgroundColor = isPartner ? colors.partnerContainer : colors.primaryContainer;
  const tailStyle = isPartner ? styles.partnerTail : styles.ownTail;
  return (
    <View style={[styles.row, isPartner ? styles.partnerRow : styles.ownRow]}>
      <Avatar name={name} isPartner={isPartner} size={28} />
      <View style={[styles.bubble, tailStyle, { backgroundColor }]}>{children}</View>
    </View>
  );
}

function AnswerBubble({ answer, name, isPartner = false }) {
  const { t } = useTranslation('questions');
  const text = getAnswerText(answer);
  return (
    <Bubble name={name} isPartner={isPartner}>
      {Boolean(answer.audioPath) && (
        <AnswerVoiceNote
          answer={answer}
          isPartner={isPartner}
          description={t(isPartner ? 'audio.partner' : 'audio.own', { name })}
        />
      )}
      {Boolean(text) && <AppText variant="note">{text}</AppText>}
    </Bubble>
  );
}

function HiddenAnswerBubble({ name }) {
  const { t } = useTranslation('questions');
  const { colors } = useAppTheme();
  return (
    <Bubble name={name} isPartner>
      {['100%', '62%'].map((width) => (
        <View key={width} style={[styles.line, { width, backgroundColor: colors.partnerFill }]} />
      ))}
      <View style={styles.caption}>
        <Lock size={16} color={colors.partner} style={styles.icon} />
        <AppText variant="detailMedium" color="partner" style={styles.shrinkingText}>
          {t('status.hidden', { name })}
        </AppText>
      </View>
    </Bubble>
  );
}

/** Leads to the user's answer while it can change, or to a draft that remained when it locked. */
function EditRow({ question, name }) {
  const { t } = useTranslation('questions');
  const openQuestion = useOpenQuestion();
  const { hasUnsentDraft } = useAnswerDraft(question);
  if (question.hasPartnerAnswered && !hasUnsentDraft) return null;
  return (
    <View style={styles.caption}>
      <AppText variant="detail" color="secondaryText" style={styles.fillingText}>
        {t(hasUnsentDraft ? 'status.unsentDraft' : 'status.awaitingPartner', { name })}
      </AppText>
      <Button
        variant="text"
        size="small"
        icon={PenLine}
        label={t(hasUnsentDraft ? 'openDraft' : 'common:actions.edit')}
        onPress={() => openQuestion(question)}
      />
    </View>
  );
}

/** The answers to `question` as a conversation. The partner's is masked until the user answers. */
export function AnswerBubbles({ question }) {
  const partnerName = usePartnerName();
  const { displayName } = useCurrentUser();
  const { ownAnswer, partnerAnswer, hasPartnerAnswered } = question;
  return (
    <View style={styles.bubbles}>
      {ownAnswer && <AnswerBubble answer={ownAnswer} name={displayName} />}
      {partnerAnswer && (
        <EnterTransition>
          <AnswerBubble answer={partnerAnswer} name={partnerName} isPartner />
        </EnterTransition>
      )}
      {hasPartnerAnswered && !ownAnswer && <HiddenAnswerBubble name={partnerName} />}
      {ownAnswer && <EditRow question={question} name={partnerName} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { gap: spacing.sm },
  row: { alignItems: 'flex-end', gap: spacing.sm },
  partnerRow: { flexDirection: 'row', paddingRight: spacing.sm },
  ownRow: { flexDirection: 'row-reverse', paddingLeft: spacing.sm },
  bubble: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  partnerTail: { borderBottomLeftRadius: spacing.xs },
  ownTail: { borderBottomRightRadius: spacing.xs },
  line: { height: 9, borderRadius: radii.pill, opacity: 0.4 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { flexShrink: 0 },
  shrinkingText: { flexShrink: 1 },
  fillingText: { flex: 1 },
});
