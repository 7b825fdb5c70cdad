import { randomInt } from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_CODE_LIFETIME_DAYS,
} from '@ripieno/core/rules/inviteCode';
import { addHours } from 'date-fns/addHours';

export function generateInviteCode(now: Date): { inviteCode: string; codeExpiresAt: Date } {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  return {
    inviteCode: characters.join(''),
    codeExpiresAt: addHours(now, INVITE_CODE_LIFETIME_DAYS * 24),
  };
}
