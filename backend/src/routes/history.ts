import { endpoints } from '@ripieno/core';
import {
  createHistoryTemplate,
  importHistory,
  previewHistoryImport,
} from '../services/history/importHistory';
import { createPastConcert } from '../services/history/pastConcerts';
import { bindEndpoint, type Route } from './route';

export const historyRoutes: Route[] = [
  bindEndpoint(endpoints.createPastConcert, ({ context, caller, body }) =>
    createPastConcert(context, caller, body),
  ),
  bindEndpoint(endpoints.downloadHistoryTemplate, createHistoryTemplate),
  bindEndpoint(endpoints.previewHistoryImport, ({ context, caller, file, body }) =>
    previewHistoryImport(context, caller, file, body),
  ),
  bindEndpoint(endpoints.importHistory, ({ context, caller, file, body }) =>
    importHistory(context, caller, file, body),
  ),
];
