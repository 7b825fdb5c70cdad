import type { EventScope, GroupEvent } from '@ripieno/core/contracts/events';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { useNow } from '../../hooks/useNow';
import { useEvents } from '../../services/events';

/** How many later events of the series a change could extend to; 0 once `event` has started. */
export function useFollowingCount({ groupId, seriesId, startsAt }: GroupEvent): number {
  const now = useNow();
  const events = useEvents(groupId, 'upcoming').data ?? [];
  if (!seriesId || new Date(startsAt) <= now) return 0;
  return events.filter(
    (other) => other.seriesId === seriesId && new Date(other.startsAt) > new Date(startsAt),
  ).length;
}

interface ScopeFieldProps {
  followingCount: number;
  value: EventScope | undefined;
  onChange: (scope: EventScope) => void;
  hint?: string;
}

export function ScopeField({ followingCount, ...fieldProps }: ScopeFieldProps): ReactNode {
  if (followingCount === 0) return null;
  return (
    <ChoiceField<EventScope>
      label="Apply to"
      options={[
        { value: 'event', label: 'This date only' },
        { value: 'following', label: `This and the ${followingCount} after it` },
      ]}
      {...fieldProps}
    />
  );
}
