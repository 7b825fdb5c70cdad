import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { RepertoireEntry } from '@ripieno/core/contracts/repertoire';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { IconTile } from '../../components/IconTile';
import { LinkedText } from '../../components/LinkedText';
import { ListRow } from '../../components/ListRow';
import { confirmAction } from '../../components/overlays/confirm';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { goBack } from '../../navigation/rootNavigationRef';
import {
  removeRepertoireEntry,
  updateRepertoireEntry,
  useRepertoireEntry,
} from '../../services/repertoire';
import { GroupGate } from '../groups/GroupGate';
import { WorkHero } from '../works/WorkHero';
import { InstrumentationSection, MovementsSection } from '../works/WorkSections';
import { PartFilesSection } from './PartFilesSection';
import { STATUS_LABELS, STATUS_OPTIONS, STATUS_TONES } from './statuses';

async function confirmRemoval(groupId: string, entry: RepertoireEntry): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Remove this work?',
    message: `Your length, movements, instrumentation, edition and notes for “${entry.title}” will be lost.`,
    confirmLabel: 'Remove work',
  });
  if (!isConfirmed) return;
  await removeRepertoireEntry(groupId, entry.id);
  goBack();
}

function EntryDetails({ group, entry }: { group: Group; entry: RepertoireEntry }): ReactNode {
  const navigation = useNavigation();
  const isManager = group.role === 'manager';
  const { id: workId, status, lastPlayedAt, edition, notes } = entry;
  return (
    <>
      <WorkHero work={entry} />
      {isManager && (
        <SegmentedTabs
          options={STATUS_OPTIONS}
          value={status}
          onChange={(newStatus) => updateRepertoireEntry(group.id, workId, { status: newStatus })}
        />
      )}
      <ListCard>
        {!isManager && (
          <ListRow
            leading={<IconTile icon="musical-notes-outline" tone={STATUS_TONES[status]} />}
            title={STATUS_LABELS[status]}
          />
        )}
        <ListRow
          leading={<IconTile icon="time-outline" tone="warning" />}
          title="Last played"
          subtitle={lastPlayedAt ? formatDate(lastPlayedAt, 'd MMMM yyyy') : 'Not yet in a concert'}
        />
        {edition ? (
          <ListRow leading={<IconTile icon="book-outline" />} title="Edition" subtitle={edition} />
        ) : null}
        {!entry.isOwnWork && (
          <ListRow
            leading={<IconTile icon="people-outline" tone="woodwind" />}
            title="Who else plays it"
            onPress={() => navigation.navigate('Work', { workId })}
          />
        )}
      </ListCard>
      {notes ? (
        <>
          <SectionHeading title="Notes" />
          <Card>
            <LinkedText text={notes} />
          </Card>
        </>
      ) : null}
      <PartFilesSection group={group} entry={entry} />
      <MovementsSection movements={entry.movements} />
      <InstrumentationSection shorthand={entry.instrumentation} />
      {isManager && (
        <Button
          variant="danger"
          label="Remove from repertoire"
          onPress={() => confirmRemoval(group.id, entry)}
        />
      )}
    </>
  );
}

export function RepertoireWorkScreen({
  groupId,
  workId,
}: {
  groupId: string;
  workId: string;
}): ReactNode {
  const navigation = useNavigation();
  const resource = useRepertoireEntry(groupId, workId);
  return (
    <GroupGate groupId={groupId} title="Repertoire">
      {(group) => (
        <DetailFrame
          resource={resource}
          header={
            <TitleBar title="Repertoire" subtitle={group.name}>
              {group.role === 'manager' && resource.data && (
                <RoundButton
                  icon="create-outline"
                  label="Edit work"
                  onPress={() => navigation.navigate('RepertoireForm', { groupId, workId })}
                />
              )}
            </TitleBar>
          }
        >
          {(entry) => <EntryDetails group={group} entry={entry} />}
        </DetailFrame>
      )}
    </GroupGate>
  );
}
