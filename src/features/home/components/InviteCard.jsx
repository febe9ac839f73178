import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, CoupleIllustration } from '../../../components';
import { spacing } from '../../../theme';

export function InviteCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.introduction}>
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {t('common:states.soloTitle')}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {t('inviteHint')}
          </AppText>
        </View>
        <CoupleIllustration width={120} />
      </View>
      <Button
        variant="tonal"
        size="medium"
        icon={UserPlus}
        label={t('common:states.soloAction')}
        onPress={() => navigation.navigate('Pair')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});
