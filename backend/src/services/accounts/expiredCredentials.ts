import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { sessions, signInCodes, throttles } from '../../db/schema/accounts';
import type { Job } from '../../jobs/job';
import { SESSION_LIFETIME_MS } from './sessions';

export const deleteExpiredCredentialsJob: Job = {
  name: 'delete_expired_credentials',
  schedule: '17 * * * *',
  payloadSchema: z.unknown(),
  async run({ db, clock }) {
    const now = clock.now();
    const oldestLiveUse = new Date(now.getTime() - SESSION_LIFETIME_MS);
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    await db.delete(throttles).where(lt(throttles.expiresAt, now));
    await db.delete(sessions).where(lt(sessions.lastUsedAt, oldestLiveUse));
  },
};
