import { endpoints } from '@ripieno/core';
import type { Absence, AbsenceInput } from '@ripieno/core/contracts/replies';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages } from '../offline/queries';

export function useAbsences(): Resource<Absence[]> {
  return useApiPages(endpoints.listAbsences, {}, { isStored: true });
}

export async function createAbsence(body: AbsenceInput): Promise<void> {
  await sendWrite(endpoints.createAbsence, { body });
}

export async function deleteAbsence(absenceId: string): Promise<void> {
  await sendWrite(endpoints.deleteAbsence, { params: { absenceId } });
}
