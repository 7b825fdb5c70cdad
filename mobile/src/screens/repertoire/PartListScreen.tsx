import type { Group, Part } from '@ripieno/core/contracts/groups';
import { getPartCategory } from '@ripieno/core/music/parts';
import { formatCount } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { ReorderList } from '../../components/ReorderList';
import { Text } from '../../components/Text';
import { useMembers } from '../../services/members';
import { reorderParts } from '../../services/parts';
import { GroupGate } from '../groups/GroupGate';
import { PartSheet } from './PartSheets';

function PartList({ group }: { group: Group }): ReactNode {
  const [openSheet, setOpenSheet] = useState<{ part?: Part } | null>(null);
  const members = useMembers(group.id).data ?? [];

  function renderPart(part: Part): ReactNode {
    const memberCount = members.filter((member) => member.part === part.name).length;
    return (
      <ListRow
        title={part.name}
        trailing={
          memberCount > 0 && (
            <Badge
              label={formatCount(memberCount, 'member')}
              tone={getPartCategory(group.parts, part.name)}
            />
          )
        }
        onPress={() => setOpenSheet({ part })}
      />
    );
  }

  return (
    <ScrollFrame
      header={<TitleBar title="Parts" subtitle={group.name} />}
      footer={<Button icon="add" label="Add a part" onPress={() => setOpenSheet({})} />}
    >
      <Text variant="detail" color="secondary">
        Rosters, roll calls and programmes follow this order. Tap a part to rename or delete it.
      </Text>
      {group.parts.length > 0 && (
        <ListCard>
          <ReorderList
            items={group.parts}
            getKey={({ id }) => id}
            getLabel={({ name }) => name}
            renderItem={renderPart}
            onReorder={(parts) => reorderParts(group.id, parts)}
          />
        </ListCard>
      )}
      {openSheet && (
        <PartSheet group={group} part={openSheet.part} onClose={() => setOpenSheet(null)} />
      )}
    </ScrollFrame>
  );
}

export function PartListScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Parts" requiresManager>
      {(group) => <PartList group={group} />}
    </GroupGate>
  );
}
