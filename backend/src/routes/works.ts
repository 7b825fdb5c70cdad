import { endpoints } from '@ripieno/core';
import { listRepertoire } from '../services/works/readRepertoire';
import {
  addRepertoireWork,
  removeRepertoireEntry,
  updateRepertoireEntry,
} from '../services/works/repertoire';
import { searchWorks } from '../services/works/searchWorks';
import { bindEndpoint, type Route } from './route';

export const workRoutes: Route[] = [
  bindEndpoint(endpoints.searchWorks, ({ context, query }) => searchWorks(context, query)),
  bindEndpoint(endpoints.listRepertoire, ({ context, caller }) => listRepertoire(context, caller)),
  bindEndpoint(endpoints.addRepertoireWork, ({ context, caller, body }) =>
    addRepertoireWork(context, caller, body),
  ),
  bindEndpoint(endpoints.updateRepertoireEntry, ({ context, caller, params, body }) =>
    updateRepertoireEntry(context, caller, params.workId, body),
  ),
  bindEndpoint(endpoints.removeRepertoireEntry, ({ context, caller, params }) =>
    removeRepertoireEntry(context, caller, params.workId),
  ),
];
