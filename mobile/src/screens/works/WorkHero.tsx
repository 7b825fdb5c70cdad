import type { Work } from '@ripieno/core/contracts/works';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatLength, GENRE_LABELS } from './labels';

const SPACE_BEFORE_NICKNAME = / (?=“[^”]*”$)/;

export function WorkHero({ work }: { work: Work }): ReactNode {
  const details = [
    work.catalogNo ?? '',
    work.genre ? GENRE_LABELS[work.genre] : '',
    formatLength(work),
  ].filter(Boolean);
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="overline" color="onSolid">
          {work.composer}
        </Text>
        <Text variant="display" color="onSolid" role="heading">
          {work.title.replace(SPACE_BEFORE_NICKNAME, '\n')}
        </Text>
        {work.subtitle ? <Text color="onSolid">{work.subtitle}</Text> : null}
      </Column>
      {details.length > 0 && (
        <Row wraps>
          {details.map((fact) => (
            <Badge key={fact} tone="onSolid" label={fact} />
          ))}
        </Row>
      )}
    </HeroCard>
  );
}
