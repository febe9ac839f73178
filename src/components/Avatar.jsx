import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useAppTheme } from '../theme';
import { AppText } from './AppText';

/** A person's initial: violet for the viewer, peach for the partner. */
export const Avatar = memo(function Avatar({ name, isPartner = false, size = 30, style }) {
  const { colors } = useAppTheme();
  const [initial = ''] = name;
  const backgroundColor = isPartner ? colors.partnerFill : colors.primary;
  return (
    <View
      role="img"
      aria-label={name}
      accessible
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      <AppText
        variant="label"
        color={isPartner ? 'onPartnerFill' : 'onPrimary'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
