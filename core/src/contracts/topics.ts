import { z } from 'zod';

/** Names a family of reads. It is the unit of cache invalidation and the OpenAPI tag. */
export const topicSchema = z.enum([
  'account',
  'alerts',
  'annotations',
  'announcements',
  'applications',
  'attendance',
  'browse',
  'dues',
  'events',
  'files',
  'groups',
  'inbox',
  'members',
  'notices',
  'performances',
  'posts',
  'practice',
  'repertoire',
  'rsvps',
  'scores',
  'stage',
  'works',
]);
export type Topic = z.infer<typeof topicSchema>;
