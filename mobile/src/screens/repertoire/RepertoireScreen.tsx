import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { RepertoireEntry, RepertoireStatus } from '@ripieno/core/contracts/repertoire';
import { formatCount } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { Badge } from '../../components/Badge';
import { SearchField } from '../../components/fields/SearchField';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { RoundButton } from '../../components/RoundButton';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import type { PlaceholderProps } from '../../components/states/Placeholder';
import { usePartScores } from '../../services/library';
import { useRepertoire } from '../../services/repertoire';
import { GroupGate } from '../groups/GroupGate';
import { WorkCard } from '../works/WorkCard';
import { WorkPickerSheet } from '../works/WorkPickerSheet';
import { filterRepertoire } from './filterRepertoire';
import { listPartsWithFiles } from './PartFilesSection';
import { STATUS_LABELS, STATUS_OPTIONS, STATUS_TONES } from './statuses';

function EntryBadges({
  entry,
  partWithFileCount,
}: {
  entry: RepertoireEntry;
  partWithFileCount: number;
}): ReactNode {
  const { status, lastPlayedAt } = entry;
  return (
    <>
      {(status !== 'performed' || !lastPlayedAt) && (
        <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
      )}
      {lastPlayedAt && <Badge label={`Last played ${formatDate(lastPlayedAt, 'MMM yyyy')}`} />}
      {partWithFileCount > 0 && (
        <Badge
          tone="accent"
          icon="document-text-outline"
          label={formatCount(partWithFileCount, 'part')}
        />
      )}
    </>
  );
}

function Repertoire({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<RepertoireStatus | 'all'>('all');
  const [isPicking, setPicking] = useState(false);
  const repertoire = useRepertoire(group.id);
  const scores = usePartScores(group.id).data ?? [];
  const isManager = group.role === 'manager';
  const entries =
    repertoire.data &&
    filterRepertoire(repertoire.data, text).filter(
      (entry) => status === 'all' || entry.status === status,
    );

  function openEntry({ id }: RepertoireEntry): void {
    setPicking(false);
    navigation.navigate('RepertoireWork', { groupId: group.id, workId: id });
  }

  const action = isManager
    ? { label: 'Choose a work', onPress: () => setPicking(true) }
    : undefined;
  const empty: PlaceholderProps = repertoire.data?.length
    ? {
        icon: 'search-outline',
        title: 'No works here',
        message: 'Try another search or another tab.',
        action,
      }
    : {
        icon: 'musical-notes-outline',
        title: 'No repertoire yet',
        message: isManager
          ? 'Keep what you’re rehearsing, what you’ve played and what you’d like to try in one place.'
          : 'Works appear here when a manager adds them.',
        action,
      };

  return (
    <>
      <ListFrame
        header={
          <>
            <TitleBar title="Repertoire" subtitle={group.name}>
              {isManager && (
                <>
                  <RoundButton
                    icon="list-outline"
                    label="Edit the part list"
                    onPress={() => navigation.navigate('PartList', { groupId: group.id })}
                  />
                  <RoundButton icon="add" label="Add a work" onPress={() => setPicking(true)} />
                </>
              )}
            </TitleBar>
            <SegmentedTabs
              options={[{ value: 'all' as const, label: 'All' }, ...STATUS_OPTIONS]}
              value={status}
              onChange={setStatus}
            />
            <SearchField label="Search the repertoire" value={text} onChange={setText} />
          </>
        }
        resource={{ ...repertoire, data: entries }}
        getKey={({ id }) => id}
        empty={empty}
        renderItem={(entry) => (
          <WorkCard work={entry} onPress={() => openEntry(entry)}>
            <EntryBadges
              entry={entry}
              partWithFileCount={listPartsWithFiles(group, scores, entry.id).length}
            />
          </WorkCard>
        )}
      />
      {isPicking && (
        <WorkPickerSheet
          groupId={group.id}
          status={status === 'all' ? undefined : status}
          onPick={openEntry}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function RepertoireScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Repertoire">
      {(group) => <Repertoire group={group} />}
    </GroupGate>
  );
}
