import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCalendar } from '../../../calendar';
import { AppText, Button, Card, FailedSyncActions } from '../../../components';
import { formatDayName } from '../../../i18n/formatters';
import { radii, spacing } from '../../../theme';
import { useGratitudeWrites } from '../api';

function NoteVersion({ label, text, onKeep }) {
  const { t } = useTranslation('gratitude');
  return (
    <Card tone="primary" style={styles.version}>
      <AppText variant="label" color="primary">
        {label}
      </AppText>
      <AppText variant="note" selectable>
        {text}
      </AppText>
      <Button
        variant="surface"
        size="medium"
        label={t('conflict.keep')}
        aria-label={`${t('conflict.keep')}: ${text}`}
        onPress={onKeep}
      />
    </Card>
  );
}

/** A `note` that the server rejected. If it conflicts with `storedNote`, the user picks one. */
export function FailedNote({ note, storedNote }) {
  const { t } = useTranslation('gratitude');
  const { todayDate } = useCalendar();
  const { addNote, discardNote } = useGratitudeWrites();

  function replaceNote(replacesId) {
    discardNote(note);
    addNote({ text: note.text, createdAt: note.createdAt, replacesId });
  }

  if (note.syncErrorCode !== 'gratitude_conflict' || !storedNote) {
    return (
      <Card>
        <AppText variant="note" selectable>
          {note.text}
        </AppText>
        <FailedSyncActions record={note} onDiscard={() => discardNote(note)} />
      </Card>
    );
  }
  return (
    <Card>
      <AppText role="heading" variant="title">
        {t('conflict.title')}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {t('conflict.message', { day: formatDayName(note.date, todayDate) })}
      </AppText>
      <NoteVersion
        label={t('conflict.thisDevice')}
        text={note.text}
        onKeep={() => replaceNote(storedNote.id)}
      />
      <NoteVersion
        label={t('conflict.otherDevice')}
        text={storedNote.text}
        onKeep={() => discardNote(note)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  version: { gap: spacing.sm, borderRadius: radii.control, boxShadow: 'none' },
});
