import {
  type ConcertHeading,
  type DateOrder,
  type HistoryPreview,
  MAX_PAST_CONCERT_WORKS,
  pastConcertInputSchema,
} from '@ripieno/core/contracts/history';
import { type WorkName, workNameSchema } from '@ripieno/core/contracts/repertoire';
import type { z } from 'zod';
import { mapInBatches } from './mapInBatches';
import {
  type DateReadings,
  inferDateOrder,
  listDateReadings,
  readTime,
  splitDateCell,
} from './readDates';
import { readTable, type TableRow } from './readTable';
import { expandSerialDate, expandSerialTime } from './serialDates';

const DEFAULT_TITLE = 'Concert';
const INTERVAL = /^(interval|intermission)$/i;
const MAX_PROBLEM_COUNT = 1000;
const MAX_QUOTED_LENGTH = 40;

interface FileConcert extends ConcertHeading {
  rowNumber: number;
  workIndexes: number[];
}

export interface HistoryFile extends Pick<
  HistoryPreview,
  'problems' | 'dateQuestion' | 'ignoredColumns'
> {
  concerts: FileConcert[];
  /** Each distinct work, as the file writes it. */
  works: WorkName[];
}

type DatedRow = TableRow & { text: string; timeText: string; readings: DateReadings };

/** Its message tells the manager how to correct the row. */
class RowError extends Error {}

function parseCell(schema: z.ZodType<string>, columnLabel: string, cell: string): string {
  const result = schema.safeParse(cell);
  if (!result.success) throw new RowError(`${columnLabel}: ${result.error.issues[0]?.message}`);
  return result.data;
}

function quoteCell(cell: string): string {
  return `“${cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell}”`;
}

/** Merged cells are saved as one filled row and then blank ones, which continue that concert. */
function fillDownConcertCells(rows: TableRow[]): Promise<TableRow[]> {
  let previousCells: TableRow['cells'] | undefined;
  return mapInBatches(rows, (row) => {
    const { composer, work, date, ...otherCells } = row.cells;
    const isContinuation =
      !Object.values(otherCells).some(Boolean) && (!date || date === previousCells?.date);
    previousCells =
      isContinuation && previousCells ? { ...previousCells, composer, work } : row.cells;
    return { ...row, cells: previousCells };
  });
}

function readDateCells(rows: TableRow[], today: string): Promise<DatedRow[]> {
  const readingsByText = new Map<string, DateReadings>();
  return mapInBatches(rows, (row) => {
    const { dateText: text, timeText } = splitDateCell(expandSerialDate(row.cells.date));
    const readings = readingsByText.get(text) ?? listDateReadings(text, Number(today.slice(0, 4)));
    readingsByText.set(text, readings);
    return { ...row, text, timeText: expandSerialTime(row.cells.time) || timeText, readings };
  });
}

function readHeading(row: DatedRow, dateOrder: DateOrder, today: string): ConcertHeading {
  const { cells, text, timeText } = row;
  const date = row.readings[dateOrder];
  const time = readTime(timeText);
  if (row.problem) throw new RowError(row.problem);
  if (!text) throw new RowError('The date is missing.');
  if (!date) {
    throw new RowError(
      Object.values(row.readings).some(Boolean)
        ? `${quoteCell(text)} has its day and month in a different order from the other dates.`
        : `${quoteCell(text)} isn’t a date we can read. Write it like 23 March 2019.`,
    );
  }
  if (date > today) throw new RowError(`${quoteCell(text)} is in the future.`);
  if (time === null)
    throw new RowError(`${quoteCell(timeText)} isn’t a time we can read. Write it like 19:30.`);

  const { shape } = pastConcertInputSchema;
  return {
    date,
    // A spreadsheet writes midnight for a date that has no time.
    time: time === '00:00' ? '' : time,
    title: parseCell(shape.title, 'Title', cells.title || DEFAULT_TITLE),
    venue: parseCell(shape.venue, 'Venue', cells.venue),
    conductor: parseCell(shape.conductor, 'Conductor', cells.conductor),
  };
}

/** Null for an interval, or for a concert whose programme is not known. */
function readWork({ composer, work }: TableRow['cells']): WorkName | null {
  if (!composer && (!work || INTERVAL.test(work))) return null;
  return {
    composer: parseCell(workNameSchema.shape.composer, 'Composer', composer),
    title: parseCell(workNameSchema.shape.title, 'Work', work),
  };
}

/** Groups the rows of a CSV, one for each work, into concerts. `today` is the group's date. */
export async function readHistoryFile(
  bytes: Uint8Array,
  today: string,
  chosenOrder?: DateOrder,
): Promise<HistoryFile> {
  const { rows: tableRows, ignoredColumns } = await readTable(bytes);
  const rows = await readDateCells(await fillDownConcertCells(tableRows), today);
  const file: HistoryFile = {
    concerts: [],
    works: [],
    problems: [],
    dateQuestion: null,
    ignoredColumns,
  };
  const dateOrder = chosenOrder ?? inferDateOrder(rows);
  if (typeof dateOrder !== 'string') return { ...file, dateQuestion: dateOrder };

  const concertsByKey = new Map<string, FileConcert>();
  const workIndexesByKey = new Map<string, number>();

  function addRow(rowNumber: number, heading: ConcertHeading, work: WorkName | null): void {
    const concertKey = [heading.date, heading.time, heading.title, heading.venue]
      .join('\n')
      .toLowerCase();
    const concert = concertsByKey.get(concertKey) ?? { ...heading, rowNumber, workIndexes: [] };
    concertsByKey.set(concertKey, concert);
    concert.conductor ||= heading.conductor;
    if (!work) return;
    if (concert.workIndexes.length === MAX_PAST_CONCERT_WORKS) {
      throw new RowError(`A concert can list at most ${MAX_PAST_CONCERT_WORKS} works.`);
    }
    const workKey = `${work.composer}\n${work.title}`;
    const workIndex = workIndexesByKey.get(workKey) ?? file.works.push(work) - 1;
    workIndexesByKey.set(workKey, workIndex);
    concert.workIndexes.push(workIndex);
  }

  await mapInBatches(rows, (row) => {
    if (file.problems.length === MAX_PROBLEM_COUNT) return;
    try {
      addRow(row.rowNumber, readHeading(row, dateOrder, today), readWork(row.cells));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      file.problems.push({ rowNumber: row.rowNumber, message: error.message });
    }
  });
  return { ...file, concerts: [...concertsByKey.values()] };
}
