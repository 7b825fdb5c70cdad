import { accountEndpoints } from './accounts';
import { annotationEndpoints } from './annotations';
import { announcementEndpoints } from './announcements';
import { applicationEndpoints } from './applications';
import { attendanceEndpoints } from './attendance';
import { billingEndpoints } from './billing';
import { calendarFeedEndpoints } from './calendarFeed';
import { concertEndpoints } from './concerts';
import { duesEndpoints } from './dues';
import { eventEndpoints } from './events';
import { fileEndpoints } from './files';
import { groupPageEndpoints } from './groupPages';
import { groupEndpoints } from './groups';
import { historyEndpoints } from './history';
import { inboxEndpoints } from './inbox';
import { managementEndpoints } from './management';
import { memberEndpoints } from './members';
import { moderationEndpoints } from './moderation';
import { noticeEndpoints } from './notices';
import { partEndpoints } from './parts';
import { performerEndpoints } from './performers';
import { postEndpoints } from './posts';
import { practiceEndpoints } from './practice';
import { publicPerformanceEndpoints } from './publicPerformances';
import { repertoireEndpoints } from './repertoire';
import { replyEndpoints } from './replies';
import { scoreEndpoints } from './scores';
import { searchEndpoints } from './search';
import { stageEndpoints } from './stage';
import { workEndpoints } from './works';

/** The endpoint table: every route of the API, by operation name. */
export const endpoints = {
  ...accountEndpoints,
  ...annotationEndpoints,
  ...attendanceEndpoints,
  ...billingEndpoints,
  ...calendarFeedEndpoints,
  ...concertEndpoints,
  ...duesEndpoints,
  ...eventEndpoints,
  ...fileEndpoints,
  ...groupEndpoints,
  ...groupPageEndpoints,
  ...historyEndpoints,
  ...inboxEndpoints,
  ...memberEndpoints,
  ...partEndpoints,
  ...performerEndpoints,
  ...publicPerformanceEndpoints,
  ...repertoireEndpoints,
  ...replyEndpoints,
  ...scoreEndpoints,
  ...searchEndpoints,
  ...stageEndpoints,
  ...workEndpoints,
  ...announcementEndpoints,
  ...applicationEndpoints,
  ...managementEndpoints,
  ...noticeEndpoints,
  ...moderationEndpoints,
  ...postEndpoints,
  ...practiceEndpoints,
};
