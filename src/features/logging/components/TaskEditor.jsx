import Info from 'lucide-react-native/icons/info';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  Button,
  Card,
  ChoiceGroup,
  ErrorText,
  IconButton,
  MinutesStepper,
  Notice,
} from '../../../components';
import { useCurrentUser } from '../../../session';
import { fontFamilies, spacing, useAppTheme } from '../../../theme';
import { AREAS, EntryIcon } from '../../entries';
import { DayChoice } from './DayChoice';
import { HideTitleToggle } from './HideTitleToggle';
import { TagChoice } from './TagChoice';

/** Every field of one task. `onChange` receives the changed fields. */
export function TaskEditor({ task, errors, onChange, onRemove, onMerge }) {
  const { t } = useTranslation('logging');
  const { colors } = useAppTheme();
  const { partner } = useCurrentUser();

  return (
    <Card style={[styles.card, { borderColor: colors.primary }]}>
      <View style={styles.titleRow}>
        <EntryIcon entry={task} />
        <TextInput
          aria-label={t('card.title')}
          placeholder={t('card.title')}
          placeholderTextColor={colors.secondaryText}
          value={task.title}
          onChangeText={(title) => onChange({ title })}
          returnKeyType="done"
          maxFontSizeMultiplier={2}
          style={[styles.titleInput, { color: colors.text, borderColor: colors.border }]}
        />
        {onRemove && (
          <IconButton
            variant="plain"
            icon={Trash}
            color="secondaryText"
            label={t('card.remove', { title: task.title })}
            onPress={onRemove}
          />
        )}
      </View>
      <ErrorText message={errors?.title} />
      {task.isDuplicate && <Notice icon={Info} tone="rhythm" message={t('card.duplicate')} />}
      <MinutesStepper
        value={task.minutes}
        error={errors?.minutes}
        onChange={(minutes) => onChange({ minutes })}
      />
      <DayChoice date={task.date} onChange={(date) => onChange({ date })} />
      <ChoiceGroup
        label={t('card.area')}
        columnCount={3}
        options={AREAS.map((value) => ({ value, label: t(`entries:areas.${value}`) }))}
        value={task.area}
        onChange={(area) => onChange({ area })}
      />
      <TagChoice
        tag={task.tag}
        isSuggested={task.isTagSuggested}
        onChange={(tag) => onChange({ tag })}
      />
      <HideTitleToggle
        partnerName={partner?.displayName}
        isHidden={Boolean(task.isTitleHidden)}
        onChange={(isTitleHidden) => onChange({ isTitleHidden })}
      />
      {onMerge && (
        <Button
          variant="tonal"
          size="small"
          icon={Merge}
          label={t('card.merge')}
          onPress={onMerge}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md, borderWidth: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleInput: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    borderBottomWidth: 1,
    fontFamily: fontFamilies.sansBold,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
