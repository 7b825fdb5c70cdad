import { endpoints } from '@ripieno/core';
import { listPerformanceRecord } from '../services/concerts/performanceRecord';
import { getConcert, listPlayers } from '../services/concerts/readConcerts';
import { buildSinglePage } from '../services/shared/pagination';
import { bindEndpoint, type Route } from './route';

export const concertRoutes: Route[] = [
  bindEndpoint(endpoints.getConcert, ({ context, caller, params }) =>
    getConcert(context, caller, params.performanceId),
  ),
  bindEndpoint(endpoints.listConcertPlayers, async ({ context, params }) =>
    buildSinglePage(await listPlayers(context, params.performanceId)),
  ),
  bindEndpoint(endpoints.listPerformanceRecord, ({ context, caller, query }) =>
    listPerformanceRecord(context, caller.userId, query),
  ),
];
