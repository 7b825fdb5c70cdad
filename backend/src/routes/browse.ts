import { endpoints } from '@ripieno/core';
import { listGroupFacets } from '../services/browse/groupFacets';
import { getGroupPage } from '../services/browse/readGroupPage';
import { getPerformance, getPerformanceCalendar } from '../services/browse/readPerformance';
import { listRegions } from '../services/browse/regions';
import { searchGroups } from '../services/browse/searchGroups';
import { searchGroupPerformances, searchPerformances } from '../services/browse/searchPerformances';
import {
  replaceGroupPicture,
  saveGroupPicture,
  updateGroupPage,
} from '../services/browse/writeGroupPage';
import { bindEndpoint, type Route } from './route';

export const browseRoutes: Route[] = [
  bindEndpoint(endpoints.searchGroups, ({ context, query }) => searchGroups(context, query)),
  bindEndpoint(endpoints.listGroupFacets, ({ context, query }) => listGroupFacets(context, query)),
  bindEndpoint(endpoints.listRegions, ({ context, query }) => listRegions(context, query.country)),
  bindEndpoint(endpoints.getGroupPage, ({ context, caller, params }) =>
    getGroupPage(context, caller, params.groupId),
  ),
  bindEndpoint(endpoints.updateGroupPage, ({ context, caller, body }) =>
    updateGroupPage(context, caller, body),
  ),
  bindEndpoint(endpoints.saveGroupPicture, ({ context, params, file }) =>
    saveGroupPicture(context, params.groupId, params.kind, file),
  ),
  bindEndpoint(endpoints.deleteGroupPicture, ({ context, params }) =>
    replaceGroupPicture(context, params.groupId, params.kind, null),
  ),
  bindEndpoint(endpoints.searchPerformances, ({ context, query }) =>
    searchPerformances(context, query),
  ),
  bindEndpoint(endpoints.searchGroupPerformances, ({ context, caller, params, query }) =>
    searchGroupPerformances(context, caller, params.groupId, query),
  ),
  bindEndpoint(endpoints.getPerformance, ({ context, caller, params }) =>
    getPerformance(context, caller, params.performanceId),
  ),
  bindEndpoint(endpoints.getPerformanceCalendar, ({ context, caller, params }) =>
    getPerformanceCalendar(context, caller, params.performanceId),
  ),
];
