import type { Mark } from '@ripieno/core/contracts/attendance';
import type { GroupEvent, RsvpAnswer } from '@ripieno/core/contracts/events';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { goBack } from '../../navigation/rootNavigationRef';
import { type MarkChange, type RollCallState, saveMarks } from '../../services/rollCall';

const MARKS_BY_ANSWER: Record<RsvpAnswer, Mark | null> = {
  yes: 'present',
  maybe: null,
  no: 'excused',
};

function describeBulkChanges(changes: MarkChange[]): string {
  const presentCount = changes.filter(({ mark }) => mark === 'present').length;
  const excusedCount = changes.length - presentCount;
  return `${presentCount} marked present${excusedCount > 0 ? `, ${excusedCount} excused` : ''}`;
}

function getFillLabel(unmarkedCount: number, memberCount: number): string {
  if (unmarkedCount === memberCount) return 'Mark everyone present';
  return unmarkedCount === 1
    ? 'Mark the last one present'
    : `Mark the other ${unmarkedCount} present`;
}

interface RollCallActionsProps {
  event: GroupEvent;
  rollCall: RollCallState;
}

/** The bulk actions. They fill only unmarked rows, and the last one can be undone. */
export function RollCallActions({
  event,
  rollCall: { members, marks },
}: RollCallActionsProps): ReactNode {
  const [bulkChanges, setBulkChanges] = useState<MarkChange[]>([]);
  // A row that was corrected after the bulk action keeps its correction.
  const undoableChanges = bulkChanges.filter(
    ({ member, mark }) => marks.get(member.userId) === mark,
  );
  const unmarkedMembers = members.filter(({ userId, isCalled }) => isCalled && !marks.get(userId));
  const answerChanges = unmarkedMembers
    .map((member) => ({ member, mark: member.answer && MARKS_BY_ANSWER[member.answer] }))
    .filter(({ mark }) => mark);

  function applyBulkChanges(changes: MarkChange[]): void {
    saveMarks(event, changes);
    setBulkChanges(changes);
  }

  function undoBulkChanges(): void {
    saveMarks(
      event,
      undoableChanges.map(({ member }) => ({ member, mark: null })),
    );
    setBulkChanges([]);
  }

  return (
    <>
      {undoableChanges.length > 0 ? (
        <Banner
          tone="positive"
          icon="checkmark-circle-outline"
          message={describeBulkChanges(undoableChanges)}
          action={{ label: 'Undo', onPress: undoBulkChanges }}
        />
      ) : (
        answerChanges.length > 0 && (
          <Button
            variant="link"
            icon="flash-outline"
            label="Fill in from the answers"
            onPress={() => applyBulkChanges(answerChanges)}
          />
        )
      )}
      {unmarkedMembers.length > 0 ? (
        <Button
          label={getFillLabel(unmarkedMembers.length, members.length)}
          onPress={() =>
            applyBulkChanges(unmarkedMembers.map((member) => ({ member, mark: 'present' })))
          }
        />
      ) : (
        <Button label="Done" onPress={goBack} />
      )}
    </>
  );
}
