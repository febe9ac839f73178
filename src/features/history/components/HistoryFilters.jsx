import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChoiceGroup, HorizontalScroll, Sheet } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useAppTheme } from '../../../theme';
import { AREAS } from '../../entries';

/** `onChange` receives the changed filters. */
export const HistoryFilters = memo(function HistoryFilters({ userId, area, tag, onChange }) {
  const { t } = useTranslation('history');
  const { colors } = useAppTheme();
  const { id: viewerId, partner } = useCurrentUser();
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);
  const people = partner && [
    { label: t('filters.both') },
    { id: viewerId, label: t('common:you') },
    { id: partner.id, label: partner.displayName },
  ];

  function selectArea(value) {
    setIsAreaSheetOpen(false);
    onChange({ area: value === 'all' ? undefined : value });
  }

  return (
    <HorizontalScroll>
      {Boolean(tag) && (
        <Chip
          isSelected
          label={t(`entries:tags.${tag}`)}
          aria-label={t('filters.removeTag', { tagName: t(`entries:tags.${tag}`) })}
          trailing={<X size={16} color={colors.primary} />}
          onPress={() => onChange({ tag: undefined })}
        />
      )}
      {people?.map(({ id, label }) => (
        <Chip
          key={id ?? 'both'}
          role="radio"
          aria-checked={id === userId}
          label={label}
          isSelected={id === userId}
          onPress={() => onChange({ userId: id })}
          style={styles.personChip}
        />
      ))}
      <Chip
        label={area ? t(`entries:areas.${area}`) : t('filters.area')}
        isSelected={Boolean(area)}
        trailing={<ChevronDown size={16} color={area ? colors.primary : colors.text} />}
        onPress={() => setIsAreaSheetOpen(true)}
      />
      <Sheet
        title={t('filters.area')}
        isOpen={isAreaSheetOpen}
        onClose={() => setIsAreaSheetOpen(false)}
      >
        <ChoiceGroup
          label={t('filters.area')}
          isLabelHidden
          columnCount={3}
          options={[
            ...AREAS.map((value) => ({ value, label: t(`entries:areas.${value}`) })),
            { value: 'all', label: t('filters.allAreas') },
          ]}
          value={area ?? 'all'}
          onChange={selectArea}
        />
      </Sheet>
    </HorizontalScroll>
  );
});

const styles = StyleSheet.create({
  personChip: { maxWidth: 140 },
});
