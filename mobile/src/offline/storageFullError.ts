import { ApiError } from '../api/errors';

/** An `ApiError`, so that screens show its message; 507 makes it a failure that can be retried. */
export const STORAGE_FULL_ERROR = new ApiError(507, {
  code: 'storage_full',
  message: 'There is no room for this part on your device. Free some space and try again.',
});
