import type { WorkRow } from '@ripieno/backend/services/catalogue/workRows';
import type { PastConcertInput } from '@ripieno/core/contracts/history';
import { format } from 'date-fns/format';
import { nextSaturday } from 'date-fns/nextSaturday';
import { subMonths } from 'date-fns/subMonths';
import { getStableRandom } from './random';

const MONTHS_BETWEEN_CONCERTS = 4;

type WorkFilter = (work: WorkRow) => boolean;

const isOpener: WorkFilter = ({ genre, title, durationMinutes }) =>
  genre === 'orchestral' &&
  (durationMinutes ?? 99) <= 14 &&
  !/Concerto|Symphony|Christmas|Sleigh/.test(title);
const isConcerto: WorkFilter = ({ title, durationMinutes }) =>
  / Concerto/.test(title) && (durationMinutes ?? 0) >= 20;
const isSymphony: WorkFilter = ({ genre, title }) =>
  genre === 'orchestral' && title.startsWith('Symphony');
const isAnthem: WorkFilter = ({ genre, durationMinutes }) =>
  genre === 'vocal' && (durationMinutes ?? 99) <= 12;
const isChoralWork: WorkFilter = ({ genre, durationMinutes }) =>
  genre === 'vocal' && durationMinutes !== null && durationMinutes >= 20 && durationMinutes <= 70;
const isBandWork: WorkFilter = ({ genre }) => genre === 'band';
const isStringWork: WorkFilter = ({ title }) =>
  /Strings|Holberg|St Paul|Capriol|Simple Symphony|Nachtmusik|Brandenburg/.test(title);
const isWindWork: WorkFilter = ({ genre, title }) =>
  genre === 'chamber' && /Wind Quintet|Shanties|brèves|Hungarian|Kammermusik/.test(title);

const PROGRAMME_SLOTS = {
  symphonic: [isOpener, isConcerto, isSymphony],
  choral: [isAnthem, isAnthem, isAnthem, isChoralWork],
  band: [isBandWork, isBandWork, isBandWork, isBandWork],
  strings: [isStringWork, isStringWork, isStringWork],
  winds: [isWindWork, isWindWork, isWindWork],
};

const SEASON_TITLES = [
  ['Winter Concert', 'Northern Light', 'Fire and Frost', 'Music for a Winter Evening'],
  ['Spring Concert', 'Fresh Voices', 'Songs of Travel', 'First Light'],
  ['Summer Serenade', 'Midsummer Night', 'Postcards from Abroad', 'Summer Prom'],
  ['Autumn Colours', 'Myths and Legends', 'Evening Shadows', 'Autumn Concert'],
];

export interface ProgrammePlan {
  style: keyof typeof PROGRAMME_SLOTS;
  /** The surname of a composer whom the group programmes often. */
  favourite: string;
  venue: string;
  yearCount: number;
  /** The months since the last concert of a group that has stopped. */
  dormantMonthCount?: number;
  formatTitle?: (index: number) => string;
}

function getSeasonTitle(date: Date, key: string): string {
  const titles = SEASON_TITLES[Math.floor(((date.getMonth() + 1) % 12) / 3)] ?? [];
  return titles[Math.floor(getStableRandom(key) * titles.length)] ?? '';
}

/** Three concerts a year up to about `lastDate`, oldest first. Works are seldom repeated. */
export function planConcerts(
  catalogue: WorkRow[],
  plan: ProgrammePlan,
  conductor: string,
  lastDate: Date,
): PastConcertInput[] {
  const concertCount = (plan.yearCount * 12) / MONTHS_BETWEEN_CONCERTS;
  const pools = PROGRAMME_SLOTS[plan.style].map((filter) => catalogue.filter(filter));
  const playedWorks: WorkRow[] = [];

  function chooseWork(pool: WorkRow[], key: string, prefersFavourite: boolean): WorkRow[] {
    const recentWorks = playedWorks.slice(1 - pool.length);
    const eligibleWorks = pool.filter((work) => !recentWorks.includes(work));
    const favourites = eligibleWorks.filter((work) => work.composerSurname === plan.favourite);
    const candidates = prefersFavourite && favourites.length > 0 ? favourites : eligibleWorks;
    const chosenWorks = candidates.splice(Math.floor(getStableRandom(key) * candidates.length), 1);
    playedWorks.push(...chosenWorks);
    return chosenWorks;
  }

  return Array.from({ length: concertCount }, (_, index) => {
    const remainingCount = concertCount - 1 - index;
    const date = nextSaturday(subMonths(lastDate, remainingCount * MONTHS_BETWEEN_CONCERTS));
    const key = `${plan.venue} ${index}`;
    const works = pools.flatMap((pool, slot) =>
      chooseWork(pool, `${key} ${slot}`, (remainingCount + pools.length - 1 - slot) % 4 === 0),
    );
    return {
      title: plan.formatTitle?.(index) ?? getSeasonTitle(date, key),
      date: format(date, 'yyyy-MM-dd'),
      time: '19:30',
      venue: plan.venue,
      conductor,
      workIds: works.map(({ id }) => id),
    };
  });
}
