import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, IconButton, LabeledField, useIsShortScreen } from '../../../components';
import { usePartnerName } from '../../../session';
import { spacing, useAppTheme } from '../../../theme';
import { useReplyMutation } from '../api';
import { listQuickReplies } from '../wording';

export function QuickReplies({ feeling, onWriteOwn }) {
  const { t } = useTranslation('feelings');
  const partnerName = usePartnerName();
  const { colors } = useAppTheme();
  const isShortScreen = useIsShortScreen();
  const { mutate, isPending, variables } = useReplyMutation(feeling);
  const [bestReply, ...otherReplies] = listQuickReplies(feeling);

  function getReplyProps(text) {
    return {
      label: text,
      isLoading: isPending && variables.text === text,
      onPress: () => !isPending && mutate({ text }),
    };
  }

  const writeOwnProps = { icon: PenLine, label: t('reply.writeOwn'), onPress: onWriteOwn };
  const outline = { borderWidth: 1, borderColor: colors.border };
  return (
    <LabeledField label={t('reply.prompt', { name: partnerName })}>
      <View style={styles.firstRow}>
        <Button style={styles.bestReply} {...getReplyProps(bestReply)} />
        {isShortScreen && <IconButton variant="tile" style={outline} {...writeOwnProps} />}
      </View>
      <ButtonRow>
        {otherReplies.map((text) => (
          <Button key={text} variant="tonal" size="medium" {...getReplyProps(text)} />
        ))}
      </ButtonRow>
      {!isShortScreen && (
        <Button variant="surface" size="medium" style={outline} {...writeOwnProps} />
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  firstRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bestReply: { flex: 1 },
});
