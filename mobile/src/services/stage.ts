import { endpoints } from '@ripieno/core';
import type { Concert } from '@ripieno/core/contracts/concerts';
import type {
  StageEdit,
  StageLayout,
  StageLayoutSummary,
  StageView,
} from '@ripieno/core/contracts/stage';
import { applyEdit, getStagePlan, type StagePlan } from '@ripieno/core/music/stage/plan';
import { describeSeat, listSeats } from '@ripieno/core/music/stage/seats';
import { listStageSections, listUnseatedPlayers } from '@ripieno/core/music/stage/sections';
import { useMemo } from 'react';
import { callApi } from '../api/client';
import { UnreachableError } from '../api/errors';
import { shareDownload } from '../api/shareDownload';
import { createEditStamp } from '../offline/editStamps';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';
import { updateCachedResponses } from '../offline/queryClient';
import { selectPendingInputs, usePendingInputs, useQueueStore } from '../offline/queueStore';
import { enqueueWrite, type WriteHandler } from '../offline/writeQueue';
import { useConnectionStore } from '../stores/connection';
import { useUserId } from '../stores/session';

const SAVE_TIMEOUT_MS = 15_000;

interface EditedPlan {
  /** The server's plan with this device's unsent edits applied. */
  plan: StagePlan;
  hasUnsentEdits: boolean;
  updatedBy: string | null;
}

/** The plan is stored on the device, so that a member finds their seat offline. */
export function useStageLayout(performanceId: string): Resource<StageLayout> {
  return useApiQuery(endpoints.getStageLayout, { params: { performanceId } }, { isStored: true });
}

export function useStagePlan(performanceId: string): Resource<EditedPlan> {
  const { data: layout, ...resource } = useStageLayout(performanceId);
  const pendingInputs = usePendingInputs(endpoints.editStageLayout);
  const data = useMemo(() => {
    if (!layout) return undefined;
    const inputs = pendingInputs.filter(({ params }) => params.performanceId === performanceId);
    // An edit that does not apply is either in `layout` already or about to be refused.
    const plan = inputs.reduce(
      (current, { body }) => applyEdit(current, body) ?? current,
      getStagePlan(layout),
    );
    return { plan, hasUnsentEdits: inputs.length > 0, updatedBy: layout.updatedBy };
  }, [layout, pendingInputs, performanceId]);
  return { ...resource, data };
}

/** Undefined until the plan has loaded. */
export function useUnseatedCount(concert: Concert): number | undefined {
  const plan = useStagePlan(concert.id).data?.plan;
  return useMemo(
    () => plan && listUnseatedPlayers(plan, listStageSections(concert)).length,
    [plan, concert],
  );
}

/** For example "Violin II · desk 2, outside"; null when the user has no seat. */
export function useMySeatText(concert: Concert): string | null {
  const userId = useUserId();
  const plan = useStagePlan(concert.id).data?.plan;
  return useMemo(() => {
    const seat = plan && listSeats(plan, concert).find((candidate) => candidate.userId === userId);
    return (seat?.name && describeSeat(seat)) || null;
  }, [plan, concert, userId]);
}

export function useStageLayouts(groupId: string): Resource<StageLayoutSummary[]> {
  return useApiPages(endpoints.listStageLayouts, { params: { groupId } });
}

export async function fetchStagePlan(performanceId: string): Promise<StagePlan> {
  return getStagePlan(await callApi(endpoints.getStageLayout, { params: { performanceId } }));
}

/** `description` says what the user did, for example "moving Mina Kim". */
export function saveStageEdit(concert: Concert, edit: StageEdit, description: string): void {
  enqueueWrite(
    endpoints.editStageLayout,
    {
      params: { performanceId: concert.id },
      body: { ...edit, clientId: createEditStamp().clientId },
    },
    `Stage plan for ${concert.title}: ${description}`,
  );
}

export const stageWriteHandler: WriteHandler<typeof endpoints.editStageLayout> = {
  endpoint: endpoints.editStageLayout,
  applyResult: ({ params }, layout) =>
    updateCachedResponses(endpoints.getStageLayout, params, (cached) =>
      layout.revision > cached.revision ? layout : cached,
    ),
};

async function waitForUnsentEdits(): Promise<void> {
  const hasUnsentEdits = (): boolean =>
    selectPendingInputs(useQueueStore.getState(), endpoints.editStageLayout).length > 0;
  if (!hasUnsentEdits()) return;
  if (!useConnectionStore.getState().isOnline) throw new UnreachableError();

  await new Promise<void>((resolve) => {
    const stopWaiting = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(stopWaiting, SAVE_TIMEOUT_MS);
    const unsubscribe = useQueueStore.subscribe(() => {
      if (!hasUnsentEdits()) stopWaiting();
    });
  });
  if (hasUnsentEdits()) throw new UnreachableError();
}

/** The server draws the PDF, so it must have every edit first. */
export async function printStagePlan(concert: Concert, view: StageView): Promise<void> {
  await waitForUnsentEdits();
  await shareDownload(
    endpoints.printStageLayout,
    { params: { performanceId: concert.id }, query: { view } },
    `${concert.title} stage plan.pdf`,
  );
}
