import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Column } from '../Stack';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** Puts a field's error, or else its hint, below it. */
export function FieldNotes({
  error,
  hint,
  children,
}: Omit<FieldProps, 'label'> & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      {children}
      {error ? (
        <Text variant="label" color="negative" role="alert" style={styles.note}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary" style={styles.note}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
