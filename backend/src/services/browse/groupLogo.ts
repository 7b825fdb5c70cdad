import { sql } from 'drizzle-orm';
import { groupProfiles } from '../../db/schema/groupProfiles';
import { groups } from '../../db/schema/groups';

/** The logo's fileRef, as a column of a query that joins `groups` to another table. */
export const groupLogoRef = sql<string | null>`(
  select ${groupProfiles.logoRef} from ${groupProfiles} where ${groupProfiles.groupId} = ${groups.id})`;
