import { useNavigation } from '@react-navigation/native';
import type { Period } from '@ripieno/core/contracts/attendance';
import type { Group } from '@ripieno/core/contracts/groups';
import { joinDetails } from '@ripieno/core/rules/text';
import { type ComponentType, type ReactNode, useState } from 'react';
import { toOptions } from '../../components/fields/option';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { RoundButton } from '../../components/RoundButton';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Placeholder } from '../../components/states/Placeholder';
import { ResourceView } from '../../components/states/ResourceView';
import { useGroupToday } from '../../hooks/useGroupToday';
import { openTab } from '../../navigation/rootNavigationRef';
import {
  exportAttendance,
  refetchAttendance,
  useAttendanceReport,
  useMemberAttendance,
} from '../../services/attendance';
import { useUserId } from '../../stores/session';
import { GroupGate } from '../groups/GroupGate';
import { MemberRecord } from './MemberRecord';
import { describePeriod, PeriodPicker } from './PeriodPicker';
import { ReportGrid } from './ReportGrid';
import { ReportOverview } from './ReportOverview';
import { EventTable, MemberTable } from './ReportTables';
import type { ReportViewProps } from './reportView';

const TAB_LABELS = {
  overview: 'Group',
  members: 'Members',
  events: 'Events',
  grid: 'Grid',
  own: 'Me',
};
type Tab = keyof typeof TAB_LABELS;

const REPORT_VIEWS: Record<Exclude<Tab, 'own'>, ComponentType<ReportViewProps>> = {
  overview: ReportOverview,
  members: MemberTable,
  events: EventTable,
  grid: ReportGrid,
};

interface PaneProps {
  groupId: string;
  period: Period;
}

function OwnPane({ groupId, period }: PaneProps): ReactNode {
  return (
    <ResourceView resource={useMemberAttendance(groupId, useUserId(), period)}>
      {(attendance) => <MemberRecord attendance={attendance} isOwn />}
    </ResourceView>
  );
}

function ReportPane({
  groupId,
  period,
  tab,
}: PaneProps & { tab: keyof typeof REPORT_VIEWS }): ReactNode {
  const navigation = useNavigation();
  const ReportView = REPORT_VIEWS[tab];
  const openMember = (userId: string): void =>
    navigation.navigate('MemberAttendance', { groupId, userId, ...period });
  return (
    <ResourceView resource={useAttendanceReport(groupId, period)}>
      {(report) =>
        report.events.length > 0 ? (
          <ReportView groupId={groupId} report={report} onOpenMember={openMember} />
        ) : (
          <Placeholder
            icon="stats-chart-outline"
            title="No attendance in this period"
            message="Open a rehearsal and take attendance. The figures build up from there."
            action={{ label: 'Open the schedule', onPress: () => openTab('Schedule') }}
          />
        )
      }
    </ResourceView>
  );
}

function GroupAttendance({ group }: { group: Group }): ReactNode {
  const today = useGroupToday(group);
  const [period, setPeriod] = useState<Period>({});
  const [managerTab, setManagerTab] = useState<Tab>('overview');
  const isManager = group.role === 'manager';
  const tab = isManager ? managerTab : 'own';

  const header = (
    <>
      <TitleBar title="Attendance" subtitle={joinDetails(group.name, describePeriod(period))}>
        {tab !== 'own' && (
          <RoundButton
            icon="download-outline"
            label="Export CSV"
            onPress={() =>
              exportAttendance(group, { ...period, table: tab === 'events' ? 'events' : 'members' })
            }
          />
        )}
      </TitleBar>
      {isManager && (
        <SegmentedTabs options={toOptions(TAB_LABELS)} value={tab} onChange={setManagerTab} />
      )}
    </>
  );
  return (
    <ScrollFrame header={header} onRefresh={refetchAttendance} contentKey={tab} isWide>
      <PeriodPicker today={today} value={period} onChange={setPeriod} />
      {tab === 'own' ? (
        <OwnPane groupId={group.id} period={period} />
      ) : (
        <ReportPane groupId={group.id} period={period} tab={tab} />
      )}
    </ScrollFrame>
  );
}

export function AttendanceStatsScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Attendance">
      {(group) => <GroupAttendance group={group} />}
    </GroupGate>
  );
}
