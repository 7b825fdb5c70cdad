import type { Assignment, Chair, Player, Section, SectionPlan } from '../contracts/chairs';
import { buildLineup, indexPlayers, isGap, type Staffing } from './lineup';

// Each function takes the sections of one work and returns them changed. None gives a player two chairs.

/** When candidates outnumber chairs, a yes sorts before no reply, and no reply before a maybe. */
const ANSWER_PRIORITY: Player['answer'][] = ['yes', null, 'maybe'];

function createChair(userId: string | null = null): Chair {
  return { userId, instrument: null, doublings: [] };
}

/** A roster-sized section with nobody in it keeps one empty chair, so that it shows as a gap. */
function setRosterChairs(section: Section, userIds: (string | null)[]): Section {
  return {
    ...section,
    chairs: (userIds.length > 0 ? userIds : [null]).map((userId) => createChair(userId)),
  };
}

export function listHolderIds(sections: Section[]): string[] {
  return sections.flatMap(({ chairs }) => chairs.flatMap(({ userId }) => userId ?? []));
}

/** Those on the roster for `part` who have not said no and hold no chair in `sections`. */
export function listFreePlayers(players: Player[], part: string, sections: Section[]): Player[] {
  const holderIds = new Set(listHolderIds(sections));
  return players.filter(
    (player) =>
      player.part === part &&
      player.isCalled &&
      player.answer !== 'no' &&
      !holderIds.has(player.userId),
  );
}

/** Replaces a work's sections. Players keep their rank in the chairs that remain. */
export function applySectionPlans(
  sections: Section[],
  plans: SectionPlan[],
  players: Player[],
): Section[] {
  return plans
    .map((plan) => {
      const current = sections.filter(({ part }) => part === plan.part);
      if (plan.isRosterSized) {
        const emptyChairs = listFreePlayers(players, plan.part, sections).map(() => null);
        return setRosterChairs({ ...plan, chairs: [] }, [
          ...listHolderIds(current),
          ...emptyChairs,
        ]);
      }
      const chairs = plan.chairs.map((chair, index) => ({
        ...chair,
        userId: current[0]?.chairs[index]?.userId ?? null,
      }));
      return { ...plan, chairs };
    })
    .filter(({ chairs }) => chairs.length > 0);
}

/**
 * Fills the gaps by part, and resizes roster-sized sections to those who can play. Players of the
 * part in other works come first and in the same order, so that nobody moves between works.
 */
export function fillSections(sections: Section[], staffing: Staffing): Section[] {
  const playersById = indexPlayers(staffing.players);
  const lineup = buildLineup(staffing);
  const rosterOrder = [...staffing.players].sort(
    (first, second) =>
      ANSWER_PRIORITY.indexOf(first.answer) - ANSWER_PRIORITY.indexOf(second.answer),
  );

  return sections.map((section) => {
    const rankedPlayers = lineup.find(({ part }) => part === section.part)?.players ?? [];
    const candidates = Array.from(new Set([...rankedPlayers, ...rosterOrder]));
    const freeIds = listFreePlayers(candidates, section.part, sections).map(({ userId }) => userId);
    if (section.isRosterSized) {
      const retainedIds = section.chairs
        .filter((chair) => !isGap(chair, playersById))
        .map(({ userId }) => userId);
      return setRosterChairs(section, [...retainedIds, ...freeIds]);
    }
    const chairs = section.chairs.map((chair) =>
      isGap(chair, playersById) ? { ...chair, userId: freeIds.shift() ?? chair.userId } : chair,
    );
    return { ...section, chairs };
  });
}

/** The index of the addressed chair: -1 for none, or the section's length for a new chair. */
function findChairIndex(section: Section, assignment: Assignment, players: Player[]): number {
  const { holderId, position, userId, itemId } = assignment;
  if (holderId) return section.chairs.findIndex((chair) => chair.userId === holderId);
  if (position) return position <= section.chairs.length ? position - 1 : -1;
  if (!userId || listHolderIds([section]).includes(userId)) return -1;

  const playersById = indexPlayers(players);
  const gapIndex = section.chairs.findIndex((chair) => isGap(chair, playersById));
  const canGrow = section.isRosterSized || itemId !== undefined;
  return gapIndex === -1 && canGrow ? section.chairs.length : gapIndex;
}

/**
 * Gives a chair to a player. Within a section the two players swap; from another section the player
 * leaves the old chair. Null when this work has no such chair.
 */
export function assignChair(
  sections: Section[],
  assignment: Assignment,
  players: Player[],
): Section[] | null {
  const { userId } = assignment;
  const target = sections.find(({ part }) => part === assignment.part);
  const targetIndex = target ? findChairIndex(target, assignment, players) : -1;
  if (!target || targetIndex === -1) return null;

  return sections.map((section) => {
    const isTarget = section === target;
    const userIds = section.chairs.map((chair) => chair.userId);
    const oldIndex = userId ? userIds.indexOf(userId) : -1;
    if (!isTarget && oldIndex === -1) return section;
    if (oldIndex !== -1) userIds[oldIndex] = isTarget ? (userIds[targetIndex] ?? null) : null;
    if (isTarget) userIds[targetIndex] = userId;

    if (!section.isRosterSized) {
      return {
        ...section,
        chairs: userIds.map((id, index) => ({
          ...(section.chairs[index] ?? createChair()),
          userId: id,
        })),
      };
    }
    // A roster-sized section closes up behind a player who leaves it. Once someone sits out, its
    // size is fixed, or the next fill would bring them back.
    const vacatedIndex = userId ? oldIndex : targetIndex;
    const remainingIds = userIds.filter((id, index) => id !== null || index !== vacatedIndex);
    const sitsOut = isTarget && listHolderIds([section]).some((id) => !userIds.includes(id));
    return { ...setRosterChairs(section, remainingIds), isRosterSized: !sitsOut };
  });
}

/** Reorders the listed players among the chairs that they hold. Other chairs stay as they are. */
export function orderSection(sections: Section[], part: string, userIds: string[]): Section[] {
  return sections.map((section) => {
    if (section.part !== part) return section;
    const holderIds = listHolderIds([section]);
    const queue = Array.from(new Set(userIds)).filter((id) => holderIds.includes(id));
    const chairs = section.chairs.map((chair) =>
      chair.userId && userIds.includes(chair.userId)
        ? { ...chair, userId: queue.shift() ?? null }
        : chair,
    );
    return { ...section, chairs };
  });
}
