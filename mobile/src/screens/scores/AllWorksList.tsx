import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ResourceList } from '../../components/frames/ListFrame';
import { SectionHeading } from '../../components/SectionHeading';
import { useMyScores } from '../../services/scores';
import { CoverRow } from './CoverRow';
import { matchesWork, NO_MATCHES } from './labels';

const NO_FILES = {
  icon: 'library-outline',
  title: 'No files yet',
  message: 'Every section’s parts and the full scores appear here once they are uploaded.',
} as const;

/** The works that have a file for any part. */
export function AllWorksList({ group, query }: { group: Group; query: string }): ReactNode {
  const navigation = useNavigation();
  const myScores = useMyScores(group.id);
  const works = myScores.data?.works.filter((work) => matchesWork(work, query));
  return (
    <ResourceList
      resource={{ ...myScores, data: works }}
      getKey={(work) => work.id}
      empty={query ? NO_MATCHES : NO_FILES}
      intro={
        <SectionHeading
          title="Works with files"
          action={{
            label: 'Repertoire',
            onPress: () => navigation.navigate('Repertoire', { groupId: group.id }),
          }}
        />
      }
      renderItem={(work) => (
        <ListCard>
          <CoverRow
            workId={work.id}
            tone="accent"
            title={work.title}

            subtitle={joinDetails(work.composer, work.catalogNo)}
            onPress={() => navigation.navigate('WorkFiles', { groupId: group.id, workId: work.id })}
          />
        </ListCard>
      )}
    />
  );
}
