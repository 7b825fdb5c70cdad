import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';
import { fontFamilies } from '../../theme/fonts';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { defineStyles, useContentColor } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { useFieldStyles } from './fieldStyles';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
  /** A control at the end of the field. */
  accessory?: ReactNode;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  accessory,
}: SearchFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Row style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useContentColor('secondary')}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={18} color="secondary" />
        </Touchable>
      )}
      {accessory}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  box: { paddingLeft: spacing.md, borderColor: colors.divider },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  clearButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
