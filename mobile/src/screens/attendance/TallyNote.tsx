import { MARKS, type Tally } from '@ripieno/core/contracts/attendance';
import { countMarks, MARK_LABELS } from '@ripieno/core/rules/attendance';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { IconText } from '../../components/IconText';

/** A past event's marks in one line. */
export function TallyNote({ tally }: { tally: Tally }): ReactNode {
  if (countMarks(tally) === 0) {
    return <IconText icon="alert-circle-outline" color="warning" text="Attendance not taken" />;
  }
  const counts = MARKS.filter((mark) => tally[mark] > 0).map(
    (mark) => `${tally[mark]}\u00a0${MARK_LABELS[mark].toLowerCase()}`,
  );
  return <IconText icon="checkmark-done" color="primary" text={joinDetails(...counts)} />;
}
