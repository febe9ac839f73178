import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, IconButton, useSnackbar } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { formatMinuteCount } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import { useUpdateIdea } from '../api';
import { IdeaBanner } from './IdeaBanner';

const DAY_MINUTE_COUNT = 24 * 60;

export function IdeaCard({ idea }) {
  const { t } = useTranslation('dateIdeas');
  const { haptics } = useDeviceAdapters();
  const showSnackbar = useSnackbar();
  const update = useUpdateIdea(idea);
  const { title, saved, durationMinutes } = { ...idea, ...(update.isPending && update.variables) };
  const dayCount = Math.floor(durationMinutes / DAY_MINUTE_COUNT);

  function changeWithUndo(fieldName, value, message) {
    haptics.playSelection();
    update.mutate({ [fieldName]: value });
    showSnackbar({ message, onUndo: () => update.mutate({ [fieldName]: !value }) });
  }

  return (
    <Card style={styles.card}>
      <IdeaBanner category={idea.category}>
        {!saved && (
          <IconButton
            icon={X}
            label={t('dismiss', { title })}
            onPress={() => changeWithUndo('dismissed', true, t('dismissed'))}
          />
        )}
        <IconButton
          icon={Heart}
          color="presence"
          isIconFilled={saved}
          label={t(saved ? 'unsave' : 'save', { title })}
          onPress={() => changeWithUndo('saved', !saved, t(saved ? 'unsaved' : 'saved'))}
        />
      </IdeaBanner>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {idea.description}
        </AppText>
        <AppText variant="detailMedium" color="primary">
          {idea.reason}
        </AppText>
        <View style={styles.badges}>
          <Badge icon={Wallet} label={t(`costs.${idea.estCost}`)} />
          <Badge
            icon={Clock}
            label={dayCount ? t('days', { count: dayCount }) : formatMinuteCount(durationMinutes)}
          />
          <Badge label={t(`settings.${idea.setting}`)} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  texts: { gap: spacing.sm, padding: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
