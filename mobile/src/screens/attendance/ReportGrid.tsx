import { type Mark, MARKS, MAX_GRID_EVENTS } from '@ripieno/core/contracts/attendance';
import { MARK_LABELS } from '@ripieno/core/rules/attendance';
import { splitIntoChunks } from '@ripieno/core/rules/collections';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import type { TableColumn } from '../../components/DataTable';
import { IconTile } from '../../components/IconTile';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Stack';
import { ResourceView } from '../../components/states/ResourceView';
import { Text } from '../../components/Text';
import { useAttendanceGrid } from '../../services/attendance';
import { MARK_STYLES } from './markStyles';
import { MemberTable, RATE_COLUMN, type ReportMember } from './ReportTables';
import type { ReportViewProps } from './reportView';

function MarkCell({ mark }: { mark: Mark | undefined }): ReactNode {
  if (!mark) return null;
  return (
    <View role="img" aria-label={MARK_LABELS[mark]} accessible>
      <IconTile size={30} {...MARK_STYLES[mark]} />
    </View>
  );
}

/** Members by events, newest first, with a page of events at a time. */
export function ReportGrid(props: ReportViewProps): ReactNode {
  const [requestedPageIndex, setPageIndex] = useState(0);
  const pages = splitIntoChunks(props.report.events, MAX_GRID_EVENTS);
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const events = pages[pageIndex] ?? [];
  const grid = useAttendanceGrid(
    props.groupId,
    events.map(({ eventId }) => eventId),
  );

  const marks = new Map(
    grid.data?.marks.map(({ eventId, userId, mark }) => [eventId + userId, mark]),
  );
  const eventColumns = events.map(({ eventId, startsAt }): TableColumn<ReportMember> => ({
    key: eventId,
    title: formatDate(startsAt, 'd MMM'),
    width: 52,
    renderCell: ({ userId }) => <MarkCell mark={marks.get(eventId + userId)} />,
  }));

  return (
    <>
      <Row gap="xs" wraps>
        {MARKS.map((mark) => (
          <Badge key={mark} label={MARK_LABELS[mark]} {...MARK_STYLES[mark]} />
        ))}
      </Row>
      {pages.length > 1 && (
        <Row justify="space-between">
          <RoundButton
            icon="chevron-back"
            label="Later events"
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Text variant="label" color="secondary" isCentered>
            {events[0] && `Up to ${formatDate(events[0].startsAt, 'd MMM yyyy')}`}
          </Text>
          <RoundButton
            icon="chevron-forward"
            label="Earlier events"
            isDisabled={pageIndex === pages.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </Row>
      )}
      <ResourceView resource={grid}>
        {() => (
          <MemberTable {...props} columns={[...eventColumns, { ...RATE_COLUMN, width: 68 }]} />
        )}
      </ResourceView>
    </>
  );
}
