import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import { Column, Row } from '../Stack';

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label="Loading" accessible>
      {Array.from({ length: cardCount }, (_unused, index) => (
        <Card key={index} style={{ opacity: 1 - index / (cardCount + 1) }}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column gap="sm" fills>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tile: { width: 48, height: 52, borderRadius: radii.control, backgroundColor: colors.control },
  line: { width: '70%', height: 12, borderRadius: radii.pill, backgroundColor: colors.divider },
  shortLine: { width: '45%' },
}));
