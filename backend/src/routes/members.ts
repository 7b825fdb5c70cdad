import { endpoints } from '@ripieno/core';
import { joinGroup, previewInvitation } from '../services/members/joinGroup';
import { removeMember } from '../services/members/removeMember';
import { listMembers } from '../services/members/roster';
import { bindEndpoint, type Route } from './route';

export const memberRoutes: Route[] = [
  bindEndpoint(endpoints.previewInvitation, ({ context, caller, body }) =>
    previewInvitation(context, caller.userId, body.code),
  ),
  bindEndpoint(endpoints.joinGroup, ({ context, caller, body }) =>
    joinGroup(context, caller.userId, body),
  ),
  bindEndpoint(endpoints.listMembers, ({ context, caller }) =>
    listMembers(context, caller.groupId),
  ),
  bindEndpoint(endpoints.removeMember, ({ context, caller, params }) =>
    removeMember(context, caller, params.userId),
  ),
];
