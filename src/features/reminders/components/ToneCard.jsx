import Feather from 'lucide-react-native/icons/feather';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BrandMark, Card, ChoiceGroup, EnterTransition } from '../../../components';
import { radii, spacing, useAppTheme } from '../../../theme';
import { describeReminder } from '../describeReminder';

const SAMPLE_LEAD_MS = 30 * 60 * 1000;

export function ToneCard({ reminderTone, onChange }) {
  const { t } = useTranslation('reminders');
  const { colors } = useAppTheme();
  const sampleReminder = { kind: 'pact', title: t('tone.sampleTitle'), startsAt: SAMPLE_LEAD_MS };
  const sample = describeReminder(sampleReminder, 0, { reminderTone });

  return (
    <Card>
      <AppText role="heading" variant="title">
        {t('tone.heading')}
      </AppText>
      <ChoiceGroup
        label={t('tone.label')}
        isLabelHidden
        columnCount={2}
        options={[
          { value: 'gentle', label: t('tone.gentle'), icon: Feather },
          { value: 'direct', label: t('tone.direct'), icon: Zap },
        ]}
        value={reminderTone}
        onChange={onChange}
      />
      <EnterTransition
        key={reminderTone}
        style={[styles.sample, { backgroundColor: colors.surfaceVariant }]}
      >
        <BrandMark size={38} />
        <View style={styles.sampleTexts}>
          <AppText variant="detailStrong">{sample.title}</AppText>
          <AppText variant="detail">{sample.body}</AppText>
        </View>
      </EnterTransition>
    </Card>
  );
}

const styles = StyleSheet.create({
  sample: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 84,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  sampleTexts: { flex: 1 },
});
