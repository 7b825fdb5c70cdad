import type { GroupEvent } from '../contracts/events';

/** When a player has to be there: the call, or else the start. */
export function getArrivalMs(event: GroupEvent): number {
  return Date.parse(event.callAt ?? event.startsAt);
}

/**
 * For each event id, the other events that overlap it. Only events that the user is called to and
 * has not declined can clash.
 */
export function findClashes(events: GroupEvent[]): Map<string, GroupEvent[]> {
  const commitments = events
    .filter((event) => event.isCalled && !event.isCancelled && event.myAnswer !== 'no')
    .sort((first, second) => getArrivalMs(first) - getArrivalMs(second));
  const clashes = new Map<string, GroupEvent[]>();
  const addClash = (event: GroupEvent, other: GroupEvent): unknown =>
    clashes.set(event.id, [...(clashes.get(event.id) ?? []), other]);

  let runningEvents: GroupEvent[] = [];
  for (const event of commitments) {
    runningEvents = runningEvents.filter(({ endsAt }) => Date.parse(endsAt) > getArrivalMs(event));
    for (const other of runningEvents) {
      addClash(event, other);
      addClash(other, event);
    }
    runningEvents.push(event);
  }
  return clashes;
}
