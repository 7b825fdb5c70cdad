import { endpoints } from '@ripieno/core';
import { editStageLayout } from '../services/stage/editLayout';
import { printStageLayout } from '../services/stage/printLayout';
import { getStageLayout, listStageLayouts } from '../services/stage/readLayouts';
import { bindEndpoint, type Route } from './route';

export const stageRoutes: Route[] = [
  bindEndpoint(endpoints.getStageLayout, ({ context, caller, params }) =>
    getStageLayout(context, caller, params.performanceId),
  ),
  bindEndpoint(endpoints.editStageLayout, ({ context, caller, params, body }) =>
    editStageLayout(context, caller, params.performanceId, body),
  ),
  bindEndpoint(endpoints.printStageLayout, ({ context, caller, params, query }) =>
    printStageLayout(context, caller, params.performanceId, query.view),
  ),
  bindEndpoint(endpoints.listStageLayouts, ({ context, caller }) =>
    listStageLayouts(context, caller),
  ),
];
