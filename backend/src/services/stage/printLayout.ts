import type { StageView } from '@ripieno/core/contracts/stage';
import { getStagePlan } from '@ripieno/core/music/stage/plan';
import type { Context, Member } from '../../context';
import { renderStagePlan } from '../../documents/stagePlan';
import type { Download } from '../../media/transfer';
import { getConcert } from '../concerts/readConcerts';
import { getStageLayout } from './readLayouts';

export async function printStageLayout(
  context: Context,
  caller: Member,
  performanceId: string,
  view: StageView,
): Promise<Download> {
  const concert = await getConcert(context, caller, performanceId);
  const plan = getStagePlan(await getStageLayout(context, caller, performanceId));
  return {
    content: await renderStagePlan(concert, plan, view),
    fileName: `${concert.title} stage plan.pdf`,
  };
}
