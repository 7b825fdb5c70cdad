import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button, type ButtonAction } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

export interface PlaceholderProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next step. */
  action?: ButtonAction;
}

/** Rendered when content is empty or could not be loaded. */
export function Placeholder({ icon, title, message, action }: PlaceholderProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} size={56} />
      <Text variant="subtitle" role="heading" isCentered>
        {title}
      </Text>
      <Text color="secondary" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.xs },
});
