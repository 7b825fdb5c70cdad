export const INVITE_CODE_LENGTH = 8;
export const INVITE_CODE_LIFETIME_DAYS = 30;

/** Omits the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

export function normalizeInviteCode(text: string): string {
  return text.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

/** The app path that opens "Join a group" with `code` filled in. */
export function getInvitePath(code: string): string {
  return `/join/${code}`;
}
