import { StatusBar } from 'expo-status-bar';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, useBottomInset, useIsShortScreen } from '../../../components';
import { radii, spacing, useAppTheme } from '../../../theme';
import { PendingInviteNotice, usePendingInviteCode } from '../../couples';
import { useProviderClients, useSignIn } from '../api';
import { ProviderButtons } from '../components/ProviderButtons';
import { WelcomeScene } from '../components/WelcomeScene';
import { getDeviceTimezone } from '../deviceTimezone';

const MIN_SCENE_HEIGHT_FRACTION = 0.42;

function SignInOptions({ navigation }) {
  const { t } = useTranslation('accounts');
  const [inviteCode] = usePendingInviteCode();
  const { data: clients = [] } = useProviderClients();
  const signIn = useSignIn('/auth/platform');
  return (
    <View style={styles.column}>
      <PendingInviteNotice />
      <Button
        icon={Mail}
        label={t('welcome.email')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <ProviderButtons
        clients={clients}
        onProof={(proof) => signIn({ ...proof, timezone: getDeviceTimezone() })}
      />
      {!inviteCode && (
        <Button
          variant="tonal"
          label={t('welcome.inviteCode')}
          onPress={() => navigation.navigate('InviteCode')}
        />
      )}
    </View>
  );
}

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const { colors, shadows } = useAppTheme();
  const backgroundColor = colors.background;
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomInset();
  const minHeight = (height * MIN_SCENE_HEIGHT_FRACTION) / fontScale;

  return (
    <ScrollView
      bounces={false}
      showsVerticalScrollIndicator={false}
      style={{ backgroundColor }}
      contentContainerStyle={styles.content}
    >
      <StatusBar style="light" />
      <View style={[styles.scene, { minHeight, paddingTop }]}>
        <WelcomeScene />
        <Button
          variant="surface"
          size="small"
          label={t('signIn.submit')}
          onPress={() => navigation.navigate('SignIn')}
          style={[styles.signIn, { boxShadow: shadows.floating }]}
        />
      </View>
      <View style={[styles.panel, { backgroundColor, paddingBottom }]}>
        <View style={styles.introduction}>
          <AppText variant="bodyStrong" color="primary">
            {t('common:appName')}
          </AppText>
          <AppText role="heading" variant={isShortScreen ? 'title' : 'display'}>
            {t('welcome.title')}
          </AppText>
          <AppText color="secondaryText">{t('welcome.message')}</AppText>
        </View>
        <SignInOptions navigation={navigation} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  scene: { flexGrow: 1, alignItems: 'flex-end' },
  signIn: { marginRight: spacing.gutter, paddingHorizontal: spacing.lg },
  panel: {
    gap: spacing.gutter,
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  column: { gap: spacing.sm },
});
