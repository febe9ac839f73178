import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Leaf from 'lucide-react-native/icons/leaf';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '../../../components';
import { spacing } from '../../../theme';

const TILES_BY_GROUP = {
  today: { icon: Sun, tone: 'primary' },
  later: { icon: CalendarDays, tone: 'rhythm' },
  anytime: { icon: Leaf, tone: 'care' },
  done: { icon: CheckCheck, tone: 'neutral' },
};

export function TodoGroupHeading({ groupKey }) {
  const { t } = useTranslation('todos');
  return (
    <View style={styles.heading}>
      <IconTile {...TILES_BY_GROUP[groupKey]} size={30} />
      <AppText role="heading" variant="title">
        {t(`groups.${groupKey}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingBottom: spacing.sm },
});
