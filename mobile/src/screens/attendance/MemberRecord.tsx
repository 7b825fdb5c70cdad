import { MARKS, type MemberAttendance } from '@ripieno/core/contracts/attendance';
import { formatRate, MARK_LABELS } from '@ripieno/core/rules/attendance';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { ExpandableListCard } from '../../components/ExpandableListCard';
import { HeroFigure } from '../../components/HeroFigure';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Column, Row } from '../../components/Stack';
import { Placeholder } from '../../components/states/Placeholder';
import { Text } from '../../components/Text';
import { TwoPanes } from '../../components/TwoPanes';
import { MARK_STYLES } from './markStyles';

const MAX_CHART_MONTHS = 12;

interface MemberRecordProps {
  attendance: MemberAttendance;
  isOwn: boolean;
}

function RateCard({ attendance: { rate, groupRate, tally }, isOwn }: MemberRecordProps): ReactNode {
  return (
    <HeroFigure
      label={isOwn ? 'My attendance' : 'Attendance'}
      value={formatRate(rate)}
      detail={`Group average ${formatRate(groupRate)}`}
    >
      <Row gap="xs" wraps>
        {MARKS.map((mark) => (
          <Badge
            key={mark}
            tone="onSolid"
            label={`${tally[mark]} ${MARK_LABELS[mark].toLowerCase()}`}
          />
        ))}
      </Row>
    </HeroFigure>
  );
}

function TrendChart({ attendance, isOwn }: MemberRecordProps): ReactNode {
  const months = attendance.months.slice(-MAX_CHART_MONTHS);
  if (months.length < 2) return null;
  const description = months.map(
    ({ month, rate }) => `${formatDate(month, 'MMMM')} ${formatRate(rate)}`,
  );
  return (
    <>
      <SectionHeading title="Month by month" />
      <Card>
        <SeriesChart
          kind="lines"
          label={`Attendance by month: ${description.join(', ')}`}
          categories={months.map(({ month }) => formatDate(month, 'MMM'))}
          series={[
            {
              label: isOwn ? 'Me' : attendance.displayName,
              tone: 'accent',
              values: months.map(({ rate }) => rate),
            },
            { label: 'Group', tone: 'warning', values: months.map(({ groupRate }) => groupRate) },
          ]}
          formatValue={(rate) => `${rate}%`}
          maxValue={100}
        />
      </Card>
    </>
  );
}

function MarkList({ attendance: { marks }, isOwn }: MemberRecordProps): ReactNode {
  if (marks.length === 0) {
    return (
      <Placeholder
        icon="stats-chart-outline"
        title="No marks in this period"
        message="Marks appear here once a manager has taken attendance."
      />
    );
  }
  return (
    <>
      <SectionHeading title={isOwn ? 'My marks' : 'Marks'} />
      <ExpandableListCard initialRowCount={12}>
        {marks.map(({ eventId, title, startsAt, mark, isNoShow, groupRate }) => (
          <ListRow
            key={eventId}
            title={title}
            subtitle={joinDetails(formatDate(startsAt, 'EEE d MMM yyyy'), isNoShow && 'said yes')}
            trailing={
              <Column gap="xs" align="flex-end">
                <Badge label={MARK_LABELS[mark]} {...MARK_STYLES[mark]} />
                <Text variant="caption" color="secondary">{`Group ${formatRate(groupRate)}`}</Text>
              </Column>
            }
          />
        ))}
      </ExpandableListCard>
    </>
  );
}

/** One member's rate, trend and marks, beside the group's averages. */
export function MemberRecord(props: MemberRecordProps): ReactNode {
  return (
    <TwoPanes>
      <>
        <RateCard {...props} />
        <Text variant="caption" color="secondary" isCentered>
          Late counts as attended. Excused is left out.
        </Text>
        <TrendChart {...props} />
      </>
      <MarkList {...props} />
    </TwoPanes>
  );
}
