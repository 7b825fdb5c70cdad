import type { Movement } from '@ripieno/core/contracts/works';
import { parseInstrumentation } from '@ripieno/core/music/shorthand/parseInstrumentation';
import { getInstrument } from '@ripieno/core/music/instruments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatLength } from './labels';

export function MovementsSection({ movements }: { movements: Movement[] }): ReactNode {
  if (movements.length === 0) return null;
  return (
    <>
      <SectionHeading title="Movements" />
      <ListCard>
        {movements.map((movement, index) => (
          <ListRow
            key={index}
            leading={
              <Text variant="label" color="accent" style={styles.number}>
                {index + 1}
              </Text>
            }
            title={movement.title}
            titleVariant="body"
            trailing={
              <Text variant="detail" color="secondary">
                {formatLength(movement)}
              </Text>
            }
          />
        ))}
      </ListCard>
    </>
  );
}

/** Spells shorthand out as one badge for each instrument. */
export function InstrumentBadges({ shorthand }: { shorthand: string }): ReactNode {
  const { chairs, strings, choirs } = parseInstrumentation(shorthand);
  const instruments = [...new Map(chairs.map((chair) => [chair.name, chair])).values()];
  if (instruments.length === 0 && !strings && choirs.length === 0) return null;
  return (
    <Row wraps>
      {instruments.map(({ name, instrument }) => {
        const count = chairs.filter((chair) => chair.name === name).length;
        return (
          <Badge
            key={name}
            tone={getInstrument(instrument)?.category}
            label={count > 1 ? `${name} × ${count}` : name}
          />
        );
      })}
      {strings && <Badge tone="strings" label="Strings" />}
      {choirs.length > 0 && (
        <Badge tone="voice" label={choirs.length > 1 ? `Choir × ${choirs.length}` : 'Choir'} />
      )}
    </Row>
  );
}

export function InstrumentationSection({ shorthand }: { shorthand: string }): ReactNode {
  if (!shorthand) return null;
  return (
    <>
      <SectionHeading title="Instrumentation" />
      <Card>
        <Text selectable>{shorthand}</Text>
        <InstrumentBadges shorthand={shorthand} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 16 } });
