import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  okSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { PICTURE_UPLOAD } from './pictures';

export const SIGN_IN_CODE_LENGTH = 6;
export const FORMER_MEMBER_NAME = 'Former member';

const userSchema = z.object({
  id: idSchema,
  /** The email address or E.164 phone number that the user signs in with. */
  authSubject: z.string(),
  /** Empty until the user completes the first sign-in. */
  displayName: z.string(),
  instrument: z.string(),
  part: z.string(),
  region: z.string(),
  avatarRef: z.string().nullable(),
  isNamePublic: z.boolean(),
  pushToken: z.string().nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({
  displayName: createRequiredTextSchema(80, 'Enter your name.'),
  instrument: createTextSchema(60),
  part: createTextSchema(60),
  region: createTextSchema(80),
  isNamePublic: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

const userUpdateSchema = profileSchema
  .extend({ pushToken: createTextSchema(200).nullable() })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

const emailSchema = createTextSchema(254)
  .toLowerCase()
  .regex(z.regexes.email, 'Enter an email address such as name@example.org.');

export const signInAddressSchema = z
  .object({
    email: emailSchema.optional(),
    phone: createRequiredTextSchema(30, 'Enter your mobile number.').optional(),
  })
  .refine(({ email, phone }) => (email === undefined) !== (phone === undefined), {
    path: ['email'],
    error: 'Enter either an email address or a mobile number.',
  });
export type SignInAddress = z.infer<typeof signInAddressSchema>;

const signInSchema = signInAddressSchema.safeExtend({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six digits of your code.'),
});
export type SignInInput = z.infer<typeof signInSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountEndpoints = {
  getSignInMethods: defineEndpoint({
    method: 'GET',
    path: '/auth/methods',
    summary: 'List the channels through which this server sends sign-in codes',
    access: 'public',
    topic: 'account',
    response: z.object({ methods: z.array(z.enum(['email', 'phone'])) }),
  }),
  sendSignInCode: defineEndpoint({
    method: 'POST',
    path: '/auth/codes',
    summary: 'Send a sign-in code',
    access: 'public',
    topic: 'account',
    body: signInAddressSchema,
    response: okSchema,
  }),
  createSession: defineEndpoint({
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    topic: 'account',
    body: signInSchema,
    response: sessionSchema,
  }),
  deleteSession: defineEndpoint({
    method: 'DELETE',
    path: '/auth/sessions/current',
    summary: 'Sign out on this device',
    access: 'user',
    topic: 'account',
    response: okSchema,
  }),
  getUser: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read my profile',
    access: 'user',
    topic: 'account',
    response: userSchema,
  }),
  updateUser: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Update my profile',
    access: 'user',
    topic: 'account',
    body: userUpdateSchema,
    response: userSchema,
    invalidates: ['account', 'members'],
  }),
  deleteAllSessions: defineEndpoint({
    method: 'DELETE',
    path: '/auth/sessions',
    summary: 'Sign out on every device',
    access: 'user',
    topic: 'account',
    response: okSchema,
  }),
  uploadAvatar: defineEndpoint({
    method: 'PUT',
    path: '/me/avatar',
    summary: 'Set my profile photo',
    access: 'user',
    topic: 'account',
    upload: PICTURE_UPLOAD,
    response: userSchema,
    invalidates: ['account', 'members', 'posts'],
  }),
  deleteAvatar: defineEndpoint({
    method: 'DELETE',
    path: '/me/avatar',
    summary: 'Remove my profile photo',
    access: 'user',
    topic: 'account',
    response: userSchema,
    invalidates: ['account', 'members', 'posts'],
  }),
  exportAccount: defineEndpoint({
    method: 'GET',
    path: '/me/export',
    summary: 'Download my data',
    access: 'user',
    topic: 'account',
    download: 'application/json; charset=utf-8',
  }),
  deleteAccount: defineEndpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account',
    access: 'user',
    topic: 'account',
    response: okSchema,
  }),
};
