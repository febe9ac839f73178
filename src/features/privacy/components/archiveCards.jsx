import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekRange, useDayOfInstant } from '../../../calendar';
import { AppText, Avatar, Card, ServerImage } from '../../../components';
import { formatDayRange, formatShortName } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { radii, spacing } from '../../../theme';

const STORY_ASPECT_RATIO = 6 / 5;
const MIN_PHOTO_ASPECT_RATIO = 9 / 16;

/** A moment, a gratitude note or a thank-you. */
export function ArchivedNoteCard({ archive, record }) {
  const { t } = useTranslation('privacy');
  const day = useDayOfInstant(record.createdAt);
  const user = useCurrentUser();
  const isOwn = record.userId === user.id;
  const authorName = isOwn ? user.displayName : archive.partnerName;
  const authorLabel = isOwn ? t('common:you') : formatShortName(authorName);
  return (
    <Card>
      {Boolean(record.photoAspectRatio) && (
        <ServerImage
          path={`/archives/${archive.id}/moments/${record.id}/photo`}
          label={t('archive.photo')}
          style={[
            styles.image,
            { aspectRatio: Math.max(record.photoAspectRatio, MIN_PHOTO_ASPECT_RATIO) },
          ]}
        />
      )}
      <AppText selectable variant="note" color={record.text ? 'text' : 'secondaryText'}>
        {record.text || t('archive.thankYouWithoutNote')}
      </AppText>
      <View style={styles.byline}>
        <Avatar name={authorName} isPartner={!isOwn} size={22} />
        <AppText variant="caption" color="secondaryText" style={styles.bylineText}>
          {`${authorLabel} · ${day}`}
        </AppText>
      </View>
    </Card>
  );
}

export function ArchivedStoryCard({ archive, record }) {
  return (
    <Card>
      <ServerImage
        path={`/archives/${archive.id}/stories/${record.id}/image`}
        label=""
        style={[styles.image, { aspectRatio: STORY_ASPECT_RATIO }]}
      />
      <View>
        <AppText variant="label" color="secondaryText">
          {formatDayRange(getWeekRange(record.weekKey))}
        </AppText>
        <AppText role="heading" variant="title">
          {record.title}
        </AppText>
      </View>
      <AppText selectable variant="note">
        {record.text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.tile },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bylineText: { flex: 1 },
});
