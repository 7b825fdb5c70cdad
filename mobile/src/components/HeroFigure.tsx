import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from './HeroCard';
import { Column } from './Stack';
import { Text } from './Text';

interface HeroFigureProps {
  label: string;
  value: string;
  detail: string;
  children?: ReactNode;
}

/** A hero card around one large figure. */
export function HeroFigure({ label, value, detail, children }: HeroFigureProps): ReactNode {
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="overline" color="onSolid">
          {label}
        </Text>
        <Text variant="title" color="onSolid" style={styles.value}>
          {value}
        </Text>
        <Text color="onSolid">{detail}</Text>
      </Column>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ value: { fontSize: 36, lineHeight: 44 } });
