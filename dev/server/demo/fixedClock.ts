import type { Context } from '@ripieno/backend/context';

/** Backdates whatever a service writes through the returned context. */
export function withFixedClock(context: Context, time: Date): Context {
  return { ...context, clock: { now: () => time } };
}
