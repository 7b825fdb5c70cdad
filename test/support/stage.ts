import type { Page } from '@playwright/test';
import type { Member } from '@ripieno/backend/context';
import { endpoints } from '@ripieno/core';
import type { Point } from '@ripieno/core/ink/geometry';
import type { StageLayout } from '@ripieno/core/contracts/stage';
import { seedStagePlan } from '@ripieno/dev-server/demo/stage';
import type { TestConcert } from './concerts';
import type { TestGroup } from './factories';
import type { TestServer } from './testServer';

export function readStageLayout(group: TestGroup, concert: TestConcert): Promise<StageLayout> {
  return group.manager.call(endpoints.getStageLayout, { params: concert.params });
}

/** Seats everyone, as the group's manager. */
export async function createStageLayout(
  { context }: TestServer,
  group: TestGroup,
  concert: TestConcert,
): Promise<StageLayout> {
  const manager: Member = {
    ...group,
    groupId: group.id,
    userId: group.manager.id,
    guestPerformanceId: null,
  };
  await seedStagePlan(context, manager, concert.id);
  return readStageLayout(group, concert);
}

export function getStageEditorPath(concert: TestConcert): string {
  return `/concerts/${concert.id}/prepare?tab=stage`;
}

/** The window position of a marker. `testId` is `seat:<name>` or a fixture's kind. */
export function getMarkerPosition(page: Page, testId: string | RegExp): Promise<Point> {
  return page
    .getByTestId(testId)
    .last()
    .evaluate((element): Point => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return [x + width / 2, y + height / 2];
    });
}
