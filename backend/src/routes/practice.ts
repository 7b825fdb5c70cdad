import { endpoints } from '@ripieno/core';
import {
  addPractice,
  correctPractice,
  deletePractice,
  listPracticeEntries,
} from '../services/practice/practiceEntries';
import { bindEndpoint, type Route } from './route';

export const practiceRoutes: Route[] = [
  bindEndpoint(endpoints.listPracticeEntries, ({ context, caller }) =>
    listPracticeEntries(context, caller.userId),
  ),
  bindEndpoint(endpoints.addPractice, ({ context, caller, body }) =>
    addPractice(context, caller.userId, body),
  ),
  bindEndpoint(endpoints.correctPractice, ({ context, caller, params, body }) =>
    correctPractice(context, caller.userId, { ...body, ...params }),
  ),
  bindEndpoint(endpoints.deletePractice, ({ context, caller, params, body }) =>
    deletePractice(context, caller.userId, { ...body, ...params }),
  ),
];
