import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { getPartnerName, useCurrentUser } from '../../../session';
import { radii, spacing, useAppTheme } from '../../../theme';

/** The reply to `feeling`, in the color of the partner who wrote it. */
export function ReplyBubble({ feeling }) {
  const { t } = useTranslation('feelings');
  const { colors } = useAppTheme();
  const user = useCurrentUser();
  const isByViewer = feeling.userId !== user.id;
  const tone = isByViewer ? 'primary' : 'partner';
  return (
    <View
      style={[
        styles.bubble,
        isByViewer ? styles.viewerBubble : styles.partnerBubble,
        { backgroundColor: colors[`${tone}Container`] },
      ]}
    >
      <AppText variant="label" color={tone}>
        {t(isByViewer ? 'reply.byViewer' : 'reply.byPartner', { name: getPartnerName(user) })}
      </AppText>
      <AppText variant="note">{feeling.reply.text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  viewerBubble: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  partnerBubble: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
});
