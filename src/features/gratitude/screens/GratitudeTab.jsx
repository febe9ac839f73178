import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, OfflineNotice, RecordList, ScrollContent } from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { spacing } from '../../../theme';
import { useMarkSeen } from '../../unreadItems';
import { useGratitude } from '../api';
import { FailedNote } from '../components/FailedNote';
import { GratitudeDay } from '../components/GratitudeDay';
import { PromptCard } from '../components/PromptCard';
import { SoloGratitude } from '../components/SoloGratitude';

export function GratitudeTab() {
  const { t } = useTranslation('gratitude');
  const { partner } = useCurrentUser();
  const partnerName = usePartnerName();
  const { query, today, pastDays, failedNotes, findStoredNote } = useGratitude();
  useMarkSeen({ kinds: query.data ? ['gratitude'] : [] });

  const failedNoteCards = failedNotes.map((note) => (
    <FailedNote key={note.id} note={note} storedNote={findStoredNote(note.date)} />
  ));
  if (!partner) {
    return (
      <ScrollContent>
        {failedNoteCards}
        <SoloGratitude />
      </ScrollContent>
    );
  }

  const hasNoteToday = Boolean(today.ownNote ?? today.partnerNote);
  return (
    <RecordList
      query={query}
      records={pastDays}
      keyExtractor={(day) => day.date}
      renderRecord={(day) => <GratitudeDay day={day} />}
      header={
        <>
          {failedNoteCards}
          <PromptCard today={today} />
          <OfflineNotice />
          {hasNoteToday && <GratitudeDay day={today} />}
        </>
      }
      emptyView={
        !hasNoteToday && (
          <AppText color="secondaryText" align="center" style={styles.emptyHint}>
            {t('emptyHint', { name: partnerName })}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyHint: { padding: spacing.lg },
});
