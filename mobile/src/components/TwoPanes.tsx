import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWideWindow } from '../hooks/useLayout';
import { spacing } from '../theme/tokens';
import { Column } from './Stack';

/** Two columns of cards: side by side on a wide window, and one above the other on a phone. */
export function TwoPanes({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const isWide = useIsWideWindow();
  return (
    <Column style={isWide && styles.wide}>
      <Column fills={isWide}>{children[0]}</Column>
      <Column fills={isWide}>{children[1]}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ wide: { flexDirection: 'row', gap: spacing.xl } });
