import type { ReactNode } from 'react';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldNotes, type FieldProps } from './FieldNotes';
import { useFieldStyles } from './fieldStyles';

interface PickerButtonProps extends FieldProps {
  valueText: string | undefined;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerButton({
  label,
  valueText,
  icon,
  onPress,
  error,
  hint,
}: PickerButtonProps): ReactNode {
  const fieldStyles = useFieldStyles();
  return (
    <FieldNotes error={error} hint={hint}>
      <Touchable
        onPress={onPress}
        style={[fieldStyles.box, fieldStyles.padded, Boolean(error) && fieldStyles.invalid]}
      >
        <Row>
          <Column gap="none" fills>
            <Text variant={valueText ? 'caption' : 'field'} color="secondary">
              {label}
            </Text>
            {valueText ? <Text variant="field">{valueText}</Text> : null}
          </Column>
          <Icon name={icon} size={18} color="secondary" />
        </Row>
      </Touchable>
    </FieldNotes>
  );
}
