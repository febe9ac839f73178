import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  BrandMark,
  Card,
  ListRow,
  OfflineNotice,
  ScreenLayout,
} from '../../../components';
import { useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { AppLockSetting } from '../../appLock';
import { BalanceChipSetting } from '../../balance';
import { PrivacySettings } from '../../privacy';
import { AppearanceSetting } from '../components/AppearanceSetting';
import { CoupleSettings } from '../components/CoupleSettings';
import { OtherDevicesSetting } from '../components/OtherDevicesSetting';
import { SettingsGroup, SettingsRow } from '../components/SettingsGroup';
import { SignOutButton } from '../components/SignOutButton';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { displayName, email, hasPassword } = useCurrentUser();
  return (
    <ScreenLayout hasGlow title={t('title')}>
      <OfflineNotice message={t('offline')} />
      <Card isList>
        <ListRow
          aria-label={t('editProfile', { name: displayName, email })}
          leading={<Avatar name={displayName} size={56} />}
          title={displayName}
          subtitle={email}
          hasChevron
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <SettingsGroup title={t('groups.couple')}>
        <CoupleSettings />
      </SettingsGroup>
      <SettingsGroup title={t('groups.preferences')}>
        <SettingsRow
          icon={Bell}
          tone="presence"
          title={t('reminders.title')}
          subtitle={t('reminders.subtitle')}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
        <AppearanceSetting />
        <BalanceChipSetting />
      </SettingsGroup>
      <SettingsGroup title={t('groups.security')}>
        <AppLockSetting />
        <SettingsRow
          icon={KeyRound}
          tone="partner"
          title={t(hasPassword ? 'accounts:changePassword.title' : 'accounts:addPassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <OtherDevicesSetting />
      </SettingsGroup>
      <SettingsGroup title={t('groups.privacy')}>
        <PrivacySettings />
      </SettingsGroup>
      <SignOutButton style={styles.signOut} />
      <View style={styles.about}>
        <BrandMark size={32} />
        <AppText variant="caption" color="secondaryText">
          {t('version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  signOut: { marginTop: spacing.md },
  about: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
});
