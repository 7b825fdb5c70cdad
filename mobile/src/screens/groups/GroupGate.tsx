import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { Placeholder } from '../../components/states/Placeholder';
import { useGroup } from '../../services/groups';

interface GroupGateProps {
  groupId: string;
  /** The header while the group loads or access is refused. */
  title: string;
  requiresManager?: boolean;
  children: (group: Group) => ReactNode;
}

/** Renders a group's screen for those who may use it, and an explanation for others. */
export function GroupGate({
  groupId,
  title,
  requiresManager,
  children,
}: GroupGateProps): ReactNode {
  const group = useGroup(groupId);
  if (group.data && (!requiresManager || group.data.role === 'manager'))
    return children(group.data);
  return (
    <DetailFrame header={<TitleBar title={title} />} resource={group}>
      {({ name }) => (
        <Placeholder
          icon="lock-closed-outline"
          title="For managers"
          message={`Only a manager of ${name} can open this.`}
        />
      )}
    </DetailFrame>
  );
}
