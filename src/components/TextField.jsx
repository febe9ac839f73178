import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, spacing, textVariants, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { LabeledField } from './LabeledField';

const COUNTER_THRESHOLD = 0.8;

function CharacterCounter({ text, limit }) {
  const count = [...text].length;
  if (count < limit * COUNTER_THRESHOLD) return null;
  return (
    <AppText variant="caption" color={count > limit ? 'error' : 'secondaryText'} align="right">
      {`${count} / ${limit}`}
    </AppText>
  );
}

/** Near `characterLimit` a counter appears. Longer text is kept, for validation to report. */
export function TextField({
  label,
  isLabelHidden = false,
  value,
  onChange,
  error,
  hint,
  icon: Icon,
  trailing,
  characterLimit,
  textVariant = 'body',
  style,
  ...inputProps
}) {
  const { colors, shadows } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = textVariants[textVariant];
  const borderColor = error ? colors.error : colors[isFocused ? 'primary' : 'border'];
  return (
    <LabeledField label={isLabelHidden ? null : label} error={error} hint={hint} style={style}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor, boxShadow: shadows.card },
        ]}
      >
        {Icon && <Icon size={20} color={colors.secondaryText} style={styles.icon} />}
        <TextInput
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          style={[
            styles.input,
            { color: colors.text, fontFamily, fontSize },
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(characterLimit) && <CharacterCounter text={value ?? ''} limit={characterLimit} />}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: 6,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  icon: { flexShrink: 0, marginLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
});
