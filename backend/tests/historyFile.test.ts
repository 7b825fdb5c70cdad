import { expect, test } from 'vitest';
import { readHistoryFile } from '../src/services/history/readHistoryFile';

const TODAY = '2027-01-11';
const CSV = [
  'Date,Time,Title,Venue,Composer,Work',
  '2019-03-23,19:30,Spring,Town Hall,Dvořák,Symphony No. 8',
  '2019-03-23,19:30,Spring,Town Hall,Fauré,Pavane',
  '2019-12-14,,Carols,Abbey,Vivaldi,Gloria',
].join('\n');

const readCsv = (text, dateOrder) => readHistoryFile(Buffer.from(text), TODAY, dateOrder);
const readRows = (rows, dateOrder) =>
  readCsv(['Date;Time;Composer;Work', ...rows].join('\n'), dateOrder);
const readDates = (dates, dateOrder) =>
  readRows(
    dates.map((date) => `${date};;Holst;Mars`),
    dateOrder,
  );
const omitRowNumbers = (file) => ({
  ...file,
  concerts: file.concerts.map((concert) => ({ ...concert, rowNumber: 0 })),
});

test('rows are grouped into concerts', async () => {
  expect((await readCsv(CSV)).concerts).toMatchObject([
    { date: '2019-03-23', time: '19:30', title: 'Spring', venue: 'Town Hall', workIndexes: [0, 1] },
    { date: '2019-12-14', time: '', title: 'Carols', venue: 'Abbey', workIndexes: [2] },
  ]);
});

test.each([
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['a byte order mark and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
  ['title rows', `Our concerts, 2019, in full\n\n${CSV.replaceAll(',', ';')}`],
  ['empty rows', CSV.replaceAll('\n', '\n,,,,,\n\n')],
  ['other headers', CSV.replace(/.*/, 'CONCERT DATE,start time,Event,Hall, composer ,Title')],
  ['a repeated header', CSV.replace('\n2019-12', '\nDate,Time,Title,Venue,Composer,Work$&')],
  ['merged cells', CSV.replace('2019-03-23,19:30,Spring,Town Hall,Fauré', ',,,,Fauré')],
  ['an interval', CSV.replace('No. 8', 'No. 8\n,,,,,Interval')],
  ['decomposed accents', CSV.normalize('NFD')],
])('a file with %s reads the same', async (_kind, text) => {
  expect(omitRowNumbers(await readCsv(text))).toEqual(omitRowNumbers(await readCsv(CSV)));
});

test.each([
  '23/03/2019',
  '3/23/2019',
  '23.3.2019',
  '2019/3/23',
  '20190323',
  '23-Mar-19',
  'March 23, 2019',
  'Saturday 23rd March 2019',
  '2019년 3월 23일',
  '2019-03-23 00:00:00',
  '43547',
])('the date "%s" is read', async (text) => {
  expect((await readDates([text])).concerts).toMatchObject([{ date: '2019-03-23', time: '' }]);
});

test('the fraction of a serial date is its time', async () => {
  expect((await readDates(['45123.8333333'])).concerts).toMatchObject([
    { date: '2023-07-16', time: '20:00' },
  ]);
});

test('a year is not read as a serial date', async () => {
  expect((await readDates(['2019'])).problems).toHaveLength(1);
});

test.each([
  ['8:00PM', '20:00'],
  ['7.30 p.m.', '19:30'],
  ['12pm', '12:00'],
  ['19h30', '19:30'],
  ['19:30:00', '19:30'],
  ['0,8125', '19:30'],
])('the time "%s" is read as %s', async (text, time) => {
  expect((await readRows([`2019-03-23;${text};Holst;Mars`])).concerts).toMatchObject([{ time }]);
});

test('a date that can be read two ways is asked about', async () => {
  expect((await readDates(['01/01/2020', '03/04/2020'])).dateQuestion).toEqual({
    rowNumber: 3,
    text: '03/04/2020',
    readings: [
      { dateOrder: 'dayFirst', date: '2020-04-03' },
      { dateOrder: 'monthFirst', date: '2020-03-04' },
    ],
  });
});

test('the answer decides an ambiguous date', async () => {
  expect((await readDates(['03/04/2020'], 'monthFirst')).concerts[0].date).toBe('2020-03-04');
});

test('one unambiguous date decides the others', async () => {
  expect((await readDates(['03/04/2020', '25/12/2020'])).concerts[0].date).toBe('2020-04-03');
});

test.each([
  ['31/02/2020;;Holst;Mars', 'isn’t a date we can read'],
  ['12/25/2020;;Holst;Mars', 'different order'],
  ['25/12/2030;;Holst;Mars', 'in the future'],
  [';19:30;Holst;Mars', 'date is missing'],
  ['25/12/2020;evening;Holst;Mars', 'isn’t a time we can read'],
  ['25/12/2020;;;Mars', 'Enter the composer'],
  [`25/12/2020;;Holst;${'x'.repeat(201)}`, 'at most 200 characters'],
  ['25/12/2020;;Holst;Mars;Venus', 'more cells than the header'],
  ['25/12/2020;;Holst;"Mars', 'quotation mark'],
])('the bad row %# is reported with its number', async (row, message) => {
  expect((await readRows(['24/12/2020;;Holst;Mars', row])).problems).toEqual([
    { rowNumber: 3, message: expect.stringContaining(message) },
  ]);
});

test('unknown columns are named', async () => {
  expect((await readCsv(CSV.replace('Work', 'Work,Soloist'))).ignoredColumns).toEqual(['Soloist']);
});

test.each(['latin1', 'utf16le'])('%s text is refused with how to save it', async (encoding) => {
  await expect(readHistoryFile(Buffer.from(CSV, encoding), TODAY)).rejects.toThrow('CSV UTF-8');
});

test('a file without the header is refused', async () => {
  await expect(readCsv('Name,Part\nMina,Viola')).rejects.toThrow('Date, Composer and Work');
});
