import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { Membership } from '@ripieno/core/contracts/members';
import { formatCount } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { SelectSheet } from '../../components/fields/SelectField';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { HeroCard } from '../../components/HeroCard';
import { MenuCard } from '../../components/MenuCard';
import { Text } from '../../components/Text';
import { useMembers, useMyMembership } from '../../services/members';
import { useUserId } from '../../stores/session';
import { GroupGate } from './GroupGate';
import { describeMembership } from './labels';
import { MemberPartField } from './MemberPartField';
import {
  confirmDissolution,
  confirmHandover,
  confirmLeaving,
  confirmSteppingDown,
} from './membershipActions';

const TITLE = 'My membership';

function HandoverButton({ candidates }: { candidates: Membership[] }): ReactNode {
  const [isChoosing, setChoosing] = useState(false);

  async function chooseSuccessor(userId: string): Promise<void> {
    const successor = candidates.find((candidate) => candidate.userId === userId);
    if (successor) await confirmHandover(successor);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="swap-horizontal"
        label="Hand over the group"
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <SelectSheet
          label="Who takes over?"
          options={candidates.map((member) => ({
            value: member.userId,
            label: member.displayName,
            detail: describeMembership(member),
          }))}
          value={null}
          onChange={chooseSuccessor}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function ExitActions({
  group,
  self,
  otherMembers,
}: {
  group: Group;
  self: Membership;
  otherMembers: Membership[];
}): ReactNode {
  if (otherMembers.length === 0)
    return (
      <Button variant="danger" label="Dissolve group" onPress={() => confirmDissolution(group)} />
    );
  if (!otherMembers.some(({ role }) => role === 'manager')) {
    return (
      <>
        <HandoverButton candidates={otherMembers} />
        <Text variant="caption" color="secondary" isCentered>
          You are the only manager, so name a successor before you leave. A group can be dissolved
          by its last member.
        </Text>
      </>
    );
  }
  return (
    <>
      {self.role === 'manager' && (
        <Button
          variant="secondary"
          label="Step down as manager"
          onPress={() => confirmSteppingDown(self)}
        />
      )}
      <Button
        variant="danger"
        label="Leave group"
        onPress={() => confirmLeaving(group, self.userId)}
      />
    </>
  );
}

function MyMembership({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const myUserId = useUserId();
  const groupId = group.id;
  const otherMembers = useMembers(groupId).data?.filter(({ userId }) => userId !== myUserId) ?? [];
  return (
    <DetailFrame header={<TitleBar title={TITLE} />} resource={useMyMembership(groupId)}>
      {(self) => (
        <>
          <HeroCard>
            <Text variant="display" color="onSolid">
              {group.name}
            </Text>
            <Text color="onSolid">{describeMembership(self)}</Text>
          </HeroCard>
          {!self.isGuest && <MemberPartField member={self} parts={group.parts} />}
          <MenuCard
            items={[
              {
                icon: 'people-outline',
                title: formatCount(group.memberCount, 'member'),
                onPress: () => navigation.navigate('Members', { groupId }),
              },
              {
                icon: 'globe-outline',
                title: 'Group page',
                onPress: () => navigation.navigate('GroupPage', { groupId }),
              },
            ]}
          />
          <ExitActions group={group} self={self} otherMembers={otherMembers} />
        </>
      )}
    </DetailFrame>
  );
}

export function MembershipScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title={TITLE}>
      {(group) => <MyMembership group={group} />}
    </GroupGate>
  );
}
