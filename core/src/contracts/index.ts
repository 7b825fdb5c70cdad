import { accountEndpoints } from './accounts';
import { calendarFeedEndpoints } from './calendarFeed';
import { concertEndpoints } from './concerts';
import { eventEndpoints } from './events';
import { groupEndpoints } from './groups';
import { inboxEndpoints } from './inbox';
import { memberEndpoints } from './members';
import { performerEndpoints } from './performers';
import { repertoireEndpoints } from './repertoire';
import { replyEndpoints } from './replies';
import { workEndpoints } from './works';

/** The endpoint table: every route of the API, by operation name. */
export const endpoints = {
  ...accountEndpoints,
  ...calendarFeedEndpoints,
  ...concertEndpoints,
  ...eventEndpoints,
  ...groupEndpoints,
  ...inboxEndpoints,
  ...memberEndpoints,
  ...performerEndpoints,
  ...repertoireEndpoints,
  ...replyEndpoints,
  ...workEndpoints,
};
