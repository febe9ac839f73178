import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MomentsCreateBody, momentsCreateBodyTextMax } from '../../../api/generated/schemas';
import { AppText, Button, OfflineNotice, ScreenLayout, TextField } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { useSchemaForm } from '../../../forms';
import { useCoupleKey, useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { useMoments } from '../api';
import { Jar } from '../components/Jar';
import { SoloJar } from '../components/JarStates';
import { PhotoField } from '../components/PhotoField';
import { useMomentWrites } from '../useMomentWrites';

const MOMENT_TEXT_SCHEMA = MomentsCreateBody.pick({ text: true });

/** Returns the moment whose photo the form's `values` display, if any. */
function applyPhotoValues(moment, { newPhoto, isPhotoRemoved }) {
  if (newPhoto) return { attachment: newPhoto, photoAspectRatio: newPhoto.aspectRatio };
  return isPhotoRemoved ? null : moment;
}

function MomentForm({ moment, momentCount }) {
  const { t } = useTranslation('moments');
  const navigation = useNavigation();
  const { files, haptics } = useDeviceAdapters();
  const { addMoment, editMoment } = useMomentWrites();

  function saveMoment(values) {
    haptics.playSuccess();
    if (moment) {
      editMoment(moment, values);
      navigation.goBack();
    } else {
      addMoment(values);
      navigation.navigate('Connect', { tab: 'moments' });
    }
  }

  const form = useSchemaForm({
    schema: MOMENT_TEXT_SCHEMA,
    draftKey: useCoupleKey(`moments.draft.${moment?.id ?? 'new'}`),
    defaultValues: { text: moment?.text ?? '', newPhoto: null, isPhotoRemoved: false },
    onSubmit: saveMoment,
  });

  function changePhoto(newPhoto) {
    if (form.values.newPhoto) files.deleteFile(form.values.newPhoto.file);
    form.setValue('newPhoto', newPhoto);
    form.setValue('isPhotoRemoved', !newPhoto);
  }

  return (
    <ScreenLayout
      title={t(moment ? 'form.editTitle' : 'form.newTitle')}
      hasGlow
      footer={
        <Button
          label={t(moment ? 'common:actions.save' : 'form.submit')}
          onPress={form.submitForm}
        />
      }
    >
      <OfflineNotice />
      <View style={styles.header}>
        <AppText role="heading" variant="headline" style={styles.heading}>
          {t('form.heading')}
        </AppText>
        <Jar momentCount={momentCount} height={88} />
      </View>
      <TextField
        label={t('form.label')}
        placeholder={t('form.placeholder')}
        textVariant="note"
        multiline
        characterLimit={momentsCreateBodyTextMax}
        {...form.getFieldProps('text')}
      />
      <PhotoField
        moment={applyPhotoValues(moment, form.values)}
        onPick={changePhoto}
        onRemove={() => changePhoto(null)}
      />
    </ScreenLayout>
  );
}

/** Adds a moment, or edits the one in the `moment` parameter. */
export function MomentFormScreen({ route }) {
  const { t } = useTranslation('moments');
  const { partner } = useCurrentUser();
  const { moments, momentCount } = useMoments();
  if (!partner) {
    return (
      <ScreenLayout title={t('form.newTitle')} hasGlow>
        <SoloJar />
      </ScreenLayout>
    );
  }
  // The list has the current state of an upload that was in progress when the form opened.
  const openedMoment = route.params?.moment;
  const moment = moments.find(({ id }) => id === openedMoment?.id) ?? openedMoment;
  return <MomentForm moment={moment} momentCount={momentCount} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
});
