import { endpoints } from '@ripieno/core';
import { getUser, updateUser } from '../services/accounts/profile';
import { deleteSession } from '../services/accounts/sessions';
import { getSignInMethods, sendSignInCode, signIn } from '../services/accounts/signIn';
import { bindEndpoint, type Route } from './route';

export const accountRoutes: Route[] = [
  bindEndpoint(endpoints.getSignInMethods, ({ context }) => getSignInMethods(context)),
  bindEndpoint(endpoints.sendSignInCode, ({ context, body }) => sendSignInCode(context, body)),
  bindEndpoint(endpoints.createSession, ({ context, body }) => signIn(context, body)),
  bindEndpoint(endpoints.deleteSession, ({ context, caller }) => deleteSession(context, caller)),
  bindEndpoint(endpoints.getUser, ({ context, caller }) => getUser(context, caller.userId)),
  bindEndpoint(endpoints.updateUser, ({ context, caller, body }) =>
    updateUser(context, caller.userId, body),
  ),
];
