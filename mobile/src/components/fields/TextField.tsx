import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { FieldNotes, type FieldProps } from './FieldNotes';
import { useFieldStyles } from './fieldStyles';

type InputOptions = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
>;

export interface TextFieldProps extends FieldProps, InputOptions {
  value: string | undefined;
  onChange: (value: string) => void;
}

export function TextField({
  label,
  value = '',
  onChange,
  error,
  hint,
  ...inputOptions
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldNotes error={error} hint={hint}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <TextInput
          label={label}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          error={Boolean(error)}
          style={fieldStyles.input}
          contentStyle={inputOptions.multiline && styles.multiline}
          underlineStyle={styles.underline}
          {...inputOptions}
        />
      </View>
    </FieldNotes>
  );
}

const styles = StyleSheet.create({
  underline: { display: 'none' },
  // Phones grow the field with its text. A browser would scroll the text under the label.
  multiline: { minHeight: 120, ...Platform.select({ web: { fieldSizing: 'content' } }) },
});
