import type { Concert } from '@ripieno/core/contracts/concerts';
import { groupByPart } from '@ripieno/core/music/parts';
import { listWorkSetups } from '@ripieno/core/music/stage/changeovers';
import type { StagePlan } from '@ripieno/core/music/stage/plan';
import { countEquipment, formatEquipment, type Seat } from '@ripieno/core/music/stage/seats';
import { listStageSections, listUnseatedPlayers } from '@ripieno/core/music/stage/sections';

/** A heading and its rows in the lists that follow the drawing. */
export interface ListBlock {
  heading: ListRow;
  rows: ListRow[];
}

export interface ListRow {
  text: string;
  note?: string | null;
}

export function listSectionBlocks(concert: Concert, plan: StagePlan, seats: Seat[]): ListBlock[] {
  const blocks = groupByPart(concert.parts, seats).map(({ part, items }) => ({
    heading: { text: part ?? 'Other seats', note: formatEquipment(countEquipment(items)) },
    rows: items.map(({ name, position }) => ({ text: name || 'Empty', note: position })),
  }));
  const unseatedRows = listUnseatedPlayers(plan, listStageSections(concert)).map((player) => ({
    text: player.displayName,
    note: player.part,
  }));
  return [...blocks, { heading: { text: 'Not seated' }, rows: unseatedRows }].filter(
    ({ rows }) => rows.length > 0,
  );
}

function listChangeLines(changes: string[], isFirstWork: boolean): string[] {
  if (changes.length === 0) return [isFirstWork ? 'Opening set-up: as on the plan' : 'No change'];
  return isFirstWork ? ['Opening set-up:', ...changes] : changes;
}

/** Empty when the stage stays the same throughout. */
export function listChangeoverBlocks(concert: Concert, seats: Seat[]): ListBlock[] {
  const setups = listWorkSetups(seats, concert);
  if (setups.every(({ changes }) => changes.length === 0)) return [];
  return setups.map(({ title, equipment, changes }, index) => ({
    heading: { text: `${index + 1}. ${title}` },
    rows: [
      ...listChangeLines(changes, index === 0),
      `On stage: ${formatEquipment(equipment) || 'nobody'}`,
    ].map((text) => ({ text })),
  }));
}
