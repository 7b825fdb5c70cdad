import type { ErrorBody } from '@ripieno/core/contracts/common';

/** An error response of our server. `message` can be displayed to the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** No response from our server: no network, a timeout, a proxy's error page or a captive portal. */
export class UnreachableError extends Error {
  constructor() {
    super('Can’t reach Ripieno. Check your connection and try again.');
  }
}

const TRANSIENT_STATUSES = [401, 408, 429];

/** True when repeating the same request cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status < 500 && !TRANSIENT_STATUSES.includes(error.status)
  );
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof UnreachableError
    ? error.message
    : 'Something went wrong. Please try again.';
}
