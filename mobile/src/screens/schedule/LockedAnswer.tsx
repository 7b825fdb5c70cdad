import type { GroupEvent } from '@ripieno/core/contracts/events';
import { hasEnded, isRsvpLocked } from '@ripieno/core/rules/locks';
import type { ReactNode } from 'react';
import { IconText } from '../../components/IconText';
import { useMyMembership } from '../../services/members';
import type { ContentColor } from '../../theme/useTheme';

function describeLockedAnswer(event: GroupEvent, joinedAt: string | undefined, now: Date): string {
  // Someone who joined after the start never had the chance to reply.
  if (!event.myAnswer && joinedAt && isRsvpLocked(event.startsAt, new Date(joinedAt))) {
    return 'Answers are closed.';
  }
  const reply = event.myAnswer ? `You said ${event.myAnswer}.` : 'You didn’t reply.';
  return hasEnded(event, now) ? reply : `Answers are closed. ${reply}`;
}

interface LockedAnswerProps {
  event: GroupEvent;
  now: Date;
  color: ContentColor;
}

/** The user's answer to an event that has started. */
export function LockedAnswer({ event, now, color }: LockedAnswerProps): ReactNode {
  const joinedAt = useMyMembership(event.groupId).data?.joinedAt;
  const text = describeLockedAnswer(event, joinedAt, now);
  return <IconText icon="lock-closed-outline" text={text} color={color} />;
}
