import type { Stroke } from '@ripieno/core/contracts/annotations';
import type { PartScore } from '@ripieno/core/contracts/scores';
import type { Device, DeviceOptions } from './browser';
import { createGroup, createMember, type TestGroup, type TestUser } from './factories';
import { listStrokes } from './ink';
import { expect, pressButton } from './journey';
import { createPointers, dragPointer, type TestPointer, type TestPointers } from './pointers';
import { type Box, waitForScorePage } from './reader';
import { uploadScore } from './scores';
import type { TestServer } from './testServer';

interface MarkingFixture {
  group: TestGroup;
  member: TestUser;
  score: PartScore;
  listSavedStrokes: (page: number) => Promise<Stroke[]>;
  openForMarking: (
    openDevice: (options: DeviceOptions) => Promise<Device>,
    pageNumber?: number,
  ) => Promise<TestPointers & { phone: Device; pageBox: Box }>;
}

/** A violinist with a six-page part. */
export async function createMarkingFixture(server: TestServer): Promise<MarkingFixture> {
  const group = await createGroup(server);
  const member = await createMember(server, group, { part: 'Violin I' });
  const score = await uploadScore(group, { pageCount: 6 });
  return {
    group,
    member,
    score,
    listSavedStrokes: (page) => listStrokes(member, { partScoreId: score.id, page }),
    async openForMarking(openDevice, pageNumber = 1) {
      const phone = await openDevice({ user: member, path: `/scores/${score.id}` });
      await waitForScorePage(phone, 1);
      for (let page = 1; page < pageNumber; page++) await pressButton(phone, 'Next page');
      await pressButton(phone, 'Mark');
      await expect(phone.getByRole('radio', { name: 'Pen', exact: true })).toBeChecked();
      const pageBox = await waitForScorePage(phone, pageNumber);
      return { phone, pageBox, ...(await createPointers(phone)) };
    },
  };
}

export function drawLine(pointer: TestPointer, y = 300): Promise<void> {
  return dragPointer(pointer, [100, y], [200, y]);
}
