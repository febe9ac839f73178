import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Button, Card } from '../../../components';
import { spacing } from '../../../theme';
import { getDailyPrompt } from '../getDailyPrompt';
import { Sunrise } from './Sunrise';

const SUNRISE_SIDE_INSET = spacing.gutter + spacing.sm;

export function PromptCard({ today: { date, ownNote, partnerNote } }) {
  const { t } = useTranslation('gratitude');
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <Sunrise
        hasOwnNote={Boolean(ownNote)}
        hasPartnerNote={Boolean(partnerNote)}
        width={width - 2 * SUNRISE_SIDE_INSET}
      />
      <View style={styles.content}>
        <AppText variant="label" color="partner" align="center">
          {t('promptLabel')}
        </AppText>
        <AppText role="heading" variant="title" align="center">
          {getDailyPrompt(date)}
        </AppText>
        {ownNote?.syncStatus !== 'failed' && (
          <Button
            variant={ownNote ? 'tonal' : 'primary'}
            icon={PenLine}
            label={t(ownNote ? 'edit' : 'write')}
            onPress={() => navigation.navigate('GratitudeForm')}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  content: { gap: spacing.xs, padding: spacing.sm },
  button: { marginTop: spacing.sm },
});
