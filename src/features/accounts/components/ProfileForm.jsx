import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MePartialUpdateBody,
  mePartialUpdateBodyDisplayNameMax,
} from '../../../api/generated/schemas';
import { AppText, TextField } from '../../../components';
import { useSchemaForm } from '../../../forms';
import { useCurrentUser, useUpdateCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { BudgetChoice } from './BudgetChoice';
import { FormLayout } from './FormLayout';
import { InterestPicker } from './InterestPicker';

/** The screen that edits the user's profile, below an optional `intro`. */
export function ProfileForm({ intro, onSaved, ...layoutProps }) {
  const { t } = useTranslation('accounts');
  const { displayName, interests, city, budget } = useCurrentUser();
  const updateUser = useUpdateCurrentUser({ showsErrors: false });
  const form = useSchemaForm({
    schema: MePartialUpdateBody,
    defaultValues: { displayName, interests, city, budget },
    draftKey: 'accounts.profileDraft',
    async onSubmit(values) {
      await updateUser.mutateAsync(values);
      onSaved?.();
    },
  });
  // The name field may have scrolled out of view.
  const errorMessage = form.fieldErrors.displayName ? t('profile.checkName') : form.errorMessage;

  return (
    <FormLayout form={{ ...form, errorMessage }} {...layoutProps}>
      {intro}
      <View style={styles.fields}>
        <TextField
          label={t('profile.name')}
          icon={UserRound}
          autoCapitalize="words"
          autoComplete="given-name"
          returnKeyType="done"
          characterLimit={mePartialUpdateBodyDisplayNameMax}
          {...form.getFieldProps('displayName')}
        />
        <View style={styles.sectionHeading}>
          <AppText role="heading" variant="title">
            {t('profile.dateIdeasTitle')}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {t('profile.dateIdeasMessage')}
          </AppText>
        </View>
        <InterestPicker {...form.getFieldProps('interests')} />
        <TextField
          label={t('profile.city')}
          icon={MapPin}
          autoCapitalize="words"
          textContentType="addressCity"
          returnKeyType="done"
          {...form.getFieldProps('city')}
        />
        <BudgetChoice {...form.getFieldProps('budget')} />
      </View>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  sectionHeading: { marginTop: spacing.sm },
});
