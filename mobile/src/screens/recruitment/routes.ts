import type { ScreenTable } from '../../navigation/screenTable';
import { ApplyScreen } from './ApplyScreen';
import { GroupNoticesScreen } from './GroupNoticesScreen';
import { MyApplicationsScreen } from './MyApplicationsScreen';
import { ChangeNoticeScreen, NewNoticeScreen } from './NoticeFormScreens';
import { NoticeScreen } from './NoticeScreen';
import { PendingApplicationsScreen } from './PendingApplicationsScreen';

export type RecruitmentRoutes = {
  Notice: { noticeId: string };
  GroupNotices: { groupId: string };
  /** `parts` is joined by `|`. */
  NoticeForm: { groupId: string; eventId?: string; parts?: string };
  ChangeNotice: { noticeId: string };
  Apply: { groupId: string; noticeId?: string };
  Applications: { groupId: string };
  MyApplications: undefined;
};

export const recruitmentScreens: ScreenTable<RecruitmentRoutes> = {
  Notice: { path: 'notices/:noticeId', title: 'Notice', access: 'public', component: NoticeScreen },
  GroupNotices: {
    path: 'groups/:groupId/notices',
    title: 'Recruitment notices',
    component: GroupNoticesScreen,
  },
  NoticeForm: {
    path: 'groups/:groupId/notices/new',
    title: 'New notice',
    component: NewNoticeScreen,
  },
  ChangeNotice: {
    path: 'notices/:noticeId/edit',
    title: 'Edit notice',
    component: ChangeNoticeScreen,
  },
  Apply: {
    path: 'groups/:groupId/apply',
    title: 'Apply',
    signInHeading: 'Sign in to apply',
    component: ApplyScreen,
  },
  Applications: {
    path: 'groups/:groupId/applications',
    title: 'Applications',
    component: PendingApplicationsScreen,
  },
  MyApplications: {
    path: 'applications',
    title: 'My applications',
    component: MyApplicationsScreen,
  },
};
