import type { ScoreFile } from '@ripieno/core/contracts/scores';
import type { WorkSummary } from '@ripieno/core/contracts/works';
import { formatCount, joinDetails, matchesQuery } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** For example "4 pages · 96 KB · 12 Jan 2027". */
export function describeScoreFile(file: Omit<ScoreFile, 'pageSizes'>): string {
  return joinDetails(
    formatCount(file.pageCount, 'page'),
    formatFileSize(file.byteCount),
    formatDate(file.uploadedAt, 'd MMM yyyy'),
  );
}

export const NO_MATCHES = {
  icon: 'search-outline',
  title: 'Nothing found',
  message: 'Try the composer’s name or a word from the title.',
} as const;

export function matchesWork({ title, catalogNo, composer }: WorkSummary, query: string): boolean {
  return matchesQuery([title, catalogNo, composer].join(' '), query);
}
