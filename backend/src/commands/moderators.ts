import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import type { Command } from './command';

async function setModerator(db: Database, address: string, isModerator: boolean): Promise<string> {
  const authSubject = address.trim().toLowerCase();
  const { rowCount } = await db
    .update(users)
    .set({ isModerator })
    .where(eq(users.authSubject, authSubject));
  if (rowCount === 0)
    throw new Error(`No account has the address "${authSubject}". It must sign in once first.`);
  return `${authSubject} is ${isModerator ? 'now' : 'no longer'} a moderator.`;
}

export const addModeratorCommand: Command = {
  parameters: ['address'],
  summary: 'Let an account review every reported post and comment',
  run: (db, address) => setModerator(db, address, true),
};

export const removeModeratorCommand: Command = {
  parameters: ['address'],
  summary: 'Take that right away again',
  run: (db, address) => setModerator(db, address, false),
};
