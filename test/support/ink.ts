import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import type {
  InkEdit,
  InkEditResult,
  ScorePage,
  Stroke,
} from '@ripieno/core/contracts/annotations';
import { createEditStamp, type TestUser } from './factories';
import type { TestServer } from './testServer';

/** A short red pen line near the top left of the page. */
export function buildStroke(fields: Partial<Stroke> = {}): Stroke {
  return {
    id: randomUUID(),
    color: '#DC2626',
    width: 4,
    points: [
      [0.2, 0.2],
      [0.3, 0.2],
    ],
    ...fields,
  };
}

export function saveInkEdit(
  server: TestServer,
  user: TestUser,
  params: ScorePage,
  edit: InkEdit,
): Promise<InkEditResult> {
  return user.call(endpoints.saveInkEdit, {
    params,
    body: { ...edit, ...createEditStamp(server) },
  });
}

export async function listStrokes(
  user: TestUser,
  { partScoreId, page }: ScorePage,
): Promise<Stroke[]> {
  const { items } = await user.call(endpoints.listAnnotations, {
    params: { partScoreId },
    query: { page },
  });
  return items[0]?.strokes ?? [];
}
