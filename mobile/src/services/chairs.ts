import { endpoints } from '@ripieno/core';
import type {
  Assignment,
  InstrumentationInput,
  SectionOrder,
} from '@ripieno/core/contracts/chairs';
import { sendWrite } from '../offline/directWrites';

export async function saveInstrumentation(
  performanceId: string,
  body: InstrumentationInput,
): Promise<void> {
  await sendWrite(endpoints.saveInstrumentation, { params: { performanceId }, body });
}

export async function fillChairs(performanceId: string, itemId?: string): Promise<void> {
  await sendWrite(endpoints.fillChairs, { params: { performanceId }, body: { itemId } });
}

export async function assignChair(performanceId: string, body: Assignment): Promise<void> {
  await sendWrite(endpoints.assignChair, { params: { performanceId }, body });
}

export async function orderSection(performanceId: string, body: SectionOrder): Promise<void> {
  await sendWrite(endpoints.orderSection, { params: { performanceId }, body });
}
