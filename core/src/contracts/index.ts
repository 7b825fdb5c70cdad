import { accountEndpoints } from './accounts';
import { eventEndpoints } from './events';
import { groupEndpoints } from './groups';
import { inboxEndpoints } from './inbox';
import { memberEndpoints } from './members';

/** The endpoint table: every route of the API, by operation name. */
export const endpoints = {
  ...accountEndpoints,
  ...eventEndpoints,
  ...groupEndpoints,
  ...inboxEndpoints,
  ...memberEndpoints,
};
