import { sql } from 'drizzle-orm';
import { groups } from '../../db/schema/groups';

/** A condition on `groups`. Only a listed group and its published performances are public. */
export const isListedGroup = sql<boolean>`(${groups.isPublic} and ${groups.archivedAt} is null)`;
