import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, LabeledField, ScalePressable } from '../../../components';
import { useCurrentUser } from '../../../session';
import { radii, spacing, useAppTheme } from '../../../theme';
import { MemberAvatar } from './MemberAvatar';

export function OwnerField({ value, onChange, error }) {
  const { t } = useTranslation('pacts');
  const { colors } = useAppTheme();
  const user = useCurrentUser();
  const options = [
    { userId: user.id, label: t('common:you'), tone: 'primary' },
    { userId: user.partner.id, label: user.partner.displayName, tone: 'partner' },
  ];

  return (
    <LabeledField label={t('form.owner')} error={error}>
      <View role="radiogroup" aria-label={t('form.owner')} style={styles.options}>
        {options.map(({ userId, label, tone }) => (
          <ScalePressable
            key={userId}
            role="radio"
            aria-label={label}
            aria-checked={userId === value}
            onPress={() => onChange(userId)}
            style={[
              styles.option,
              userId === value
                ? { backgroundColor: colors[`${tone}Container`], borderColor: colors[tone] }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <MemberAvatar userId={userId} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {label}
            </AppText>
            {userId === value && <CircleCheck size={18} color={colors[tone]} />}
          </ScalePressable>
        ))}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  name: { flex: 1 },
});
