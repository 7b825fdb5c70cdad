import { MARKS } from '@ripieno/core/contracts/attendance';
import { MARK_LABELS } from '@ripieno/core/rules/attendance';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RollCallState } from '../../services/rollCall';
import { MARK_STYLES } from './markStyles';

interface RollCallSummaryProps {
  rollCall: RollCallState;
  children?: ReactNode;
}

/** Until someone is marked, the badges are the legend of the four buttons. */
export function RollCallSummary({ rollCall, children }: RollCallSummaryProps): ReactNode {
  const memberCount = rollCall.members.length;
  const marks = rollCall.members.flatMap(({ userId }) => rollCall.marks.get(userId) ?? []);
  const segments = MARKS.map((mark) => ({
    ...MARK_STYLES[mark],
    mark,
    value: marks.filter((candidate) => candidate === mark).length,
  }));
  return (
    <Card>
      <Text variant="heading">{`${marks.length} of ${memberCount} marked`}</Text>
      <ProgressBar label="Marked so far" total={memberCount} segments={segments} />
      <Row gap="xs" wraps>
        {segments.map(({ mark, icon, tone, value }) =>
          marks.length === 0 ? (
            <Badge key={mark} tone={tone} icon={icon} label={MARK_LABELS[mark]} />
          ) : (
            <Badge key={mark} tone={tone} label={`${value} ${MARK_LABELS[mark].toLowerCase()}`} />
          ),
        )}
      </Row>
      {children}
    </Card>
  );
}
