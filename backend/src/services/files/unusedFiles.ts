import { subDays } from 'date-fns/subDays';
import { and, eq, lt, not, or } from 'drizzle-orm';
import { z } from 'zod';
import { runTransaction } from '../../context';
import { fileKind, files } from '../../db/schema/files';
import type { Job } from '../../jobs/job';
import { deleteMedia } from '../../media/mediaStore';
import { FILE_KINDS } from './fileKinds';

// A file is stored before the record that refers to it, so a new one is not yet unused.
const GRACE_PERIOD_DAYS = 1;

export const deleteUnusedFilesJob: Job = {
  name: 'delete_unused_files',
  schedule: '41 3 * * *',
  payloadSchema: z.unknown(),
  run: (context) =>
    runTransaction(context, async ({ db, clock }) => {
      const isUnused = or(
        ...fileKind.enumValues.map((kind) =>
          and(eq(files.kind, kind), not(FILE_KINDS[kind].isInUse)),
        ),
      );
      const deletedFiles = await db
        .delete(files)
        .where(and(lt(files.createdAt, subDays(clock.now(), GRACE_PERIOD_DAYS)), isUnused))
        .returning({ id: files.id });
      // A failure here restores the rows, so that the retry finds the same files.
      for (const { id } of deletedFiles) await deleteMedia(context, id);
    }),
};
