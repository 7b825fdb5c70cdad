import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { Membership } from '@ripieno/core/contracts/members';
import { getPartCategory, groupByPart } from '@ripieno/core/music/parts';
import { formatCount, matchesQuery } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/Card';
import { NO_PART_LABEL } from '../../components/fields/PartField';
import { SearchField } from '../../components/fields/SearchField';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { useMembers } from '../../services/members';
import { useUserId } from '../../stores/session';
import { GroupGate } from './GroupGate';
import { describeMembership } from './labels';
import { MemberSheet } from './MemberSheet';

function Roster({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const myUserId = useUserId();
  const members = useMembers(group.id);
  const [query, setQuery] = useState('');
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);

  const isManager = group.role === 'manager';
  const selectedMember = members.data?.find(({ userId }) => userId === selectedUserId);
  const matches = members.data?.filter((member) =>
    matchesQuery(`${member.displayName} ${describeMembership(member)}`, query),
  );
  const guestsToReview = matches?.filter((member) => isManager && member.isGuestReviewDue) ?? [];

  function getPressHandler({ userId }: Membership): (() => void) | undefined {
    if (userId === myUserId) return () => navigation.navigate('Membership', { groupId: group.id });
    return isManager ? () => setSelectedUserId(userId) : undefined;
  }

  function renderSection(title: string, sectionMembers: Membership[]): ReactNode {
    return (
      <>
        <SectionHeading title={title} note={String(sectionMembers.length)} />
        <ListCard>
          {sectionMembers.map((member) => (
            <ListRow
              key={member.id}
              leading={
                <Avatar
                  name={member.displayName}
                  photoRef={member.avatarRef}
                  tone={getPartCategory(group.parts, member.part)}
                />
              }
              title={member.displayName}
              subtitle={
                member.role === 'manager' || member.isGuest
                  ? describeMembership({ ...member, part: null })
                  : undefined
              }
              onPress={getPressHandler(member)}
            />
          ))}
        </ListCard>
      </>
    );
  }

  return (
    <>
      <ListFrame
        header={
          <>
            <TitleBar title={formatCount(group.memberCount, 'member')} subtitle={group.name}>
              {isManager && (
                <RoundButton
                  icon="person-add-outline"
                  label="Invite members"
                  onPress={() => navigation.navigate('Invite', { groupId: group.id })}
                />
              )}
            </TitleBar>
            <SearchField label="Search by name or part" value={query} onChange={setQuery} />
          </>
        }
        intro={
          guestsToReview.length > 0 && renderSection('Guests to keep or release', guestsToReview)
        }
        resource={{ ...members, data: matches && groupByPart(group.parts, matches) }}
        getKey={({ part }) => part ?? ''}
        empty={{
          icon: 'search-outline',
          title: 'Nobody matches',
          message: 'Check the spelling, or search for a part.',
        }}
        renderItem={({ part, items }) => renderSection(part ?? NO_PART_LABEL, items)}
      />
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          parts={group.parts}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </>
  );
}

export function RosterScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Members">
      {(group) => <Roster group={group} />}
    </GroupGate>
  );
}
