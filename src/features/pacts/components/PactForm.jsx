import { subMinutes } from 'date-fns/subMinutes';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pactsCreateBodyTitleMax } from '../../../api/generated/schemas';
import {
  Button,
  Chip,
  ChoiceGroup,
  ErrorText,
  HorizontalScroll,
  MinutesStepper,
  Notice,
  ScreenLayout,
  TextField,
} from '../../../components';
import { formatMinuteCount } from '../../../i18n/formatters';
import { useCurrentUser, usePartnerName } from '../../../session';
import { spacing } from '../../../theme';
import { EntryIcon, useEntrySuggestions } from '../../entries';
import { getWallClockTime, parseWallClockTime, QuietHoursNotice } from '../../notifications';
import { usePactForm } from '../usePactForm';
import { OwnerField } from './OwnerField';
import { TimeField } from './TimeField';
import { WeekdaysField } from './WeekdaysField';

const ALERT_LEADS_MIN = [15, 30, 60];

/** Says that the draft is older than `pact`, or else that editing suspends an active pact. */
function EditNotice({ pact, form }) {
  const { t } = useTranslation('pacts');
  const partnerName = usePartnerName();
  if (form.values.revision !== pact.revision && !form.isSubmitting) {
    const action = { label: t('form.reload'), onPress: form.resetForm };
    return <Notice icon={Handshake} tone="partner" message={t('form.outdated')} action={action} />;
  }
  return <Notice icon={Hourglass} message={t('form.editNotice', { name: partnerName })} />;
}

/** Proposes a change to `pact`, or a new pact without it. */
export function PactForm({ screenTitle, pact }) {
  const { t } = useTranslation('pacts');
  const user = useCurrentUser();
  const partnerName = usePartnerName();
  const form = usePactForm(pact);
  const { title, ownerUserId, time, alertLeadMin, minutes } = form.values;
  const [suggestion] = useEntrySuggestions([title.trim()]);
  const alertTime = getWallClockTime(subMinutes(parseWallClockTime(time), alertLeadMin));

  const footer = (
    <>
      <ErrorText message={form.errorMessage} align="center" />
      <Button
        icon={Handshake}
        label={t(pact ? 'form.proposeChange' : 'form.propose', { name: partnerName })}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScreenLayout title={screenTitle} footer={footer}>
      {pact && <EditNotice pact={pact} form={form} />}
      <View style={styles.fields}>
        <View style={styles.titleField}>
          <TextField
            label={t('form.title')}
            placeholder={t('form.placeholder')}
            textVariant="note"
            characterLimit={pactsCreateBodyTitleMax}
            returnKeyType="done"
            trailing={Boolean(title) && <EntryIcon entry={suggestion} />}
            {...form.getFieldProps('title')}
          />
          {!title && (
            <HorizontalScroll>
              {t('form.starters', { returnObjects: true }).map((label) => (
                <Chip key={label} label={label} onPress={() => form.setValue('title', label)} />
              ))}
            </HorizontalScroll>
          )}
        </View>
        <OwnerField {...form.getFieldProps('ownerUserId')} />
        <WeekdaysField {...form.getFieldProps('weekdays')} />
        <TimeField {...form.getFieldProps('time')} />
        <ChoiceGroup
          label={t('form.alertLead')}
          columnCount={ALERT_LEADS_MIN.length}
          options={ALERT_LEADS_MIN.map((value) => ({ value, label: formatMinuteCount(value) }))}
          {...form.getFieldProps('alertLeadMin')}
        />
        {ownerUserId === user.id && <QuietHoursNotice time={alertTime} />}
        <MinutesStepper
          label={t('form.minutes')}
          {...form.getFieldProps('minutes')}
          value={minutes === undefined ? suggestion.minutes : minutes}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  titleField: { gap: spacing.xs },
});
