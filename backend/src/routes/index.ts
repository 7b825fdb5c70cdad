import { accountRoutes } from './accounts';
import { annotationRoutes } from './annotations';
import { announcementRoutes } from './announcements';
import { attendanceRoutes } from './attendance';
import { browseRoutes } from './browse';
import { communityRoutes } from './community';
import { concertRoutes } from './concerts';
import { duesRoutes } from './dues';
import { eventRoutes } from './events';
import { fileRoutes } from './files';
import { groupRoutes } from './groups';
import { historyRoutes } from './history';
import { inboxRoutes } from './inbox';
import { managementRoutes } from './management';
import { memberRoutes } from './members';
import { practiceRoutes } from './practice';
import { recruitmentRoutes } from './recruitment';
import { repertoireRoutes } from './repertoire';
import type { Route } from './route';
import { scoreRoutes } from './scores';
import { stageRoutes } from './stage';
import { workRoutes } from './works';

export const routes: Route[] = [
  ...accountRoutes,
  ...annotationRoutes,
  ...attendanceRoutes,
  ...browseRoutes,
  ...concertRoutes,
  ...duesRoutes,
  ...eventRoutes,
  ...fileRoutes,
  ...groupRoutes,
  ...historyRoutes,
  ...inboxRoutes,
  ...memberRoutes,
  ...repertoireRoutes,
  ...scoreRoutes,
  ...stageRoutes,
  ...workRoutes,
  ...announcementRoutes,
  ...managementRoutes,
  ...recruitmentRoutes,
  ...communityRoutes,
  ...practiceRoutes,
];
