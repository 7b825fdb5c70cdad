import { randomInt } from 'node:crypto';
import {
  type Session,
  SIGN_IN_CODE_LENGTH,
  type SignInAddress,
  type SignInInput,
} from '@ripieno/core/contracts/accounts';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { signInCodes, users } from '../../db/schema/accounts';
import { renderMail } from '../../documents/mail';
import { FieldError, RequestError } from '../../errors';
import { computeSignature } from '../shared/signatures';
import { consumeThrottle, type Throttle, throttleFailures } from '../shared/throttle';
import { getUser } from './profile';
import { createSession } from './sessions';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const CODE_THROTTLE: Throttle = {
  name: 'sign-in-code',
  maxHits: 10,
  windowMinutes: 60,
  message: 'Too many codes have been sent to this address. Try again in an hour.',
};

// Allows for all members of a large group signing in from one shared IP address.
const CLIENT_IP_THROTTLE: Throttle = {
  name: 'sign-in-client-ip',
  maxHits: 400,
  windowMinutes: 60,
  message:
    'Too many codes have been asked for from this network. Use mobile data, or try again in an hour.',
};

const FAILURE_THROTTLE: Throttle = {
  name: 'sign-in-failure',
  maxHits: 15,
  windowMinutes: 60,
  message: 'Too many wrong codes. Try again in an hour.',
};

export function getSignInMethods({ smsSender }: Context): { methods: ('email' | 'phone')[] } {
  return { methods: smsSender ? ['email', 'phone'] : ['email'] };
}

async function resolveAuthSubject(
  context: Context,
  { email, phone = '' }: SignInAddress,
): Promise<string> {
  if (email) return email;
  if (!context.smsSender) throw new FieldError('phone', 'Sign in with your email address instead.');
  // Imported on demand, because most hosts never enable SMS.
  const { parsePhoneNumberFromString } = await import('libphonenumber-js');
  const phoneNumber = parsePhoneNumberFromString(phone.replace(/^00/, '+'));
  if (!phoneNumber?.isPossible()) {
    throw new FieldError(
      'phone',
      'Enter your number with its country code, such as +44 7700 900123.',
    );
  }
  return phoneNumber.number;
}

export async function sendSignInCode(
  context: Context,
  address: SignInAddress,
  clientIp: string,
): Promise<void> {
  const to = await resolveAuthSubject(context, address);
  await consumeThrottle(context, CLIENT_IP_THROTTLE, clientIp);
  await consumeThrottle(context, CODE_THROTTLE, to);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    addressHash: computeSignature(context, to),
    codeHash: computeSignature(context, to, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  };
  await context.db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: row });

  const heading = `Your Ripieno code is ${code}`;
  const paragraphs = [
    `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
    'If you didn’t ask for it, you can ignore this message.',
  ];
  try {
    if (address.email) {
      await context.mailSender.send({
        to,
        subject: heading,
        ...renderMail({ heading, paragraphs }),
      });
    } else {
      await context.smsSender?.send({ to, text: heading });
    }
  } catch (error) {
    context.log.error(
      `Sign-in code delivery failed: ${String(error).replaceAll(to, '<recipient>')}`,
    );
    throw new RequestError(
      503,
      'delivery_failed',
      'We couldn’t send your code. Try again shortly.',
    );
  }
}

/** Each statement is atomic, so concurrent attempts are all counted and only one can succeed. */
async function consumeCode(context: Context, authSubject: string, code: string): Promise<void> {
  const hasAddress = eq(signInCodes.addressHash, computeSignature(context, authSubject));
  const liveCodes = await context.db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        hasAddress,
        gt(signInCodes.expiresAt, context.clock.now()),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    );
  if (liveCodes.rowCount === 0) {
    throw new FieldError('code', 'This code no longer works. Ask for a new one.');
  }
  const matchingCodes = await context.db
    .delete(signInCodes)
    .where(and(hasAddress, eq(signInCodes.codeHash, computeSignature(context, authSubject, code))));
  if (matchingCodes.rowCount === 0) {
    throw new FieldError('code', 'That code isn’t right. Check it and try again.');
  }
}

/** The first sign-in of an address creates its account. */
export async function signIn(context: Context, input: SignInInput): Promise<Session> {
  const authSubject = await resolveAuthSubject(context, input);
  await throttleFailures(context, FAILURE_THROTTLE, authSubject, () =>
    consumeCode(context, authSubject, input.code),
  );
  const { id: userId } = getOnlyRow(
    await context.db
      .insert(users)
      .values({ authSubject, createdAt: context.clock.now() })
      .onConflictDoUpdate({ target: users.authSubject, set: { authSubject } })
      .returning({ id: users.id }),
  );
  return { token: await createSession(context, userId), user: await getUser(context, userId) };
}
