import type { Chair, Player, Section } from '../contracts/chairs';
import type { Part } from '../contracts/groups';

/** The fields of a `Concert` that decide who plays. */
export interface Staffing {
  parts: Part[];
  programme: { id: string; sections: Section[] }[];
  players: Player[];
}

export interface LineupSection {
  part: string;
  /** The largest number of chairs in any one work. */
  neededCount: number;
  /** The ranks of the gaps in the work that has the most. A holder who said no leaves a gap. */
  gapPositions: number[];
  /** Principal first. With different players in different works, it can exceed `neededCount`. */
  players: Player[];
  declinedPlayers: Player[];
}

export function indexPlayers(players: Player[]): Map<string | null, Player> {
  return new Map(players.map((player) => [player.userId, player]));
}

/** True when the chair is empty or its holder said no. */
export function isGap(chair: Chair, playersById: Map<string | null, Player>): boolean {
  const holder = playersById.get(chair.userId);
  return !holder || holder.answer === 'no';
}

/** The holders of the chairs of `sections`, ordered by the best rank that each holds. */
function listHolders(sections: Section[], playersById: Map<string | null, Player>): Player[] {
  const rankedChairs = sections
    .flatMap(({ chairs }) => chairs.map(({ userId }, index) => ({ userId, index })))
    .sort((first, second) => first.index - second.index);
  const userIds = new Set(rankedChairs.map(({ userId }) => userId));
  return Array.from(userIds).flatMap((userId) => playersById.get(userId) ?? []);
}

/** Needed against assigned for each part, in one programme item or, by default, in all of them. */
export function buildLineup(
  { parts, programme, players }: Staffing,
  itemId?: string,
): LineupSection[] {
  const playersById = indexPlayers(players);
  const allSections = programme
    .filter(({ id }) => !itemId || id === itemId)
    .flatMap((item) => item.sections);

  return parts.flatMap(({ name: part }) => {
    const sections = allSections.filter((section) => section.part === part);
    if (sections.length === 0) return [];
    const holders = listHolders(sections, playersById);
    return {
      part,
      neededCount: Math.max(...sections.map(({ chairs }) => chairs.length)),
      gapPositions: sections
        .map(({ chairs }) =>
          chairs.flatMap((chair, index) => (isGap(chair, playersById) ? [index + 1] : [])),
        )
        .reduce((most, positions) => (positions.length > most.length ? positions : most)),
      players: holders.filter(({ answer }) => answer !== 'no'),
      declinedPlayers: holders.filter(({ answer }) => answer === 'no'),
    };
  });
}

/** The parts that a user plays in the programme, the one with the most works first. */
export function listPlayedParts(
  { programme }: Pick<Staffing, 'programme'>,
  userId: string,
): string[] {
  const workCounts = new Map<string, number>();
  for (const { part, chairs } of programme.flatMap((item) => item.sections)) {
    if (chairs.some((chair) => chair.userId === userId)) {
      workCounts.set(part, (workCounts.get(part) ?? 0) + 1);
    }
  }
  return Array.from(workCounts)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([part]) => part);
}
