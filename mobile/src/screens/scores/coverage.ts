import type { Part } from '@ripieno/core/contracts/groups';
import type { LibraryWork } from '@ripieno/core/contracts/scores';

export type Coverage = 'present' | 'missing' | 'unneeded';

export function getCoverage(work: LibraryWork, partName: string): Coverage {
  if (work.partsWithFiles.includes(partName)) return 'present';
  return work.neededParts.includes(partName) ? 'missing' : 'unneeded';
}

/** In score order. */
export function listMissingParts(work: LibraryWork, parts: Part[]): string[] {
  return parts.map(({ name }) => name).filter((name) => getCoverage(work, name) === 'missing');
}

export function describeCoverage(work: LibraryWork, parts: Part[]): string {
  if (work.partsWithFiles.length === 0) return 'No files';
  const missingCount = listMissingParts(work, parts).length;
  return missingCount === 0 ? 'Complete' : `${missingCount} missing`;
}
