import { useNavigation } from '@react-navigation/native';
import type { Part } from '@ripieno/core/contracts/groups';
import type { Membership } from '@ripieno/core/contracts/members';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { updateMember } from '../../services/members';
import { describeMembership } from './labels';
import { MemberPartField } from './MemberPartField';
import { confirmRemoval, confirmRoleChange } from './membershipActions';

interface MemberSheetProps {
  member: Membership;
  parts: Part[];
  onClose: () => void;
}

/** What a manager can do with another member. */
export function MemberSheet({ member, parts, onClose }: MemberSheetProps): ReactNode {
  const navigation = useNavigation();
  const { groupId, userId, role, isGuest } = member;

  function openAttendance(): void {
    onClose();
    navigation.navigate('MemberAttendance', { groupId, userId });
  }

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <Text color="secondary">
        {describeMembership({ role, isGuest, part: null })} · joined{' '}
        {formatDate(member.joinedAt, 'MMMM yyyy')}
      </Text>
      <MemberPartField member={member} parts={parts} />
      <Button
        variant="secondary"
        icon="stats-chart-outline"
        label="See attendance"
        onPress={openAttendance}
      />
      {isGuest ? (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label="Keep as a member"
          onPress={() => updateMember(groupId, userId, { isGuest: false })}
        />
      ) : (
        <Button
          variant="secondary"
          icon="key-outline"
          label={role === 'manager' ? 'Make ordinary member' : 'Make manager'}
          onPress={() => confirmRoleChange(member)}
        />
      )}
      <Button
        variant="danger"
        label={isGuest ? 'Release from group' : 'Remove from group'}
        onPress={() => confirmRemoval(member)}
      />
    </Sheet>
  );
}
