import HandHelping from 'lucide-react-native/icons/hand-helping';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  helpRequestsCreateBodyTaskMax,
  HelpRequestsCreateResponse,
} from '../../../api/generated/schemas';
import {
  AppText,
  Button,
  Card,
  ChoiceGroup,
  ErrorText,
  MinutesStepper,
  Notice,
  OfflineNotice,
  ScreenLayout,
  SoloPrompt,
  TextField,
} from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { spacing } from '../../../theme';
import { useRequests } from '../api';
import { RequestQuote } from '../components/RequestQuote';
import { SuggestionChips } from '../components/SuggestionChips';
import { hasReachedRequestLimit } from '../requestState';
import { useRequestForm } from '../useRequestForm';
import { getModeKey } from '../wording';

const WINDOWS = HelpRequestsCreateResponse.shape.window.options;

function RequestComposer({ navigation, route }) {
  const { t } = useTranslation('helpRequests');
  const partnerName = usePartnerName();
  const { isOffer = false, ...initialValues } = route.params ?? {};
  const { form, request } = useRequestForm({ initialValues, isOffer, onSent: closeForm });
  const { requests } = useRequests();
  const isAtLimit = !isOffer && !form.isSubmitting && hasReachedRequestLimit(requests);
  const modeKey = getModeKey(isOffer);

  function closeForm() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function applySuggestion(suggestion) {
    Keyboard.dismiss();
    for (const name of ['task', 'minutes', 'window']) form.setValue(name, suggestion[name]);
  }

  return (
    <ScreenLayout
      title={t(`${modeKey}.compose`)}
      hasGlow
      footer={
        <>
          <ErrorText message={form.errorMessage} align="center" />
          <Button
            icon={isOffer ? HandHelping : Send}
            label={t(`${modeKey}.send`, { name: partnerName })}
            disabled={isAtLimit}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <AppText role="heading" variant="headline">
        {t(`${modeKey}.question`)}
      </AppText>
      <OfflineNotice message={t('form.offline')} />
      {isAtLimit && (
        <Notice
          icon={Hourglass}
          tone="partner"
          message={t('errors.too_many_open_requests')}
          action={{
            label: t('form.openInbox'),
            onPress: () => navigation.navigate('Plans', { tab: 'requests' }),
          }}
        />
      )}
      <TextField
        label={t('form.task')}
        isLabelHidden
        placeholder={t('form.taskPlaceholder')}
        characterLimit={helpRequestsCreateBodyTaskMax}
        returnKeyType="done"
        {...form.getFieldProps('task')}
      />
      <SuggestionChips isOffer={isOffer} selectedTask={request.task} onSelect={applySuggestion} />
      <MinutesStepper
        label={t('form.minutes')}
        {...form.getFieldProps('minutes')}
        value={request.minutes}
      />
      <ChoiceGroup
        label={t('form.window')}
        options={WINDOWS.map((value) => ({ value, label: t(`windows.${value}`) }))}
        columnCount={3}
        hint={request.window === 'none' && t('form.noWindowHint')}
        {...form.getFieldProps('window')}
        value={request.window}
      />
      <Card tone="primary" style={styles.preview}>
        {request.task ? (
          <>
            <AppText variant="label" color="primary">
              {t('form.preview', { name: partnerName })}
            </AppText>
            <RequestQuote request={request} />
          </>
        ) : (
          <AppText variant="note" color="secondaryText">
            {t(`${modeKey}.hint`)}
          </AppText>
        )}
      </Card>
    </ScreenLayout>
  );
}

/** Takes the optional route parameters `task`, `minutes`, `window` and `isOffer`. */
export function HelpRequestFormScreen(screenProps) {
  const { t } = useTranslation('helpRequests');
  const { partner } = useCurrentUser();
  if (partner) return <RequestComposer {...screenProps} />;
  return (
    <ScreenLayout title={t('ask.compose')}>
      <SoloPrompt message={t('solo')} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs, marginTop: spacing.sm, borderBottomRightRadius: spacing.sm },
});
