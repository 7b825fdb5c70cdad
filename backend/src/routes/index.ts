import { accountRoutes } from './accounts';
import { concertRoutes } from './concerts';
import { eventRoutes } from './events';
import { groupRoutes } from './groups';
import { inboxRoutes } from './inbox';
import { memberRoutes } from './members';
import type { Route } from './route';
import { workRoutes } from './works';

export const routes: Route[] = [
  ...accountRoutes,
  ...concertRoutes,
  ...eventRoutes,
  ...groupRoutes,
  ...inboxRoutes,
  ...memberRoutes,
  ...workRoutes,
];
