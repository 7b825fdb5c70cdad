import { endpoints } from '@ripieno/core';
import { dissolveGroup } from '../services/management/dissolveGroup';
import { updateGroupSettings } from '../services/management/groupSettings';
import { downloadInvitePoster, regenerateInviteCode } from '../services/management/invitations';
import { getManagerSummary } from '../services/management/managerSummary';
import { bindEndpoint, type Route } from './route';

export const managementRoutes: Route[] = [
  bindEndpoint(endpoints.getManagerSummary, ({ context, caller }) =>
    getManagerSummary(context, caller),
  ),
  bindEndpoint(endpoints.updateGroupSettings, ({ context, caller, body }) =>
    updateGroupSettings(context, caller, body),
  ),
  bindEndpoint(endpoints.dissolveGroup, ({ context, caller }) => dissolveGroup(context, caller)),
  bindEndpoint(endpoints.regenerateInviteCode, ({ context, caller }) =>
    regenerateInviteCode(context, caller),
  ),
  bindEndpoint(endpoints.downloadInvitePoster, ({ context, caller }) =>
    downloadInvitePoster(context, caller.groupId),
  ),
];
