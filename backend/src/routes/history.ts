import { endpoints } from '@ripieno/core';
import pLimit from 'p-limit';
import {
  createHistoryTemplate,
  importHistory,
  previewHistoryImport,
} from '../services/history/importHistory';
import { createPastConcert } from '../services/history/pastConcerts';
import { bindEndpoint, type Route } from './route';

// A 5 MB file takes over 60 MB of heap while it is read.
const limitConcurrency = pLimit(1);

export const historyRoutes: Route[] = [
  bindEndpoint(endpoints.createPastConcert, ({ context, caller, body }) =>
    createPastConcert(context, caller, body),
  ),
  bindEndpoint(endpoints.downloadHistoryTemplate, createHistoryTemplate),
  bindEndpoint(endpoints.previewHistoryImport, ({ context, caller, file, body }) =>
    limitConcurrency(previewHistoryImport, context, caller, file, body),
  ),
  bindEndpoint(endpoints.importHistory, ({ context, caller, file, body }) =>
    limitConcurrency(importHistory, context, caller, file, body),
  ),
];
