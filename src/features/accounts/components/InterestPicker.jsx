import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ChoiceGroup, IconButton, TextField } from '../../../components';
import { capitalizeText } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import {
  isSameInterest,
  MAX_INTEREST_COUNT,
  MAX_INTEREST_LENGTH,
  mergeInterests,
  parseInterests,
} from '../interests';
import { PRESET_INTEREST_ICONS, PRESET_INTERESTS } from '../presetInterests';

const COLLAPSED_PRESET_COUNT = 12;

/** `onAdd(interests)` returns whether they were accepted. */
function CustomInterestField({ onAdd }) {
  const { t } = useTranslation('accounts');
  const [text, setText] = useState('');
  const interests = parseInterests(text);
  const isTooLong = interests.some((interest) => interest.length > MAX_INTEREST_LENGTH);

  function addInterests() {
    if (interests.length > 0 && !isTooLong && onAdd(interests)) setText('');
  }

  return (
    <TextField
      label={t('interests.customLabel')}
      isLabelHidden
      placeholder={t('interests.customLabel')}
      value={text}
      onChange={setText}
      error={isTooLong && t('common:validation.textTooLong', { maximum: MAX_INTEREST_LENGTH })}
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={addInterests}
      onEndEditing={addInterests}
      trailing={
        <IconButton
          variant="filled"
          icon={Plus}
          label={t('interests.add')}
          disabled={interests.length === 0}
          onPress={addInterests}
        />
      }
    />
  );
}

/** Chips for the preset interests and the user's own. `value` is an array of strings. */
export function InterestPicker({ value, onChange, error }) {
  const { t } = useTranslation('accounts');
  const [isExpanded, setIsExpanded] = useState(false);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const presets = isExpanded ? PRESET_INTERESTS : PRESET_INTERESTS.slice(0, COLLAPSED_PRESET_COUNT);

  function changeInterests(interests) {
    const isAccepted = interests.length <= MAX_INTEREST_COUNT;
    setIsOverLimit(!isAccepted);
    if (isAccepted) onChange(interests);
    return isAccepted;
  }

  function buildOption(interest) {
    const selectedInterest = value.find((item) => isSameInterest(item, interest));
    const presetIcon = PRESET_INTEREST_ICONS.get(interest);
    return {
      value: selectedInterest ?? interest,
      label: presetIcon ? t(`interests.presets.${interest}`) : capitalizeText(interest),
      icon: selectedInterest ? Check : presetIcon,
    };
  }

  return (
    <View style={styles.picker}>
      <ChoiceGroup
        isMultiple
        label={t('interests.label')}
        accessory={
          <AppText variant="caption" color="secondaryText">
            {t('interests.count', { selectedCount: value.length, maximum: MAX_INTEREST_COUNT })}
          </AppText>
        }
        options={mergeInterests(presets, value).map(buildOption)}
        value={value}
        onChange={changeInterests}
        error={isOverLimit ? t('interests.limit', { maximum: MAX_INTEREST_COUNT }) : error}
      />
      {isExpanded ? (
        <CustomInterestField
          onAdd={(interests) => changeInterests(mergeInterests(value, interests))}
        />
      ) : (
        <Button
          variant="tonal"
          size="small"
          icon={Plus}
          label={t('interests.more')}
          onPress={() => setIsExpanded(true)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  more: { alignSelf: 'flex-start' },
});
