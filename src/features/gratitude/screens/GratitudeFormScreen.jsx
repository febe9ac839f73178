import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { GratitudeCreateBody, gratitudeCreateBodyTextMax } from '../../../api/generated/schemas';
import {
  AppText,
  Button,
  IconButton,
  OfflineNotice,
  ScreenLayout,
  TextField,
  useIsKeyboardVisible,
} from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { useSchemaForm } from '../../../forms';
import { useCoupleKey, useCurrentUser, usePartnerName } from '../../../session';
import { spacing, useAppTheme } from '../../../theme';
import { useGratitude, useGratitudeWrites } from '../api';
import { SoloGratitude } from '../components/SoloGratitude';
import { Sun } from '../components/SunriseShapes';
import { getDailyPrompt } from '../getDailyPrompt';

const NOTE_TEXT_SCHEMA = GratitudeCreateBody.pick({ text: true });

/** It shrinks while the keyboard is open, so that the field stays visible on a small phone. */
function PromptHeading({ date }) {
  const isCompact = useIsKeyboardVisible();
  return (
    <View style={styles.prompt}>
      {!isCompact && (
        <Svg aria-hidden width={96} height={96} viewBox="-54 -54 108 108">
          <Sun />
        </Svg>
      )}
      <AppText role="heading" variant={isCompact ? 'title' : 'headline'} align="center">
        {getDailyPrompt(date)}
      </AppText>
    </View>
  );
}

/** Writes or edits the viewer's note of today. */
export function GratitudeFormScreen({ navigation }) {
  const { t } = useTranslation('gratitude');
  const { colors } = useAppTheme();
  const { haptics } = useDeviceAdapters();
  const { partner } = useCurrentUser();
  const partnerName = usePartnerName();
  const { today, findStoredNote } = useGratitude();
  const { addNote, editNote, deleteNote } = useGratitudeWrites();
  // Saving refers to the state at opening, so that another device's later write is a conflict.
  const [openedNote] = useState(today.ownNote);
  // Without an `openedNote`, a stored note is one whose delete is still queued.
  const [storedNoteId] = useState(findStoredNote(today.date)?.id);
  const editedNote = today.ownNote && openedNote?.id === today.ownNote.id ? openedNote : null;

  const form = useSchemaForm({
    schema: NOTE_TEXT_SCHEMA,
    draftKey: useCoupleKey(`gratitude.draft.${openedNote?.id ?? 'new'}`),
    defaultValues: { text: openedNote?.text ?? '' },
    onSubmit({ text }) {
      if (editedNote) editNote(editedNote, text);
      else addNote({ text, replacesId: storedNoteId });
      haptics.playSuccess();
      navigation.goBack();
    },
  });

  function deleteEditedNote() {
    deleteNote(editedNote);
    form.resetForm();
    navigation.goBack();
  }

  if (!partner) {
    return (
      <ScreenLayout title={t('form.title')}>
        <SoloGratitude />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('form.title')}
      glowColor={colors.partnerGlow}
      action={
        editedNote && (
          <IconButton icon={Trash} label={t('common:actions.delete')} onPress={deleteEditedNote} />
        )
      }
      footer={
        <Button
          label={t(editedNote ? 'common:actions.save' : 'form.submit')}
          onPress={form.submitForm}
        />
      }
    >
      <PromptHeading date={today.date} />
      <TextField
        {...form.getFieldProps('text')}
        label={t('form.label')}
        placeholder={t('form.placeholder')}
        hint={t('form.hint', { name: partnerName })}
        characterLimit={gratitudeCreateBodyTextMax}
        textVariant="note"
        multiline
        autoFocus
      />
      <OfflineNotice />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
});
