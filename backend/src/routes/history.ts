import { endpoints } from '@ripieno/core';
import {
  createHistoryTemplate,
  importHistory,
  previewHistoryImport,
} from '../services/history/importHistory';
import {
  createPastConcert,
  deletePastConcert,
  getPastConcert,
  listPastConcerts,
  updatePastConcert,
} from '../services/history/pastConcerts';
import { bindEndpoint, type Route } from './route';

export const historyRoutes: Route[] = [
  bindEndpoint(endpoints.listPastConcerts, ({ context, caller, query }) =>
    listPastConcerts(context, caller, query),
  ),
  bindEndpoint(endpoints.createPastConcert, ({ context, caller, body }) =>
    createPastConcert(context, caller, body),
  ),
  bindEndpoint(endpoints.getPastConcert, ({ context, caller, params }) =>
    getPastConcert(context, caller, params.performanceId),
  ),
  bindEndpoint(endpoints.updatePastConcert, ({ context, caller, params, body }) =>
    updatePastConcert(context, caller, params.performanceId, body),
  ),
  bindEndpoint(endpoints.deletePastConcert, ({ context, caller, params }) =>
    deletePastConcert(context, caller, params.performanceId),
  ),
  bindEndpoint(endpoints.downloadHistoryTemplate, createHistoryTemplate),
  bindEndpoint(endpoints.previewHistoryImport, ({ context, caller, file, body }) =>
    previewHistoryImport(context, caller, file, body),
  ),
  bindEndpoint(endpoints.importHistory, ({ context, caller, file, body }) =>
    importHistory(context, caller, file, body),
  ),
];
