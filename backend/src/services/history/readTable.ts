import { isUtf8 } from 'node:buffer';
import { foldText, formatCount } from '@ripieno/core/rules/text';
import Papa from 'papaparse';
import { FieldError } from '../../errors';
import { mapInBatches } from './mapInBatches';

const COLUMN_HEADERS = {
  date: ['date', 'concertdate', 'performancedate'],
  time: ['time', 'starttime', 'start'],
  title: ['concert', 'concerttitle', 'concertname', 'event', 'title'],
  venue: ['venue', 'hall', 'location', 'place'],
  conductor: ['conductor'],
  composer: ['composer', 'composername'],
  work: ['work', 'worktitle', 'piece', 'title'],
};
type ColumnName = keyof typeof COLUMN_HEADERS;
const COLUMN_NAMES = Object.keys(COLUMN_HEADERS) as ColumnName[];
const REQUIRED_COLUMNS: ColumnName[] = ['date', 'composer', 'work'];

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_BEFORE_HEADER = 50;
const MAX_COLUMN_COUNT = 200;
// Over every field's own limit, so that a truncated cell is still refused.
const MAX_CELL_LENGTH = 2000;
// More than 5 MB of real rows, but far fewer than 5 MB of line breaks.
const MAX_ROW_COUNT = 200_000;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: Record<ColumnName, string>;
  /** Why the row's cells cannot be trusted. */
  problem: string | undefined;
}

function decodeText(bytes: Uint8Array): string {
  // UTF-16 without a byte order mark can be valid UTF-8, but is full of NULs.
  if (isUtf8(bytes) && !bytes.includes(0)) return new TextDecoder().decode(bytes);
  throw new FieldError(
    'file',
    'This file isn’t UTF-8 text. In your spreadsheet, choose Save As, then “CSV UTF-8”, and try again.',
  );
}

function normalizeCells(cells: string[]): string[] {
  return cells.slice(0, MAX_COLUMN_COUNT).map((cell) =>
    cell
      .slice(0, MAX_CELL_LENGTH)
      .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
      .trim(),
  );
}

/** Each column's index in `headerCells`, or -1. */
function locateColumns(headerCells: string[]): Record<ColumnName, number> {
  const headers = normalizeCells(headerCells).map((cell) =>
    foldText(cell).replace(/\([^()]*\)|[^a-z]/g, ''),
  );
  const findIndex = (name: ColumnName): number =>
    COLUMN_HEADERS[name].map((header) => headers.indexOf(header)).find((index) => index >= 0) ?? -1;
  const indexes = mapColumns(findIndex);
  // "Title" is the concert's, unless no other column names the work.
  return { ...indexes, title: indexes.title === indexes.work ? -1 : indexes.title };
}

function mapColumns<Value>(getValue: (name: ColumnName) => Value): Record<ColumnName, Value> {
  const entries = COLUMN_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<ColumnName, Value>;
}

function isHeaderRow(cells: string[]): boolean {
  const indexes = locateColumns(cells);
  return REQUIRED_COLUMNS.every((name) => indexes[name] >= 0);
}

/** Title rows would mislead the parser's own guess, so the delimiter is the one that gives a header. */
function findDelimiter(text: string): string {
  const delimiter = DELIMITERS.find((candidate) =>
    Papa.parse<string[]>(text, { delimiter: candidate, preview: MAX_ROWS_BEFORE_HEADER }).data.some(
      isHeaderRow,
    ),
  );
  if (delimiter) return delimiter;
  throw new FieldError(
    'file',
    'We couldn’t find a header row with the columns Date, Composer and Work. The template shows the layout.',
  );
}

/** Reads the rows below the header, without empty rows and repeats of the header. */
export async function readTable(
  bytes: Uint8Array,
): Promise<{ rows: TableRow[]; ignoredColumns: string[] }> {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),

    preview: MAX_ROW_COUNT + 1,
  });
  if (data.length > MAX_ROW_COUNT) {
    throw new FieldError(
      'file',
      `This file has more than ${formatCount(MAX_ROW_COUNT, 'row')}, counting empty ones.`,
    );
  }
  const headerIndex = data.findIndex(isHeaderRow);
  const header = normalizeCells(data[headerIndex] ?? []);
  const indexes = locateColumns(header);
  const misquotedIndexes = new Set(errors.map((error) => error.row));

  function findProblem(cells: string[], index: number): string | undefined {
    if (misquotedIndexes.has(index)) return 'A quotation mark is opened here but not closed.';
    return cells.slice(header.length).some(Boolean)
      ? 'This row has more cells than the header. Put quotation marks around text with a comma.'
      : undefined;
  }

  function readRow(rawCells: string[], index: number): TableRow[] {
    const cells = normalizeCells(rawCells);
    const isRepeatedHeader = cells[indexes.date] === header[indexes.date];
    if (index <= headerIndex || isRepeatedHeader || !cells.some(Boolean)) return [];
    return [
      {
        rowNumber: index + 1,
        cells: mapColumns((name) => cells[indexes[name]] ?? ''),
        problem: findProblem(cells, index),
      },
    ];
  }

  const rows = (await mapInBatches(data, readRow)).flat();
  if (rows.length === 0) throw new FieldError('file', 'This file has no rows below its header.');
  const usedIndexes = Object.values(indexes);
  return {
    rows,
    ignoredColumns: header.filter((cell, index) => cell && !usedIndexes.includes(index)),
  };
}
