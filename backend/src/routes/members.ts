import { endpoints } from '@ripieno/core';
import { joinGroup, previewInvitation } from '../services/members/joinGroup';
import { removeMember } from '../services/members/removeMember';
import { listMembers } from '../services/members/roster';
import { handOverGroup, updateMember } from '../services/members/updateMember';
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
  bindEndpoint(endpoints.updateMember, ({ context, caller, params, body }) =>
    updateMember(context, caller, params.userId, body),
  ),
  bindEndpoint(endpoints.handOverGroup, ({ context, caller, body }) =>
    handOverGroup(context, caller, body.userId),
  ),
];
