import { endpoints } from '@ripieno/core';
import { createGroup } from '../services/groups/createGroup';
import { createPart, deletePart, reorderParts, updatePart } from '../services/groups/editParts';
import { getLocaleOptions } from '../services/groups/locale';
import { listMyGroups } from '../services/groups/myGroups';
import { bindEndpoint, type Route } from './route';

export const groupRoutes: Route[] = [
  bindEndpoint(endpoints.listMyGroups, ({ context, caller }) =>
    listMyGroups(context, caller.userId),
  ),
  bindEndpoint(endpoints.createGroup, ({ context, caller, body }) =>
    createGroup(context, caller.userId, body),
  ),
  bindEndpoint(endpoints.getLocaleOptions, getLocaleOptions),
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
