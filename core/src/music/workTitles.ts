import type { WorkSummary } from '../contracts/works';

/** Formats "Symphony No. 9 in E minor “From the New World”, Op. 95". */
export function formatWorkTitle({
  title,
  catalogNo,
}: {
  title: string;
  catalogNo?: string | null;
}): string {
  return catalogNo ? `${title}, ${catalogNo}` : title;
}

const KEY_OR_NICKNAME = /,? (in [A-G]([- ](flat|sharp))?( major| minor|,|$)|[“"(]).*$/;

/** Formats "Dvořák, Symphony No. 9". */
export function formatShortWorkTitle({
  title,
  composerSurname,
}: Pick<WorkSummary, 'title' | 'composerSurname'>): string {
  return [composerSurname, title.replace(KEY_OR_NICKNAME, '')].filter(Boolean).join(', ');
}
