import type { ScreenTable } from '../../navigation/screenTable';
import { CreateGroupScreen } from './CreateGroupScreen';
import { InviteScreen } from './InviteScreen';
import { JoinGroupScreen } from './JoinGroupScreen';
import { RosterScreen } from './RosterScreen';

export type GroupRoutes = {
  CreateGroup: undefined;
  JoinGroup: { code?: string } | undefined;
  Invite: { groupId: string };
  Members: { groupId: string };
};

export const groupScreens: ScreenTable<GroupRoutes> = {
  CreateGroup: { path: 'groups/new', title: 'Create group', component: CreateGroupScreen },
  JoinGroup: { path: 'join/:code?', title: 'Join a group', component: JoinGroupScreen },
  Invite: { path: 'groups/:groupId/invite', title: 'Invite', component: InviteScreen },
  Members: { path: 'groups/:groupId/members', title: 'Members', component: RosterScreen },
};
