import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useMyGroups } from '../../services/groups';

export function ClashBanner({ clashes }: { clashes: GroupEvent[] }): ReactNode {
  const groups = useMyGroups().data ?? [];
  const names = clashes.map(({ title, groupId }) => {
    const group = groups.find(({ id }) => id === groupId);
    return group ? `${title} (${group.name})` : title;
  });
  return (
    <Banner tone="warning" icon="warning-outline" message={`Clashes with ${names.join(' and ')}`} />
  );
}
