import { StyleSheet } from 'react-native';
import { AppText, useIsNarrowScreen } from '../../../components';
import { formatQuote } from '../../../i18n/formatters';
import { formatRequestSentence } from '../wording';

export function RequestQuote({ request }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <AppText variant="title" style={isNarrow && styles.narrowText}>
      {formatQuote(formatRequestSentence(request))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  narrowText: { fontSize: 17, lineHeight: 22 },
});
