import type { Player } from '../../contracts/chairs';
import type { Arrangement } from '../../contracts/stage';
import { fillSections, listHolderIds } from '../chairAssignment';
import type { Instrument } from '../instruments';
import { buildLineup, listPlayedParts, type Staffing } from '../lineup';
import { getPartInstrument } from '../parts';
import type { StagePlan } from './plan';

/** The seats that one part needs. */
export interface StageSection {
  part: string;
  instrument: Instrument | undefined;
  /** Principal first; null for an empty chair. */
  players: (Player | null)[];
}

/** Strings share a stand in pairs, except for the two violas or cellos of a chamber group. */
export function sharesDesks(
  instrument: Instrument | undefined,
  seatCount: number,
  arrangement: Arrangement | null,
): boolean {
  return instrument?.family === 'strings' && seatCount > (arrangement === 'chamber' ? 2 : 1);
}

function listAssignedSections(staffing: Staffing): Omit<StageSection, 'instrument'>[] {
  return buildLineup(staffing).map(({ part, neededCount, gapPositions, players: holders }) => {
    // Someone who plays several parts sits with the one that they play most.
    const players: (Player | null)[] = holders.filter(
      ({ userId }) => listPlayedParts(staffing, userId)[0] === part,
    );
    const emptyCount = neededCount - players.length;
    for (let index = 0; index < emptyCount; index++) {
      players.splice((gapPositions[index] ?? neededCount) - 1, 0, null);
    }
    return { part, players };
  });
}

/** While nobody holds a chair, previews "Fill from roster", so that a plan gets its names. */
function fillUnassignedProgramme(staffing: Staffing): Staffing {
  const { programme } = staffing;
  if (programme.some(({ sections }) => listHolderIds(sections).length > 0)) return staffing;
  return {
    ...staffing,
    programme: programme.map(({ id, sections }) => ({
      id,
      sections: fillSections(sections, staffing),
    })),
  };
}

function listRosterSections({ parts, players }: Staffing): Omit<StageSection, 'instrument'>[] {
  const available = players.filter(({ isCalled, answer }) => isCalled && answer !== 'no');
  return parts.map(({ name }) => ({
    part: name,
    players: available.filter(({ part }) => part === name),
  }));
}

/** The chairs of the programme or, while it has none, the members who have not said no. */
export function listStageSections(staffing: Staffing): StageSection[] {
  const assignedSections = listAssignedSections(fillUnassignedProgramme(staffing));
  return (assignedSections.length > 0 ? assignedSections : listRosterSections(staffing))
    .map((section) => ({ ...section, instrument: getPartInstrument(staffing.parts, section.part) }))
    .filter(({ instrument, players }) => instrument?.id !== 'conductor' && players.length > 0);
}

/** The players of `sections`, each with the part that they play in this performance. */
export function listSectionPlayers(sections: StageSection[]): Player[] {
  return sections.flatMap(({ part, players }) =>
    players.flatMap((player) => (player ? { ...player, part } : [])),
  );
}

export function listUnseatedPlayers({ markers }: StagePlan, sections: StageSection[]): Player[] {
  const seatedUserIds = new Set(markers.map(({ userId }) => userId));
  return listSectionPlayers(sections).filter(({ userId }) => !seatedUserIds.has(userId));
}
