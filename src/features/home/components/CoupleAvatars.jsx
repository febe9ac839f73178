import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, ScalePressable } from '../../../components';
import { useCurrentUser } from '../../../session';
import { spacing, useAppTheme } from '../../../theme';

export function CoupleAvatars() {
  const { t } = useTranslation('home');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { displayName, partner } = useCurrentUser();
  return (
    <ScalePressable
      aria-label={t('openSettings')}
      hitSlop={spacing.sm}
      onPress={() => navigation.navigate('Settings')}
      style={styles.avatars}
    >
      <Avatar name={displayName} size={32} />
      {partner && (
        <Avatar
          name={partner.displayName}
          isPartner
          size={32}
          style={[styles.partnerAvatar, { boxShadow: `0 0 0 2px ${colors.background}` }]}
        />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row' },
  partnerAvatar: { marginLeft: -6 },
});
