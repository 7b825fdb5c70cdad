import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

// Day 0 of Excel, LibreOffice and Google Sheets.
const EPOCH_MS = Date.UTC(1899, 11, 30);
// Five digits start in 1927. A shorter number could be a year.
const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;
const SERIAL_TIME = /^0[.,]\d+$/;

function formatSerial(serial: string): string {
  const minutes = Math.round(Number(serial.replace(',', '.')) * minutesInDay);
  return new Date(EPOCH_MS + minutes * millisecondsInMinute).toISOString();
}

/** Rewrites a spreadsheet's "43547.8125" as "2019-03-23T19:30". Other text is returned unchanged. */
export function expandSerialDate(cell: string): string {
  return SERIAL_DATE.test(cell) ? formatSerial(cell).slice(0, 16) : cell;
}

/** Rewrites a spreadsheet's "0.8125" as "19:30". Other text is returned unchanged. */
export function expandSerialTime(cell: string): string {
  return SERIAL_TIME.test(cell) ? formatSerial(cell).slice(11, 16) : cell;
}
