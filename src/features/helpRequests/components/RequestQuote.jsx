import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components';
import { formatRequestSentence } from '../wording';

const MIN_REGULAR_WIDTH = 360;

export function RequestQuote({ request }) {
  const { t } = useTranslation('helpRequests');
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return (
    <AppText variant="title" style={isNarrow && styles.narrowText}>
      {t('quote', { text: formatRequestSentence(request) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  narrowText: { fontSize: 17, lineHeight: 22 },
});
