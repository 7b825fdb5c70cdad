import { DATE_ORDERS, type DateOrder, type HistoryPreview } from '@ripieno/core/contracts/history';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

const MIN_YEAR = 1800;
const MAX_YEAR = 2199;

// prettier-ignore
const MONTH_NAMES = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TRAILING_TIME = /(?:,? |(?<=\d)t)(\d{1,2}:\d\d.*)$/i;
const TIME = /^(\d{1,2})(?:[:.h](\d\d)(?::\d\d(?:\.\d+)?)?|(h))? ?(?:([ap])\.? ?m\.?)?$/i;

/** Splits a cell such as "2019-03-23 19:30", as spreadsheets write a date with a time. */
export function splitDateCell(cell: string): { dateText: string; timeText: string } {
  const match = TRAILING_TIME.exec(cell);
  return { dateText: cell.slice(0, match?.index), timeText: match?.[1] ?? '' };
}

/** Reads "19:30", "7.30 pm" or "8PM" as `HH:mm`. Empty text gives "", other text null. */
export function readTime(text: string): string | null {
  if (!text) return '';
  const [, hourText, minutes, hourSign, meridiem] = TIME.exec(text) ?? [];
  if (!(minutes ?? hourSign ?? meridiem)) return null;
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23) || Number(minutes) > 59) return null;
  const fullHour = meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour;
  return `${String(fullHour).padStart(2, '0')}:${minutes ?? '00'}`;
}

/** A two-digit year is the latest one that is not after `currentYear`. */
function buildDate(fields: string[], currentYear: number): string | undefined {
  const [year = '', month = '', day = ''] = fields;
  const fullYear = year.length === 2 ? currentYear - ((currentYear - Number(year)) % 100) : year;
  const monthNumber =
    MONTH_NAMES.findIndex((name) => month.length >= 3 && name.startsWith(month)) + 1;
  const [yearNumber, monthIndex] = [Number(fullYear), (monthNumber || Number(month)) - 1];
  const isValid =
    yearNumber >= MIN_YEAR &&
    yearNumber <= MAX_YEAR &&
    isExists(yearNumber, monthIndex, Number(day));
  return isValid
    ? lightFormat(new Date(yearNumber, monthIndex, Number(day)), 'yyyy-MM-dd')
    : undefined;
}

/** The `YYYY-MM-DD` that a cell means under each order; undefined where it means none. */
export type DateReadings = Record<DateOrder, string | undefined>;

export function listDateReadings(text: string, currentYear: number): DateReadings {
  const fields = text
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)( of)?/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s,./\-–'년월일年月日]+/)
    .filter(Boolean);
  const [first = '', second = '', third = ''] = fields.length === 3 ? fields : [];
  const readings = {
    dayFirst: buildDate([third, second, first], currentYear),
    monthFirst: buildDate([third, first, second], currentYear),
    yearFirst: buildDate([first, second, third], currentYear),
  };
  // A month name or a leading four-digit year reads the same whatever the file's order.
  if (/^\d{1,2}$/.test(first) && /^\d+$/.test(second)) return readings;
  const date = readings.dayFirst ?? readings.monthFirst ?? readings.yearFirst;
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

interface DateCell {
  rowNumber: number;
  text: string;
  readings: DateReadings;
}

/** Finds the one order under which every date of a file is valid, or else the question to ask. */
export function inferDateOrder(
  cells: DateCell[],
): DateOrder | NonNullable<HistoryPreview['dateQuestion']> {
  const readableCells = cells.filter(({ readings }) => Object.values(readings).some(Boolean));
  const countValidDates = (order: DateOrder): number =>
    readableCells.filter(({ readings }) => readings[order]).length;
  const fittingOrders = DATE_ORDERS.filter(
    (order) => countValidDates(order) === readableCells.length,
  );
  // In a file that mixes orders, the rows that contradict the commonest become problems.
  const [bestOrder = 'dayFirst'] = DATE_ORDERS.toSorted(
    (first, second) => countValidDates(second) - countValidDates(first),
  );
  const ambiguousCell = readableCells.find(({ readings }) =>
    fittingOrders.some((order) => readings[order] !== readings[bestOrder]),
  );
  if (!ambiguousCell) return bestOrder;
  const { rowNumber, text, readings } = ambiguousCell;
  return {
    rowNumber,
    text,
    readings: fittingOrders.map((dateOrder) => ({ dateOrder, date: readings[dateOrder] ?? '' })),
  };
}
