import { type AttendanceReport, MARKS } from '@ripieno/core/contracts/attendance';
import { formatRate, getAttendanceRate, MARK_LABELS } from '@ripieno/core/rules/attendance';
import { formatCount } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { RingChart } from '../../components/charts/RingChart';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { ExpandableListCard } from '../../components/ExpandableListCard';
import { NO_PART_LABEL } from '../../components/fields/PartField';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeading } from '../../components/SectionHeading';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TwoPanes } from '../../components/TwoPanes';
import { MARK_STYLES } from './markStyles';
import { MissedRehearsals } from './MissedRehearsals';
import type { ReportViewProps } from './reportView';

const MAX_CHART_EVENTS = 30;

const MARK_SERIES = MARKS.map((mark) => ({
  mark,
  label: MARK_LABELS[mark],
  tone: MARK_STYLES[mark].tone,
}));

function EventChart({ events }: Pick<AttendanceReport, 'events'>): ReactNode {
  const chartEvents = events.slice(0, MAX_CHART_EVENTS).reverse();
  const note = events.length > MAX_CHART_EVENTS ? `Latest ${MAX_CHART_EVENTS}` : undefined;
  return (
    <>
      <SectionHeading title="By event" note={note} />
      <Card>
        <SeriesChart
          kind="columns"
          label="Marks at each event. The Events tab lists the figures."
          categories={chartEvents.map(({ startsAt }) => formatDate(startsAt, 'd MMM'))}
          series={MARK_SERIES.map((series) => ({
            ...series,
            values: chartEvents.map(({ tally }) => tally[series.mark]),
          }))}
          formatValue={(count) => (Number.isInteger(count) ? String(count) : '')}
        />
      </Card>
    </>
  );
}

function SectionChart({ sections }: Pick<AttendanceReport, 'sections'>): ReactNode {
  return (
    <>
      <SectionHeading title="By section" />
      <Card>
        {sections.map(({ part, tally }) => {
          const name = part ?? NO_PART_LABEL;
          const rate = getAttendanceRate(tally);
          return (
            <Column key={part ?? ''} gap="xs">
              <Row justify="space-between">
                <Text variant="detail">{name}</Text>
                <Text variant="label">{formatRate(rate)}</Text>
              </Row>
              <ProgressBar
                label={name}
                total={100}
                segments={[{ value: rate ?? 0, tone: 'accent' }]}
              />
            </Column>
          );
        })}
      </Card>
    </>
  );
}

function NoShowList({ report, onOpenMember }: ReportViewProps): ReactNode {
  const members = report.members
    .filter(({ tally }) => tally.noShow > 0)
    .sort((first, second) => second.tally.noShow - first.tally.noShow);
  return (
    <>
      <SectionHeading title="Said yes, didn’t come" />
      {members.length === 0 ? (
        <Card>
          <IconText icon="checkmark-circle-outline" text="Nobody who said yes was marked absent." />
        </Card>
      ) : (
        <ExpandableListCard initialRowCount={5}>
          {members.map(({ userId, displayName, part, tally }) => (
            <ListRow
              key={userId}
              title={displayName}
              subtitle={part ?? undefined}
              trailing={<Badge tone="negative" label={formatCount(tally.noShow, 'time')} />}
              onPress={() => onOpenMember(userId)}
            />
          ))}
        </ExpandableListCard>
      )}
    </>
  );
}

export function ReportOverview(props: ReportViewProps): ReactNode {
  const { tally, events, sections } = props.report;
  return (
    <TwoPanes>
      <>
        <Card>
          <RingChart
            slices={MARK_SERIES.map((series) => ({ ...series, value: tally[series.mark] }))}
            formatValue={(count) => count.toLocaleString('en')}
            center={{
              value: formatRate(getAttendanceRate(tally)),
              label: formatCount(events.length, 'event'),
            }}
          />
        </Card>
        <EventChart events={events} />
        <MissedRehearsals {...props} />
      </>
      <>
        <NoShowList {...props} />
        <SectionChart sections={sections} />
      </>
    </TwoPanes>
  );
}
