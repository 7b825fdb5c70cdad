import { endpoints } from '@ripieno/core';
import { createGroup } from '../services/groups/createGroup';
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
];
