import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { LibraryWork } from '@ripieno/core/contracts/scores';
import { formatCount } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { ExpandableListCard } from '../../components/ExpandableListCard';
import { SearchField } from '../../components/fields/SearchField';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { Placeholder } from '../../components/states/Placeholder';
import { useLibraryWorks } from '../../services/library';
import { GroupGate } from '../groups/GroupGate';
import { WorkPickerSheet } from '../works/WorkPickerSheet';
import { CoverageGrid, CoverageLegend } from './CoverageGrid';
import { matchesWork, NO_MATCHES } from './labels';

const INITIAL_ROW_COUNT = 8;

function Library({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const library = useLibraryWorks(group.id);
  const [query, setQuery] = useState('');
  const [isPickerOpen, setPickerOpen] = useState(false);

  function openWork(workId: string): void {
    setPickerOpen(false);
    navigation.navigate('WorkFiles', { groupId: group.id, workId });
  }

  function renderWorks(allWorks: LibraryWork[]): ReactNode {
    if (allWorks.length === 0) {
      return (
        <Placeholder
          icon="library-outline"
          title="Start your library"
          message="Add a work, then upload all of its parts in one go."
          action={{ label: 'Add a work', onPress: () => setPickerOpen(true) }}
        />
      );
    }
    const works = allWorks.filter((work) => matchesWork(work, query));
    if (works.length === 0) return <Placeholder {...NO_MATCHES} />;
    const otherWorks = works.filter((work) => !work.isProgrammed);
    const worksWithoutFiles = otherWorks.filter((work) => work.partsWithFiles.length === 0);
    const gridProps = { parts: group.parts, onOpenWork: openWork };
    return (
      <>
        {works.length > worksWithoutFiles.length && <CoverageLegend />}
        <CoverageGrid
          title="In upcoming concerts"
          works={works.filter((work) => work.isProgrammed)}
          {...gridProps}
        />
        <CoverageGrid
          title="Repertoire"
          works={otherWorks.filter((work) => work.partsWithFiles.length > 0)}
          {...gridProps}
        />
        {worksWithoutFiles.length > 0 && (
          <>
            <SectionHeading
              title="No files yet"
              note={formatCount(worksWithoutFiles.length, 'work')}
            />
            <ExpandableListCard initialRowCount={INITIAL_ROW_COUNT}>
              {worksWithoutFiles.map(({ id, title, composer }) => (
                <ListRow key={id} title={title} subtitle={composer} onPress={() => openWork(id)} />
              ))}
            </ExpandableListCard>
          </>
        )}
      </>
    );
  }

  return (
    <>
      <DetailFrame
        isWide
        header={
          <>
            <TitleBar title="Library" subtitle={group.name}>
              <RoundButton
                icon="add"
                label="Add to the library"
                onPress={() => setPickerOpen(true)}
              />
            </TitleBar>
            {Boolean(library.data?.length) && (
              <SearchField label="Search the library" value={query} onChange={setQuery} />
            )}
          </>
        }
        resource={library}
      >
        {renderWorks}
      </DetailFrame>
      {isPickerOpen && (
        <WorkPickerSheet
          groupId={group.id}
          onPick={(work) => openWork(work.id)}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}

export function LibraryScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Library" requiresManager>
      {(group) => <Library group={group} />}
    </GroupGate>
  );
}
