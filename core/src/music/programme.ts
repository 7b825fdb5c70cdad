import { millisecondsInMinute } from 'date-fns/constants';
import type { ProgrammeItem, Soloist } from '../contracts/programmes';

/** Each composer's surname once, in programme order. */
export function listComposers(programme: ProgrammeItem[]): string[] {
  return Array.from(new Set(programme.flatMap(({ work }) => work?.composerSurname || [])));
}

export interface TimedItem<Item> {
  item: Item;
  /** The group's wall clock, `YYYY-MM-DDTHH:mm`; null after an item of unknown length. */
  startsAt: string | null;
}

interface RunningOrder<Item> {
  timedItems: TimedItem<Item>[];
  /** The sum of the known lengths, intervals and encores included. */
  totalMinutes: number;
  untimedCount: number;
  /** Null while any length is unknown. */
  finishesAt: string | null;
}

export function buildRunningOrder<Item extends ProgrammeItem>(concert: {
  startsAt: string;
  programme: Item[];
}): RunningOrder<Item> {
  const startMs = Date.parse(`${concert.startsAt.slice(0, 16)}Z`);
  let totalMinutes = 0;
  let untimedCount = 0;
  const getWallClock = (): string | null =>
    untimedCount > 0
      ? null
      : new Date(startMs + totalMinutes * millisecondsInMinute).toISOString().slice(0, 16);

  const timedItems = concert.programme.map((item) => {
    const startsAt = getWallClock();
    if (item.durationMinutes === null) untimedCount += 1;
    else totalMinutes += item.durationMinutes;
    return { item, startsAt };
  });
  return { timedItems, totalMinutes, untimedCount, finishesAt: getWallClock() };
}

/** Formats "Ada Marsh, soprano". */
export function formatSoloist({ name, role }: Soloist): string {
  return role ? `${name}, ${role}` : name;
}
