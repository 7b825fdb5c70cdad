import { deleteExpiredCredentialsJob } from '../services/accounts/expiredCredentials';
import type { Job } from './job';

export const jobs: Job[] = [deleteExpiredCredentialsJob];
