import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components';
import { formatRequestSentence } from '../wording';

export function RequestQuote({ request, ...textProps }) {
  const { t } = useTranslation('helpRequests');
  return (
    <AppText variant="title" {...textProps}>
      {t('quote', { text: formatRequestSentence(request) })}
    </AppText>
  );
}
