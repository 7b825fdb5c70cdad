import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useMyGroups } from '../../services/groups';
import { describeClashes } from './labels';

export function ClashBanner({ clashes }: { clashes: GroupEvent[] }): ReactNode {
  const message = describeClashes(clashes, useMyGroups().data);
  return <Banner tone="warning" icon="warning-outline" message={message} />;
}
