import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createCsvDownload } from '../src/documents/csv';

const buildCsv = (...rows) => createCsvDownload('export.csv', rows).content;

test('a CSV file starts with a byte order mark and ends its lines with CRLF', () => {
  expect(buildCsv(['Name', 'Rate'], ['김민아', 66.7])).toBe('\ufeffName,Rate\r\n김민아,66.7\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the text %s cannot run as a formula', (text) => {
  expect(buildCsv([text])).toBe(`\ufeff'${text}\r\n`);
});

test('commas, quotes and line breaks survive a round trip', () => {
  const row = ['Ward, Helen', 'Tom "Reeds" Ellis', 'two\nlines', 'a;b'];
  expect(Papa.parse(buildCsv(row), { delimiter: ',', skipEmptyLines: true }).data).toEqual([row]);
});
