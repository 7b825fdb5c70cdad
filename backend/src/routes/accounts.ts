import { endpoints } from '@ripieno/core';
import { setAvatar } from '../services/accounts/avatar';
import { deleteAccount } from '../services/accounts/deleteAccount';
import { exportAccount } from '../services/accounts/exportAccount';
import { getUser, updateUser } from '../services/accounts/profile';
import { deleteAllSessions, deleteSession } from '../services/accounts/sessions';
import { getSignInMethods, sendSignInCode, signIn } from '../services/accounts/signIn';
import { bindEndpoint, type Route } from './route';

export const accountRoutes: Route[] = [
  bindEndpoint(endpoints.getSignInMethods, ({ context }) => getSignInMethods(context)),
  bindEndpoint(endpoints.sendSignInCode, ({ context, body, getClientIp }) =>
    sendSignInCode(context, body, getClientIp()),
  ),
  bindEndpoint(endpoints.createSession, ({ context, body }) => signIn(context, body)),
  bindEndpoint(endpoints.deleteSession, ({ context, caller }) => deleteSession(context, caller)),
  bindEndpoint(endpoints.getUser, ({ context, caller }) => getUser(context, caller.userId)),
  bindEndpoint(endpoints.updateUser, ({ context, caller, body }) =>
    updateUser(context, caller.userId, body),
  ),
  bindEndpoint(endpoints.deleteAllSessions, ({ context, caller }) =>
    deleteAllSessions(context, caller.userId),
  ),
  bindEndpoint(endpoints.uploadAvatar, ({ context, caller, file }) =>
    setAvatar(context, caller.userId, file),
  ),
  bindEndpoint(endpoints.deleteAvatar, ({ context, caller }) =>
    setAvatar(context, caller.userId, null),
  ),
  bindEndpoint(endpoints.exportAccount, ({ context, caller }) =>
    exportAccount(context, caller.userId),
  ),
  bindEndpoint(endpoints.deleteAccount, ({ context, caller }) =>
    deleteAccount(context, caller.userId),
  ),
];
