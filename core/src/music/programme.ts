import type { ProgrammeItem } from '../contracts/programmes';

/** Each composer once, in programme order. */
export function listComposers(programme: ProgrammeItem[]): string[] {
  return Array.from(new Set(programme.flatMap(({ work }) => work?.composer ?? [])));
}
