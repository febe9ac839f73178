import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { formatMinuteCount } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { AREAS, TAGS } from '../../entries';
import { computeSplit } from '../split';
import { HistoryLink } from './HistoryLink';
import { SplitBar } from './SplitBar';

const ROW_HEIGHT = 44;

const CATEGORIES_BY_FIELD = {
  tag: { values: TAGS, labelPrefix: 'tags' },
  area: { values: AREAS, labelPrefix: 'areas' },
};

/** One bar for each value of the entry `field`, which is 'tag' or 'area'. */
export function CategoryBars({ field, entries, weekKey }) {
  const { t } = useTranslation('entries');
  const user = useCurrentUser();
  const { values, labelPrefix } = CATEGORIES_BY_FIELD[field];
  const rows = values.map((value) => {
    const categoryEntries = entries.filter((entry) => entry[field] === value);
    const label = t(`${labelPrefix}.${value}`);
    return { value, label, split: computeSplit(categoryEntries, user.id) };
  });
  const scaleMinutes = Math.max(...rows.map((row) => row.split.totalMinutes));

  return (
    <View>
      {rows.map(({ value, label, split }) => (
        <HistoryLink
          key={value}
          label={label}
          split={split}
          filters={{ weekKey, [field]: value }}
          hitSlop={(MIN_TOUCH_SIZE - ROW_HEIGHT) / 2}
          style={styles.row}
        >
          <View style={styles.texts}>
            <AppText variant="detailMedium" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="detail" color="secondaryText">
              {formatMinuteCount(split.totalMinutes)}
            </AppText>
          </View>
          <SplitBar split={split} scaleMinutes={scaleMinutes} height={8} />
        </HistoryLink>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: spacing.xs, minHeight: ROW_HEIGHT },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
});
