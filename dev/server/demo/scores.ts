import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Context } from '@ripieno/backend/context';
import { listParts } from '@ripieno/backend/services/groups/parts';
import { savePartScore } from '@ripieno/backend/services/scores/writeScores';
import type { GroupType } from '@ripieno/core/contracts/groups';
import type { PartScore } from '@ripieno/core/contracts/scores';
import { matchScoreFile } from '@ripieno/core/music/matchScoreFile';
import type { DemoGroup, DemoGroups } from './groups';
import type { DemoWorks } from './works';

const PDF_DIRECTORY = fileURLToPath(new URL('../../scores/pdf', import.meta.url));

// The sources fix these values, so seeding needs no inspection process for each file.
const A4_SIZE = { width: 595.28, height: 841.89 };
const PART_PAGE_COUNT = 2;
const SCORE_PAGE_COUNTS: Record<string, number> = {
  'ave-verum-vocal-score.pdf': 3,
  'nachtmusik-full-score.pdf': 5,
};

/** Uploads the files of `dev/scores/pdf`, each matched to its parts by name. */
export async function seedScores(
  context: Context,
  { orchestra, choir, quintet }: DemoGroups,
  works: DemoWorks,
): Promise<PartScore[]> {
  const fileNames = await readdir(PDF_DIRECTORY);
  const scores: PartScore[] = [];

  async function seedWork(
    { groupId, manager }: DemoGroup,
    type: GroupType,
    workId: string,
    filePrefix: string,
  ): Promise<void> {
    const parts = await listParts(context, groupId);
    for (const fileName of fileNames.filter((name) => name.startsWith(filePrefix))) {
      const assignment = matchScoreFile(fileName, { type, parts });
      if (!assignment) throw new Error(`No part matches the file name ${fileName}`);
      const pageCount = SCORE_PAGE_COUNTS[fileName] ?? PART_PAGE_COUNT;
      const pageSizes = Array.from({ length: pageCount }, () => A4_SIZE);
      const input = { workId, part: assignment.parts, label: assignment.label };
      const file = { path: join(PDF_DIRECTORY, fileName), fileName, pageSizes };
      scores.push(await savePartScore(context, manager, input, file));
    }
  }

  await seedWork(orchestra, 'orchestra', works.nachtmusik.id, 'nachtmusik');
  await seedWork(orchestra, 'orchestra', works.newWorld.id, 'new-world');
  await seedWork(choir, 'choir', works.aveVerum.id, 'ave-verum');
  await seedWork(quintet, 'ensemble', works.divertimento.id, 'divertimento');
  return scores;
}
