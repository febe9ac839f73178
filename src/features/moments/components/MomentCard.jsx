import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Card, ScalePressable } from '../../../components';
import { formatFullDate } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { radii, spacing, useAppTheme } from '../../../theme';
import { getCardAspectRatio, hasPhoto, MomentPhoto } from './MomentPhoto';
import { MomentSyncStatus } from './MomentSyncStatus';

const PAPER_TONES = ['primary', 'partner', 'care', 'presence', 'rhythm'];
const PREVIEW_LINE_COUNT = 6;
const FOLD_SIZE = 22;

/** Each moment keeps one tone, which its id selects. */
function getPaperTone({ id }) {
  return PAPER_TONES[parseInt(id.slice(-2), 16) % PAPER_TONES.length];
}

function FoldedCorner({ tone }) {
  const { colors } = useAppTheme();
  return (
    <>
      <View style={[styles.corner, styles.fold, { backgroundColor: colors[tone] }]} />
      <View style={[styles.corner, styles.cutout, { borderTopColor: colors.background }]} />
    </>
  );
}

function Byline({ moment }) {
  const user = useCurrentUser();
  const author = moment.userId === user.id ? user : user.partner;
  return (
    <View style={styles.byline}>
      {author && <Avatar name={author.displayName} isPartner={author !== user} size={24} />}
      <AppText variant="caption" color="secondaryText" style={styles.date}>
        {formatFullDate(moment.createdAt)}
      </AppText>
    </View>
  );
}

/** A moment as a photo print or a paper note. With `onPress` it is a shortened preview. */
export function MomentCard({ moment, onPress, onPressPhoto }) {
  const { t } = useTranslation('moments');
  const isPreview = Boolean(onPress);
  const content = (
    <>
      <AppText
        variant="note"
        numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}
        style={isPreview ? styles.previewText : styles.fullText}
      >
        {moment.text}
      </AppText>
      <Byline moment={moment} />
      <MomentSyncStatus moment={moment} />
    </>
  );

  if (!hasPhoto(moment)) {
    const tone = getPaperTone(moment);
    return (
      <Card tone={tone} onPress={onPress} style={[styles.note, !isPreview && styles.fullNote]}>
        <FoldedCorner tone={tone} />
        {content}
      </Card>
    );
  }

  const photoStyle = [styles.photo, { aspectRatio: getCardAspectRatio(moment) }];
  return (
    <Card onPress={onPress} style={styles.print}>
      {isPreview ? (
        <MomentPhoto moment={moment} style={photoStyle} />
      ) : (
        <ScalePressable aria-label={t('photo.open')} onPress={onPressPhoto}>
          <MomentPhoto moment={moment} isFullSize style={photoStyle} />
        </ScalePressable>
      )}
      <View style={styles.caption}>{content}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: FOLD_SIZE, borderRadius: radii.control, boxShadow: 'none' },
  fullNote: { gap: spacing.xl, padding: spacing.xl, paddingTop: spacing.xxl },
  corner: { position: 'absolute', top: 0, right: 0, width: FOLD_SIZE, height: FOLD_SIZE },
  fold: { borderBottomLeftRadius: spacing.sm, borderTopRightRadius: spacing.md, opacity: 0.25 },
  cutout: { borderTopWidth: FOLD_SIZE, borderLeftWidth: FOLD_SIZE, borderLeftColor: 'transparent' },
  print: { gap: 0, padding: spacing.sm, borderRadius: radii.control },
  photo: { width: '100%', borderRadius: radii.control - 6 },
  caption: { gap: spacing.md, padding: spacing.sm, paddingTop: spacing.md },
  previewText: { fontSize: 16, lineHeight: 22 },
  fullText: { fontSize: 20, lineHeight: 29 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flexShrink: 1 },
});
