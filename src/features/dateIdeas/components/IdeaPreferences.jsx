import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StateMessage, TextField } from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { BudgetChoice, InterestPicker } from '../../accounts';
import { TableForTwoIllustration } from './TableForTwoIllustration';

export function IdeaPreferences({ form }) {
  const { t } = useTranslation('dateIdeas');
  const { interests } = useCurrentUser();
  const partnerName = usePartnerName();
  return (
    <>
      <StateMessage
        illustration={<TableForTwoIllustration />}
        title={t('intro.title')}
        message={t('intro.message', { name: partnerName })}
      />
      <BudgetChoice {...form.getFieldProps('budget')} />
      <TextField
        label={t('city')}
        placeholder={t('cityPlaceholder')}
        icon={MapPin}
        autoCapitalize="words"
        returnKeyType="done"
        {...form.getFieldProps('city')}
      />
      {interests.length === 0 && <InterestPicker {...form.getFieldProps('interests')} />}
    </>
  );
}
