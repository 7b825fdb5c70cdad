import { normalizeInviteCode } from '@ripieno/core/rules/inviteCode';
import { type ReactNode, useEffect, useRef } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { radii, spacing, textVariants } from '../../theme/tokens';
import { defineStyles, useContentColor } from '../../theme/useTheme';
import { FieldNotes, type FieldProps } from './FieldNotes';

interface CodeFieldProps extends FieldProps {
  length: number;
  type: 'numeric' | 'alphanumeric';
  value: string;
  onChange: (value: string) => void;
  onComplete: () => unknown;
}

/** One cell for each character. A pasted code may contain spaces, hyphens and lower case. */
export function CodeField({
  label,
  length,
  type,
  value,
  onChange,
  onComplete,
  error,
  hint,
}: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<OtpInputRef>(null);
  useEffect(() => inputRef.current?.setValue(value), [value]);

  function handleChangeText(text: string): void {
    const code = normalizeInviteCode(text)
      .replace(type === 'numeric' ? /\D/g : /[^A-Z\d]/g, '')
      .slice(0, length);
    onChange(code);
    if (code.length === length && code !== value) onComplete();
  }

  return (
    <FieldNotes error={error} hint={hint}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={length}
        type={type}
        hideStick
        focusColor={useContentColor('accent')}
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        textInputProps={{
          'aria-label': label,
          value,
          onChangeText: handleChangeText,
          maxLength: undefined,
          autoCapitalize: 'characters',
          autoCorrect: false,
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: styles.cell,
          focusedPinCodeContainerStyle: styles.focusedCell,
          pinCodeTextStyle: styles.character,
        }}
      />
    </FieldNotes>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  cells: { gap: spacing.xs },
  cell: {
    flex: 1,
    width: 'auto',
    height: 54,
    borderRadius: radii.control - 4,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.field,
  },
  focusedCell: { borderWidth: 2 },
  character: { ...textVariants.subtitle, color: colors.text },
}));
