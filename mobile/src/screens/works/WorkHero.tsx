import type { Work } from '@ripieno/core/contracts/works';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatLength, GENRE_LABELS } from './labels';

const SPACE_BEFORE_NICKNAME = / (?=“[^”]*”$)/;
const KEY_NAME = /\bin [A-G]\S* (major|minor)/;

/** Puts the nickname on a line of its own, and keeps the key on one line. */
function breakTitle(title: string): string {
  return title
    .replace(SPACE_BEFORE_NICKNAME, '\n')
    .replace(KEY_NAME, (key) => key.replaceAll(' ', '\u00a0'));
}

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
          {breakTitle(work.title)}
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
