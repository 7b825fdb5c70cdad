import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { Membership } from '@ripieno/core/contracts/members';
import { getPartCategory, groupByPart } from '@ripieno/core/music/parts';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/Card';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { confirmAction } from '../../components/overlays/confirm';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { removeMember, useMembers } from '../../services/members';
import { useUserId } from '../../stores/session';
import { GroupGate } from './GroupGate';
import { describeMembership } from './labels';

async function confirmRemoval({ groupId, userId, displayName }: Membership): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Remove ${displayName}?`,
    message:
      'They lose the schedule and the music at once, and can’t rejoin with the current code.',
    confirmLabel: 'Remove member',
  });
  if (isConfirmed) await removeMember(groupId, userId);
}

function Roster({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const userId = useUserId();
  const members = useMembers(group.id);
  const isManager = group.role === 'manager';
  return (
    <ListFrame
      header={
        <TitleBar title="Members" subtitle={group.name}>
          {isManager && (
            <RoundButton
              icon="person-add-outline"
              label="Invite members"
              onPress={() => navigation.navigate('Invite', { groupId: group.id })}
            />
          )}
        </TitleBar>
      }
      resource={{ ...members, data: members.data && groupByPart(group.parts, members.data) }}
      getKey={({ part }) => part ?? ''}
      empty={{
        icon: 'people-outline',
        title: 'No members',
        message: 'Share the invite code to bring people in.',
      }}
      renderItem={({ part, items }) => (
        <>
          <SectionHeading title={part ?? 'No part yet'} note={String(items.length)} />
          <ListCard>
            {items.map((member) => (
              <ListRow
                key={member.id}
                leading={
                  <Avatar name={member.displayName} tone={getPartCategory(group.parts, part)} />
                }
                title={member.displayName}
                subtitle={describeMembership({ ...member, part: null })}
                accessory={
                  isManager &&
                  member.userId !== userId && (
                    <RoundButton
                      surface="card"
                      icon="person-remove-outline"
                      label={`Remove ${member.displayName}`}
                      onPress={() => confirmRemoval(member)}
                    />
                  )
                }
              />
            ))}
          </ListCard>
        </>
      )}
    />
  );
}

export function RosterScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Members">
      {(group) => <Roster group={group} />}
    </GroupGate>
  );
}
