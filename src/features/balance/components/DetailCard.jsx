import Brain from 'lucide-react-native/icons/brain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, EnterTransition, IconTile, ListRow } from '../../../components';
import { formatMinuteCount, formatShortName } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { classifySplit, computeSplit } from '../split';
import { CategoryBars } from './CategoryBars';

const MENTAL_LOAD_AREAS = ['admin', 'emotional'];

function MentalLoadRow({ entries }) {
  const { t } = useTranslation('balance');
  const user = useCurrentUser();
  const mentalLoadEntries = entries.filter((entry) => MENTAL_LOAD_AREAS.includes(entry.area));
  const split = computeSplit(mentalLoadEntries, user.id);
  const textKey = split.ownPercent === null ? classifySplit(split) : 'shared';
  return (
    <ListRow
      leading={<IconTile icon={Brain} />}
      overline={t('mentalLoad.title')}
      title={t(`mentalLoad.${textKey}`, {
        ...split,
        name: formatShortName(user.partner.displayName),
        duration: formatMinuteCount(split.totalMinutes),
      })}
    />
  );
}

/** `children`, the mental load and, on request, the split by area. */
export function DetailCard({ entries, weekKey, children }) {
  const { t } = useTranslation('balance');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isList style={styles.column}>
      {children}
      <MentalLoadRow entries={entries} />
      {isExpanded && (
        <EnterTransition style={styles.column}>
          <AppText variant="caption" color="secondaryText">
            {t('mentalLoad.explanation')}
          </AppText>
          <CategoryBars field="area" entries={entries} weekKey={weekKey} />
        </EnterTransition>
      )}
      <Button
        variant="text"
        size="small"
        icon={isExpanded ? ChevronUp : ChevronDown}
        label={t(isExpanded ? 'lessDetail' : 'moreDetail')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
});
