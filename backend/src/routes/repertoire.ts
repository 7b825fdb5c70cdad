import { endpoints } from '@ripieno/core';
import { listCloseWorks } from '../services/works/closeWorks';
import { listRepertoire } from '../services/works/readRepertoire';
import {
  addRepertoireWork,
  removeRepertoireEntry,
  updateRepertoireEntry,
} from '../services/works/repertoire';
import { bindEndpoint, type Route } from './route';

export const repertoireRoutes: Route[] = [
  bindEndpoint(endpoints.listRepertoire, ({ context, caller }) => listRepertoire(context, caller)),
  bindEndpoint(endpoints.listCloseWorks, ({ context, caller, query }) =>
    listCloseWorks(context, caller.groupId, query),
  ),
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
