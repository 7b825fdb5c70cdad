import { deleteExpiredCredentialsJob } from '../services/accounts/expiredCredentials';
import { reindexExpiredNoticesJob } from '../services/browse/expiredNotices';
import { recordPerformersJob } from '../services/concerts/recordPerformers';
import { sendRsvpRemindersJob } from '../services/events/reminders';
import { deleteUnusedFilesJob } from '../services/files/unusedFiles';
import { mailUnreadItemsJob } from '../services/inbox/unreadMail';
import { requestGuestReviewsJob } from '../services/members/guestReview';
import type { Job } from './job';

export const jobs: Job[] = [
  mailUnreadItemsJob,
  requestGuestReviewsJob,
  sendRsvpRemindersJob,
  deleteExpiredCredentialsJob,
  deleteUnusedFilesJob,
  recordPerformersJob,
  reindexExpiredNoticesJob,
];
