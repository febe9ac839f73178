import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow, LabeledField } from '../../../components';
import { useAppTheme } from '../../../theme';
import { useReplyMutation } from '../api';
import { listQuickReplies } from '../wording';

export function QuickReplies({ feeling, partnerName, onWriteOwn }) {
  const { t } = useTranslation('feelings');
  const { colors } = useAppTheme();
  const { mutate, isPending, variables } = useReplyMutation(feeling);
  const [bestReply, ...otherReplies] = listQuickReplies(feeling);

  function getReplyProps(text) {
    return {
      label: text,
      isLoading: isPending && variables.text === text,
      onPress: () => !isPending && mutate({ text }),
    };
  }

  return (
    <LabeledField label={t('reply.prompt', { name: partnerName })}>
      <Button {...getReplyProps(bestReply)} />
      <ButtonRow>
        {otherReplies.map((text) => (
          <Button key={text} variant="tonal" size="medium" {...getReplyProps(text)} />
        ))}
      </ButtonRow>
      <Button
        variant="surface"
        size="medium"
        icon={PenLine}
        label={t('reply.writeOwn')}
        onPress={onWriteOwn}
        style={[styles.writeOwn, { borderColor: colors.border }]}
      />
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  writeOwn: { borderWidth: 1 },
});
