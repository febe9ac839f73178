import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, SyncStatusLabel } from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { illustrationColors, radii, spacing, useAppTheme } from '../../../theme';

/** One person's note, as a taped piece of paper in their color. */
export function GratitudeNote({ note, style }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const userId = useCurrentUser().id;
  const partnerName = usePartnerName();
  const isOwn = note.userId === userId;
  const tone = isOwn ? 'primary' : 'partner';
  return (
    <Card
      tone={tone}
      style={[
        styles.paper,
        isOwn ? styles.ownTilt : styles.partnerTilt,
        { borderColor: colors.raisedSurface },
        style,
      ]}
    >
      <View style={styles.tape} />
      <AppText variant="note" style={styles.text}>
        {note.text}
      </AppText>
      <AppText variant="label" color={tone} numberOfLines={1}>
        {isOwn ? t('you') : partnerName}
      </AppText>
      <SyncStatusLabel record={note} />
    </Card>
  );
}

/** The outline where the partner's note of today will appear. */
export function PartnerNotePlaceholder({ style }) {
  const { t } = useTranslation('gratitude');
  const { colors } = useAppTheme();
  const partnerName = usePartnerName();
  return (
    <View style={[styles.placeholder, { borderColor: colors.partnerFill }, style]}>
      <AppText variant="detail" color="secondaryText" align="center">
        {t('partnerPlaceholder', { name: partnerName })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: spacing.xs,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radii.tile,
  },
  ownTilt: { transform: [{ rotate: '-1deg' }] },
  partnerTilt: { transform: [{ rotate: '1deg' }] },
  tape: {
    position: 'absolute',
    top: -7,
    alignSelf: 'center',
    width: 48,
    height: 15,
    borderRadius: 3,
    backgroundColor: illustrationColors.yellow,
    opacity: 0.75,
    transform: [{ rotate: '-3deg' }],
  },
  text: { flexGrow: 1, marginBottom: spacing.xs, fontSize: 16, lineHeight: 23 },
  placeholder: {
    justifyContent: 'center',
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.tile,
  },
});
