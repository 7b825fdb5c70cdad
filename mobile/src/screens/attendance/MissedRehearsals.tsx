import { countMarks, countMissed } from '@ripieno/core/rules/attendance';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ExpandableListCard } from '../../components/ExpandableListCard';
import { SelectField } from '../../components/fields/SelectField';
import { Stepper } from '../../components/fields/Stepper';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { ResourceView } from '../../components/states/ResourceView';
import { useMissedRehearsals } from '../../services/attendance';
import type { ReportViewProps } from './reportView';

const DEFAULT_THRESHOLD = 2;
const MAX_THRESHOLD = 20;

interface AbsenteeListProps extends Pick<ReportViewProps, 'onOpenMember'> {
  performanceId: string;
  threshold: number;
}

function AbsenteeList({ performanceId, threshold, onOpenMember }: AbsenteeListProps): ReactNode {
  return (
    <ResourceView resource={useMissedRehearsals(performanceId)} skeletonCardCount={1}>
      {({ members }) => {
        const absentees = members.filter(({ tally }) => countMissed(tally) >= threshold);
        return absentees.length === 0 ? (
          <Card>
            <IconText
              icon="checkmark-circle-outline"
              text={`Nobody has missed ${threshold} or more.`}
            />
          </Card>
        ) : (
          <ExpandableListCard initialRowCount={5}>
            {absentees.map(({ userId, displayName, part, tally }) => (
              <ListRow
                key={userId}
                title={displayName}
                subtitle={joinDetails(part, tally.excused > 0 && `${tally.excused} excused`)}
                trailing={
                  <Badge
                    tone="warning"
                    label={`Missed ${countMissed(tally)} of ${countMarks(tally)}`}
                  />
                }
                onPress={() => onOpenMember(userId)}
              />
            ))}
          </ExpandableListCard>
        );
      }}
    </ResourceView>
  );
}

/** Groups differ on how many missed rehearsals are too many, so the manager sets the threshold. */
export function MissedRehearsals({
  report: { concerts },
  onOpenMember,
}: ReportViewProps): ReactNode {
  const [selectedId, setSelectedId] = useState<string>();
  const [threshold, setThreshold] = useState(DEFAULT_THRESHOLD);
  const concert = concerts.find(({ performanceId }) => performanceId === selectedId) ?? concerts[0];
  if (!concert) return null;

  const options = concerts.map(({ performanceId, title, date }) => ({
    value: performanceId,
    label: title,
    detail: formatDate(date, 'd MMM yyyy'),
  }));
  return (
    <>
      <SectionHeading title="Missed rehearsals" />
      <Card>
        <SelectField
          label="Concert"
          options={options}
          value={concert.performanceId}
          onChange={setSelectedId}
        />
        <Stepper
          label="Missed at least"
          value={threshold}
          onChange={setThreshold}
          min={1}
          max={MAX_THRESHOLD}
        />
      </Card>
      <AbsenteeList
        performanceId={concert.performanceId}
        threshold={threshold}
        onOpenMember={onOpenMember}
      />
    </>
  );
}
