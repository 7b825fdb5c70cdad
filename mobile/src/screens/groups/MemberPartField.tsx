import type { Part } from '@ripieno/core/contracts/groups';
import type { Membership } from '@ripieno/core/contracts/members';
import type { ReactNode } from 'react';
import { listPartOptions } from '../../components/fields/PartField';
import { SelectField } from '../../components/fields/SelectField';
import { updateMember } from '../../services/members';

/** Saves as soon as a part is chosen. */
export function MemberPartField({
  member,
  parts,
}: {
  member: Membership;
  parts: Part[];
}): ReactNode {
  return (
    <SelectField
      label="Part"
      options={listPartOptions(parts)}
      value={member.part}
      onChange={(part) => updateMember(member.groupId, member.userId, { part })}
    />
  );
}
