import type { Section } from '../../contracts/chairs';
import type { Concert } from '../../contracts/concerts';
import { groupByPart } from '../parts';
import { countEquipment, type Equipment, formatEquipment, type Seat } from './seats';

/** The stage during one work of the programme. */
export interface WorkSetup {
  itemId: string;
  title: string;
  equipment: Equipment;
  unusedSeats: Seat[];
  /**
   * What differs from the previous work, for example "Trombone: add 3 chairs and 3 stands" or, for
   * the first work, from the plan as drawn.
   */
  changes: string[];
}

function findPlayedPart(sections: Section[], { userId }: Seat): string | undefined {
  if (!userId) return undefined;
  return sections.find(({ chairs }) => chairs.some((chair) => chair.userId === userId))?.part;
}

/** A seat about which the instrumentation says nothing is used in every work. */
function isSeatUsed(seat: Seat, workSections: Section[], allSections: Section[]): boolean {
  if (workSections.length === 0) return true;
  if (findPlayedPart(allSections, seat)) return findPlayedPart(workSections, seat) !== undefined;
  if (!allSections.some(({ part }) => part === seat.part)) return true;
  const section = workSections.find(({ part }) => part === seat.part);
  if (!section) return false;
  return seat.name !== '' || section.isRosterSized || (seat.rank ?? 0) <= section.chairs.length;
}

function formatIncrease(from: Equipment, to: Equipment): string {
  return formatEquipment(
    {
      chairCount: to.chairCount - from.chairCount,
      standCount: to.standCount - from.standCount,
      singerCount: to.singerCount - from.singerCount,
    },
    ' and ',
  );
}

function describeSectionOpening(plannedSeats: Seat[], seats: Seat[]): string | null {
  const omitted = formatIncrease(countEquipment(seats), countEquipment(plannedSeats));
  return omitted ? `start without ${omitted}` : null;
}

function describeSectionChange(previousSeats: Seat[], seats: Seat[]): string | null {
  const previous = countEquipment(previousSeats);
  const current = countEquipment(seats);
  const isChoir = previous.singerCount + current.singerCount > 0;
  const added = formatIncrease(previous, current);
  const removed = formatIncrease(current, previous);
  const instructions = [
    added && (isChoir ? `${added} on` : `add ${added}`),
    removed && (isChoir ? `${removed} off` : `remove ${removed}`),
  ];
  return instructions.filter(Boolean).join(', ') || null;
}

export function listWorkSetups(
  seats: Seat[],
  { parts, programme }: Pick<Concert, 'parts' | 'programme'>,
): WorkSetup[] {
  const allSections = programme.flatMap(({ sections }) => sections);
  const seatsByPart = groupByPart(parts, seats);
  const works = programme.flatMap(({ id, work, sections }) =>
    work ? { itemId: id, title: work.title, sections } : [],
  );
  const filterUsed = (candidates: Seat[], sections: Section[]): Seat[] =>
    candidates.filter((seat) => isSeatUsed(seat, sections, allSections));

  return works.map(({ itemId, title, sections }, index) => {
    const usedSeats = filterUsed(seats, sections);
    // No sections means every seat, so the first work is compared with the plan as drawn.
    const previousSections = works[index - 1]?.sections ?? [];
    const describeSection = index === 0 ? describeSectionOpening : describeSectionChange;
    const equipmentChanges = seatsByPart.flatMap(({ part, items }) => {
      const change = describeSection(
        filterUsed(items, previousSections),
        filterUsed(items, sections),
      );
      return change ? `${part ?? 'Other seats'}: ${change}` : [];
    });
    const partChanges = usedSeats.flatMap((seat) => {
      const part = findPlayedPart(sections, seat);
      return seat.name && part && part !== seat.part ? `${seat.name} plays ${part}` : [];
    });
    return {
      itemId,
      title,
      equipment: countEquipment(usedSeats),
      unusedSeats: seats.filter((seat) => !usedSeats.includes(seat)),
      changes: [...equipmentChanges, ...partChanges],
    };
  });
}
