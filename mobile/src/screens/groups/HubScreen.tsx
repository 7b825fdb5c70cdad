import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { IconTile } from '../../components/IconTile';
import { MenuCard } from '../../components/MenuCard';
import { SectionHeading } from '../../components/SectionHeading';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useGutter } from '../../hooks/useLayout';
import { spacing } from '../../theme/tokens';
import { GroupGate } from './GroupGate';
import { usePendingTasks } from './usePendingTasks';

const MIN_TILE_WIDTH = 160;

const SECTIONS = [
  {
    heading: 'Week to week',
    tone: 'accent',
    tiles: [
      { route: 'NewEvent', icon: 'calendar-outline', label: 'Plan events' },
      { route: 'NewAnnouncement', icon: 'megaphone-outline', label: 'Announce' },
      { route: 'AttendanceStats', icon: 'stats-chart-outline', label: 'Attendance' },
      { route: 'DuesAdmin', icon: 'wallet-outline', label: 'Dues' },
    ],
  },
  {
    heading: 'Music',
    tone: 'warning',
    tiles: [
      { route: 'Concerts', icon: 'ticket-outline', label: 'Concerts' },
      { route: 'Repertoire', icon: 'musical-notes-outline', label: 'Repertoire' },
      { route: 'Library', icon: 'library-outline', label: 'Library' },
      { route: 'PartList', icon: 'list-outline', label: 'Part list' },
    ],
  },
  {
    heading: 'People',
    tone: 'woodwind',
    tiles: [
      { route: 'Members', icon: 'people-outline', label: 'Members' },
      { route: 'Invite', icon: 'qr-code-outline', label: 'Invite' },
      { route: 'Applications', icon: 'person-add-outline', label: 'Applications' },
      { route: 'GroupNotices', icon: 'newspaper-outline', label: 'Recruitment' },
    ],
  },
  {
    heading: 'The group',
    tone: 'voice',
    tiles: [
      { route: 'GroupPage', icon: 'globe-outline', label: 'Public page' },
      { route: 'PastConcertForm', icon: 'time-outline', label: 'Add a past concert' },
      { route: 'HistoryImport', icon: 'cloud-upload-outline', label: 'Import history' },
      { route: 'GroupSettings', icon: 'settings-outline', label: 'Settings' },
    ],
  },
] as const;

function Hub({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const { fontScale, width } = useWindowDimensions();
  const minWidth = Math.min(MIN_TILE_WIDTH * fontScale, width - 2 * useGutter());
  return (
    <ScrollFrame header={<TitleBar title="Manage" subtitle={group.name} />}>
      <MenuCard heading="Waiting for you" tone="negative" items={usePendingTasks(group.id)} />
      {SECTIONS.map(({ heading, tone, tiles }) => (
        <Fragment key={heading}>
          <SectionHeading title={heading} />
          <Row wraps align="stretch">
            {tiles.map(({ route, icon, label }) => (
              <Card
                key={route}
                onPress={() => navigation.navigate(route, { groupId: group.id })}
                style={[styles.tile, { minWidth }]}
              >
                <IconTile icon={icon} tone={tone} size={36} />
                <Text variant="strong">{label}</Text>
              </Card>
            ))}
          </Row>
        </Fragment>
      ))}
    </ScrollFrame>
  );
}

export function HubScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Manage" requiresManager>
      {(group) => <Hub group={group} />}
    </GroupGate>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md - 2,
  },
});
