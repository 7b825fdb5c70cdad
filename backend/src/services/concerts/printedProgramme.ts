import { eq } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { groups } from '../../db/schema/groups';
import { renderProgrammePdf } from '../../documents/programmePdf';
import type { Download } from '../../media/transfer';
import { listPerformers } from './performers';
import { getConcert } from './readConcerts';

/** The printed programme is public, so it omits performers whose `isNamePublic` is false. */
export async function downloadProgramme(
  context: Context,
  caller: Member,
  performanceId: string,
): Promise<Download> {
  const concert = await getConcert(context, caller, performanceId);
  const { groupName } = getOnlyRow(
    await context.db
      .select({ groupName: groups.name })
      .from(groups)
      .where(eq(groups.id, caller.groupId)),
  );
  const performers = (await listPerformers(context, performanceId)).filter(
    ({ isNamePublic }) => isNamePublic,
  );
  return {
    content: await renderProgrammePdf({ concert, groupName, performers }),
    fileName: `${concert.title} programme.pdf`,
  };
}
