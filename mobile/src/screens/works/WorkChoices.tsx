import type { Work } from '@ripieno/core/contracts/works';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatLength } from './labels';

interface WorkChoicesProps {
  heading: string;
  works: Work[];
  onChoose: (workId: string) => unknown;
}

export function WorkChoices({ heading, works, onChoose }: WorkChoicesProps): ReactNode {
  if (works.length === 0) return null;
  return (
    <Column gap="none">
      <Text variant="overline" color="secondary" role="heading">
        {heading}
      </Text>
      {works.map((work) => (
        <ListRow
          key={work.id}
          title={formatWorkTitle(work)}
          subtitle={joinDetails(work.composer, work.subtitle, formatLength(work))}
          subtitleLineLimit={2}
          trailing={<Icon name="add-circle-outline" size={24} color="accent" />}
          onPress={() => onChoose(work.id)}
        />
      ))}
    </Column>
  );
}
