import { type CSSProperties, useState } from 'react';
import { View } from 'react-native';
import { textVariants } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import type * as Native from './DateTimeField';
import { FieldNotes } from './FieldNotes';
import { useFieldStyles } from './fieldStyles';

export const DateTimeField: typeof Native.DateTimeField = ({
  mode,
  label,
  value = '',
  onChange,
  isOptional,
  minDate,
  maxDate,
  error,
  hint,
}) => {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setFocused] = useState(false);
  const inputStyle: CSSProperties = {
    width: '100%',
    height: 24,
    padding: 0,
    border: 'none',
    outline: 'none',
    background: 'none',
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: textVariants.field.fontFamily,
    fontSize: textVariants.field.fontSize,
  };
  return (
    <FieldNotes error={error} hint={hint}>
      <label>
        <View
          style={[
            fieldStyles.box,
            fieldStyles.padded,
            isFocused && fieldStyles.focused,
            Boolean(error) && fieldStyles.invalid,
          ]}
        >
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <input
            type={mode}
            value={value}
            min={minDate}
            max={maxDate}
            required={!isOptional}
            onChange={(event) => onChange(event.target.value)}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={inputStyle}
          />
        </View>
      </label>
    </FieldNotes>
  );
};
