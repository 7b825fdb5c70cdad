import type { ScreenTable } from '../../navigation/screenTable';
import { CreateGroupScreen } from './CreateGroupScreen';
import { GroupSettingsScreen } from './GroupSettingsScreen';
import { HubScreen } from './HubScreen';
import { InviteScreen } from './InviteScreen';
import { JoinGroupScreen } from './JoinGroupScreen';
import { MembershipScreen } from './MembershipScreen';
import { RosterScreen } from './RosterScreen';

export type GroupRoutes = {
  CreateGroup: undefined;
  JoinGroup: { code?: string } | undefined;
  Manage: { groupId: string };
  Invite: { groupId: string };
  Members: { groupId: string };
  Membership: { groupId: string };
  GroupSettings: { groupId: string };
};

export const groupScreens: ScreenTable<GroupRoutes> = {
  CreateGroup: { path: 'groups/new', title: 'Create group', component: CreateGroupScreen },
  JoinGroup: {
    path: 'join/:code?',
    title: 'Join a group',
    signInHeading: 'Sign in to join your group',
    component: JoinGroupScreen,
  },
  Manage: { path: 'groups/:groupId/manage', title: 'Manage', component: HubScreen },
  Invite: { path: 'groups/:groupId/invite', title: 'Invite', component: InviteScreen },
  Members: { path: 'groups/:groupId/members', title: 'Members', component: RosterScreen },
  Membership: {
    path: 'groups/:groupId/membership',
    title: 'My membership',
    component: MembershipScreen,
  },
  GroupSettings: {
    path: 'groups/:groupId/settings',
    title: 'Group settings',
    component: GroupSettingsScreen,
  },
};
