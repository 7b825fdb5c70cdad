import { endpoints } from '@ripieno/core';
import { createPart, deletePart, reorderParts, updatePart } from '../services/groups/editParts';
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
  bindEndpoint(endpoints.createPart, ({ context, caller, body }) =>
    createPart(context, caller.groupId, body),
  ),
  bindEndpoint(endpoints.updatePart, ({ context, caller, params, body }) =>
    updatePart(context, caller.groupId, params.partId, body),
  ),
  bindEndpoint(endpoints.deletePart, ({ context, caller, params, query }) =>
    deletePart(context, caller.groupId, params.partId, query.replacementId),
  ),
  bindEndpoint(endpoints.reorderParts, ({ context, caller, body }) =>
    reorderParts(context, caller.groupId, body.partIds),
  ),
];
