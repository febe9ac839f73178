import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';
import { Chip } from './Chip';
import { LabeledField } from './LabeledField';

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}

/**
 * Chips for `options` of `{ value, label, icon }`. With `isMultiple`, `value` is an array. With
 * `isOptional`, tapping the selected chip gives null. `columnCount` fills rows with equal chips.
 * `minOptionWidth` instead makes as many aligned columns as fit at the current text size.
 */
export function ChoiceGroup({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  isMultiple = false,
  isOptional = false,
  columnCount,
  minOptionWidth,
  ...fieldProps
}) {
  const { fontScale } = useWindowDimensions();

  function selectOption(optionValue) {
    if (isMultiple) onChange(toggleValue(value, optionValue));
    else onChange(isOptional && optionValue === value ? null : optionValue);
  }

  const columnStyle = columnCount && [styles.column, { minWidth: `${100 / columnCount - 3}%` }];
  const gridStyle = minOptionWidth && [styles.column, { flexBasis: minOptionWidth * fontScale }];
  return (
    <LabeledField label={isLabelHidden ? null : label} {...fieldProps}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
          return (
            <Chip
              key={option.value}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              label={option.label}
              icon={option.icon}
              isSelected={isSelected}
              onPress={() => selectOption(option.value)}
              style={gridStyle ?? columnStyle}
            />
          );
        })}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
