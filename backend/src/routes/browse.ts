import { endpoints } from '@ripieno/core';
import { listRegions } from '../services/browse/regions';
import { bindEndpoint, type Route } from './route';

export const browseRoutes: Route[] = [
  bindEndpoint(endpoints.listRegions, ({ context, query }) => listRegions(context, query.country)),
];
