/** A refusal that the error handler turns into a response. `message` is shown to the user. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export class UnauthorizedError extends RequestError {
  constructor() {
    super(401, 'unauthorized', 'Please sign in again.');
  }
}

export class ForbiddenError extends RequestError {
  constructor(message: string) {
    super(403, 'forbidden', message);
  }
}

export class NotMemberError extends ForbiddenError {
  constructor() {
    super('You are not a member of this group.');
  }
}

export class NotFoundError extends RequestError {
  /** `recordName` is a user's word for the record, for example "event". */
  constructor(recordName: string) {
    super(404, 'not_found', `We couldn’t find that ${recordName}.`);
  }
}

/** The record changed after the caller read it. */
export class ConflictError extends RequestError {
  constructor(message: string) {
    super(409, 'stale_edit', message);
  }
}

export class TooLargeError extends RequestError {
  constructor(message: string) {
    super(413, 'too_large', message);
  }
}

export class ThrottledError extends RequestError {
  constructor(message: string) {
    super(429, 'throttled', message);
  }
}

/** A value is invalid; the app shows `message` beside the form field named `field`. */
export class FieldError extends RequestError {
  constructor(field: string, message: string) {
    super(422, 'validation', message, { [field]: message });
  }
}

/** The input is well formed, but a business rule forbids the operation. */
export class RuleError extends RequestError {
  constructor(code: string, message: string) {
    super(422, code, message);
  }
}
