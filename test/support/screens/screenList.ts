export type Login = 'manager' | 'member' | 'visitor' | 'signedOut';

export interface ListedScreen {
  /** The route's name in `mobile/src/navigation/routes.ts`. */
  route: string;
  /** Each `{name}` is replaced by the data set's parameter of that name. */
  path: string;
  /** The labels of the segments to open after the initial one. */
  tabs?: string[];
}

/** Every screen, by the login that visits it. A route repeats where logins see different content. */
export const SCREENS_BY_LOGIN: Record<Login, ListedScreen[]> = {
  signedOut: [
    { route: 'SignIn', path: '/sign-in' },
    { route: 'PublicBrowse', path: '/find' },
    { route: 'Performance', path: '/performances/{pastPerformanceId}' },
    { route: 'Composer', path: '/composers/{composerId}' },
    { route: 'Unsubscribe', path: '/unsubscribe/{unsubscribeToken}' },
  ],
  visitor: [
    { route: 'Home', path: '/' },
    { route: 'CreateGroup', path: '/groups/new' },
    { route: 'JoinGroup', path: '/join' },
    { route: 'GroupPage', path: '/groups/{publicGroupId}' },
    { route: 'Work', path: '/works/{workId}' },
    { route: 'Notice', path: '/notices/{noticeId}' },
    { route: 'Apply', path: '/groups/{publicGroupId}/apply' },
    { route: 'MyApplications', path: '/applications' },
  ],
  member: [
    { route: 'Home', path: '/' },
    { route: 'Schedule', path: '/schedule', tabs: ['Calendar', 'Past'] },
    { route: 'Scores', path: '/scores', tabs: ['All parts'] },
    { route: 'Browse', path: '/browse', tabs: ['Performances', 'Works', 'Recruitment'] },
    { route: 'Community', path: '/community' },
    { route: 'Event', path: '/events/{eventId}' },
    { route: 'Away', path: '/away' },
    { route: 'CalendarFeed', path: '/calendar' },
    { route: 'AttendanceStats', path: '/groups/{groupId}/attendance' },
    { route: 'Reader', path: '/scores/{partScoreId}' },
    { route: 'Concert', path: '/concerts/{performanceId}' },
    { route: 'MyDues', path: '/groups/{groupId}/dues' },
    { route: 'Announcements', path: '/groups/{groupId}/announcements' },
    { route: 'Membership', path: '/groups/{groupId}/membership' },
    { route: 'Practice', path: '/practice' },
    { route: 'NewPost', path: '/posts/new' },
    { route: 'Post', path: '/posts/{postId}' },
    { route: 'Photo', path: '/photos/{photoRef}' },
    { route: 'Inbox', path: '/inbox' },
    { route: 'MyAlerts', path: '/alerts' },
    { route: 'Profile', path: '/profile' },
    { route: 'ProfileForm', path: '/profile/edit' },
    { route: 'NotificationSettings', path: '/profile/notifications' },
    { route: 'Privacy', path: '/profile/privacy' },
    { route: 'DeleteAccount', path: '/profile/delete' },
    { route: 'NotSaved', path: '/not-saved' },
  ],
  manager: [
    { route: 'Home', path: '/' },
    { route: 'Schedule', path: '/schedule' },
    { route: 'Manage', path: '/groups/{groupId}/manage' },
    { route: 'Invite', path: '/groups/{groupId}/invite' },
    { route: 'Members', path: '/groups/{groupId}/members' },
    { route: 'PartList', path: '/groups/{groupId}/parts' },
    { route: 'GroupSettings', path: '/groups/{groupId}/settings' },
    { route: 'Event', path: '/events/{eventId}' },
    { route: 'NewEvent', path: '/groups/{groupId}/events/new' },
    { route: 'ChangeEvent', path: '/events/{eventId}/edit' },
    { route: 'CopyEvent', path: '/events/{eventId}/copy' },
    { route: 'RollCall', path: '/events/{pastEventId}/attendance' },
    {
      route: 'AttendanceStats',
      path: '/groups/{groupId}/attendance',
      tabs: ['Members', 'Events', 'Grid'],
    },
    { route: 'MemberAttendance', path: '/groups/{groupId}/attendance/{memberId}' },
    { route: 'Repertoire', path: '/groups/{groupId}/repertoire' },
    { route: 'RepertoireWork', path: '/groups/{workGroupId}/repertoire/{workId}' },
    { route: 'RepertoireForm', path: '/groups/{workGroupId}/repertoire/{workId}/edit' },
    { route: 'Library', path: '/groups/{groupId}/library' },
    { route: 'WorkFiles', path: '/groups/{workGroupId}/library/{workId}' },
    { route: 'Concerts', path: '/groups/{groupId}/concerts', tabs: ['Past'] },
    { route: 'NewConcert', path: '/groups/{groupId}/concerts/new' },
    { route: 'ChangeConcert', path: '/concerts/{performanceId}/edit' },
    {
      route: 'ConcertPrep',
      path: '/concerts/{performanceId}/prepare',
      tabs: ['Players', 'Stage', 'Publish'],
    },
    { route: 'ConcertPerformers', path: '/concerts/{performanceId}/performers' },
    { route: 'GroupPage', path: '/groups/{groupId}' },
    { route: 'GroupPageForm', path: '/groups/{groupId}/page' },
    { route: 'GroupHistory', path: '/groups/{groupId}/history' },
    { route: 'PastConcertForm', path: '/groups/{groupId}/history/new' },
    { route: 'HistoryImport', path: '/groups/{groupId}/history/import' },
    { route: 'DuesAdmin', path: '/groups/{groupId}/bills', tabs: ['Analysis', 'Who owes'] },
    { route: 'NewBill', path: '/groups/{groupId}/bills/new' },
    { route: 'DuesItem', path: '/groups/{groupId}/bills/{duesItemId}' },
    { route: 'Announcement', path: '/announcements/{announcementId}' },
    { route: 'NewAnnouncement', path: '/groups/{groupId}/announcements/new' },
    { route: 'GroupNotices', path: '/groups/{groupId}/notices' },
    { route: 'NoticeForm', path: '/groups/{groupId}/notices/new' },
    { route: 'ChangeNotice', path: '/notices/{noticeId}/edit' },
    { route: 'Applications', path: '/groups/{groupId}/applications' },
    { route: 'Reviews', path: '/reports' },
  ],
};

export const LOGINS = Object.keys(SCREENS_BY_LOGIN) as Login[];
