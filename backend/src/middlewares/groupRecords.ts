import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { announcements } from '../db/schema/announcements';
import { events } from '../db/schema/events';
import { groups } from '../db/schema/groups';
import { performances } from '../db/schema/performances';
import { applications, notices } from '../db/schema/recruitment';
import { partScores } from '../db/schema/scores';

export interface GroupRecord {
  /** A user's word for the record, for the 404 message. */
  name: string;
  id: AnyPgColumn;
  groupId: AnyPgColumn;
}

/** Maps a path parameter to the table in which its owning group is found. */
export const GROUP_RECORDS: Record<string, GroupRecord> = {
  eventId: { name: 'event', id: events.id, groupId: events.groupId },
  groupId: { name: 'group', id: groups.id, groupId: groups.id },
  partScoreId: { name: 'score', id: partScores.id, groupId: partScores.groupId },
  performanceId: { name: 'performance', id: performances.id, groupId: performances.groupId },
  announcementId: { name: 'announcement', id: announcements.id, groupId: announcements.groupId },
  applicationId: { name: 'application', id: applications.id, groupId: applications.groupId },
  noticeId: { name: 'notice', id: notices.id, groupId: notices.groupId },
};
