import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../hooks/useLayout';
import { spacing } from '../theme/tokens';
import { Button, type ButtonAction } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** A figure at the right, such as "2 of 4". */
  note?: string;
  action?: ButtonAction;
}

export function SectionHeading({ title, note, action }: SectionHeadingProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row justify="space-between" wraps={isLargeText} style={styles.heading}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {note ? (
        <Text variant="label" color="accent">
          {note}
        </Text>
      ) : null}
      {action && <Button variant="link" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  // The touch target overlaps the gaps around the heading instead of adding to them.
  action: { marginVertical: -11, marginRight: -spacing.xs },
});
