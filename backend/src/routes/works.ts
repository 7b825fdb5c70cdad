import { endpoints } from '@ripieno/core';
import { getComposer, listComposers } from '../services/works/composers';
import { deleteWorkAlert, listWorkAlerts, saveWorkAlert } from '../services/works/myAlerts';
import { getWork, listWorkPerformances } from '../services/works/readWork';
import { searchWorks } from '../services/works/searchWorks';
import { bindEndpoint, type Route } from './route';

export const workRoutes: Route[] = [
  bindEndpoint(endpoints.searchWorks, ({ context, query }) => searchWorks(context, query)),
  bindEndpoint(endpoints.getWork, ({ context, params }) => getWork(context, params.workId)),
  bindEndpoint(endpoints.listWorkPerformances, ({ context, params, query }) =>
    listWorkPerformances(context, params.workId, query),
  ),
  bindEndpoint(endpoints.listComposers, ({ context, query }) => listComposers(context, query)),
  bindEndpoint(endpoints.getComposer, ({ context, params }) =>
    getComposer(context, params.composerId),
  ),
  bindEndpoint(endpoints.listWorkAlerts, ({ context, caller }) =>
    listWorkAlerts(context, caller.userId),
  ),
  bindEndpoint(endpoints.saveWorkAlert, ({ context, caller, params }) =>
    saveWorkAlert(context, caller.userId, params.workId),
  ),
  bindEndpoint(endpoints.deleteWorkAlert, ({ context, caller, params }) =>
    deleteWorkAlert(context, caller.userId, params.workId),
  ),
];
