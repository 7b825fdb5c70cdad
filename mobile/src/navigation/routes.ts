import type { NavigatorScreenParams } from '@react-navigation/native';
import { type AccountRoutes, accountScreens } from '../screens/account/routes';
import { type AnnouncementRoutes, announcementScreens } from '../screens/announcements/routes';
import { type AttendanceRoutes, attendanceScreens } from '../screens/attendance/routes';
import { type BrowseRoutes, browseScreens } from '../screens/browse/routes';
import { type CommunityRoutes, communityScreens } from '../screens/community/routes';
import { type ConcertRoutes, concertScreens } from '../screens/concerts/routes';
import { type DuesRoutes, duesScreens } from '../screens/dues/routes';
import { type GroupRoutes, groupScreens } from '../screens/groups/routes';
import { type HistoryRoutes, historyScreens } from '../screens/history/routes';
import { type InboxRoutes, inboxScreens } from '../screens/inbox/routes';
import { type PracticeRoutes, practiceScreens } from '../screens/practice/routes';
import { type ReaderRoutes, readerScreens } from '../screens/reader/routes';
import { type RecruitmentRoutes, recruitmentScreens } from '../screens/recruitment/routes';
import { type RepertoireRoutes, repertoireScreens } from '../screens/repertoire/routes';
import { type ScheduleRoutes, scheduleScreens } from '../screens/schedule/routes';
import { type ScoreRoutes, scoreScreens } from '../screens/scores/routes';
import { type WorkRoutes, workScreens } from '../screens/works/routes';
import type { ScreenTable } from './screenTable';

export type TabRoutes = {
  Home: undefined;
  /** A link's `groupId` makes that group the active one. */
  Schedule: { groupId?: string } | undefined;
  Scores: undefined;
  Browse: undefined;
  Community: undefined;
};

// prettier-ignore
type StackRoutes =
  & AccountRoutes
  & AttendanceRoutes
  & BrowseRoutes
  & ConcertRoutes
  & DuesRoutes
  & AnnouncementRoutes
  & RecruitmentRoutes
  & CommunityRoutes
  & PracticeRoutes
  & GroupRoutes
  & HistoryRoutes
  & InboxRoutes
  & ReaderRoutes
  & RepertoireRoutes
  & ScheduleRoutes
  & ScoreRoutes
  & WorkRoutes;

export const stackScreens: ScreenTable<StackRoutes> = {
  ...accountScreens,
  ...attendanceScreens,
  ...browseScreens,
  ...concertScreens,
  ...duesScreens,
  ...announcementScreens,
  ...recruitmentScreens,
  ...communityScreens,
  ...practiceScreens,
  ...groupScreens,
  ...historyScreens,
  ...inboxScreens,
  ...readerScreens,
  ...repertoireScreens,
  ...scheduleScreens,
  ...scoreScreens,
  ...workScreens,
};

export type RootRoutes = StackRoutes & { Tabs: NavigatorScreenParams<TabRoutes> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merged by declaration.
    interface RootParamList extends RootRoutes {}
  }
}
