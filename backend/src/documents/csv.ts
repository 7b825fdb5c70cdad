import { stringify } from 'csv-stringify/sync';
import type { Download } from '../media/transfer';

export type CsvCell = string | number | null;

/**
 * The first of `rows` is the header. The byte order mark makes Excel read UTF-8, and a string that
 * a spreadsheet would evaluate as a formula gets a leading apostrophe.
 */
export function createCsvDownload(fileName: string, rows: CsvCell[][]): Download {
  const content = stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // With CRLF as the delimiter, the library would leave a lone CR or LF unquoted. A semicolon or
    // tab is the column separator in some locales.
    quoted_match: /[\r\n;\t]/,
  });
  return { fileName, content };
}
