import type { Section } from '@ripieno/core/contracts/chairs';
import type { Concert, ConcertItem } from '@ripieno/core/contracts/concerts';

export interface Scope {
  concert: Concert;
  /** The chosen work; undefined for the whole programme. */
  item: ConcertItem | undefined;
}

export function listScopeItems({ concert, item }: Scope): ConcertItem[] {
  return item ? [item] : concert.programme;
}

/** A part's section in each work of the scope. */
export function listScopeSections(scope: Scope, part: string): Section[] {
  return listScopeItems(scope).flatMap(({ sections }) =>
    sections.filter((section) => section.part === part),
  );
}
