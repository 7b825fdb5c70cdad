import type { PracticeEntry } from '@ripieno/core/contracts/practice';
import { sumMinutes } from '@ripieno/core/rules/practice';
import { formatDate, shiftDate } from '@ripieno/core/rules/wallClock';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { SectionHeading } from '../../components/SectionHeading';

const WEEK_COUNT = 8;
const TITLE = 'Minutes by week';

export function WeeklyChart({
  entries,
  today,
}: {
  entries: PracticeEntry[];
  today: string;
}): ReactNode {
  const thisMonday = shiftDate(today, 1 - getISODay(parseISO(today)));
  const mondays = Array.from({ length: WEEK_COUNT }, (_unused, index) =>
    shiftDate(thisMonday, 7 * (index + 1 - WEEK_COUNT)),
  );
  const values = mondays.map((monday) => sumMinutes(entries, monday, shiftDate(monday, 6)));
  if (values.every((minutes) => minutes === 0)) return null;
  return (
    <>
      <SectionHeading title={TITLE} />
      <Card>
        <SeriesChart
          kind="columns"
          label={TITLE}
          categories={mondays.map((monday) => formatDate(monday, 'd MMM'))}
          series={[{ label: 'Minutes', tone: 'accent', values }]}
          formatValue={String}
        />
      </Card>
    </>
  );
}
