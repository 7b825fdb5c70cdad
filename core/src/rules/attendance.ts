import type { Mark, MarkEdit, Tally } from '../contracts/attendance';

type MarkCounts = Record<Mark, number>;

export const MARK_LABELS: Record<Mark, string> = {
  present: 'Present',
  late: 'Late',
  absent: 'Absent',
  excused: 'Excused',
};

export const EMPTY_TALLY: Tally = { present: 0, late: 0, absent: 0, excused: 0, noShow: 0 };

export function sumTallies(tallies: Tally[]): Tally {
  return tallies.reduce(
    (sum, tally) => ({
      present: sum.present + tally.present,
      late: sum.late + tally.late,
      absent: sum.absent + tally.absent,
      excused: sum.excused + tally.excused,
      noShow: sum.noShow + tally.noShow,
    }),
    EMPTY_TALLY,
  );
}

export function countMarks({ present, late, absent, excused }: MarkCounts): number {
  return present + late + absent + excused;
}

/** Includes `excused` marks, which the attendance rate excludes. */
export function countMissed({ absent, excused }: MarkCounts): number {
  return absent + excused;
}

/** The percentage attended, to one decimal place. Excused marks do not count. */
export function getAttendanceRate({ present, late, absent }: MarkCounts): number | null {
  const countedMarks = present + late + absent;
  return countedMarks === 0 ? null : Math.round((1000 * (present + late)) / countedMarks) / 10;
}

export function formatRate(rate: number | null): string {
  return rate === null ? '—' : `${rate.toFixed(1)}%`;
}

function isLaterMark(edit: MarkEdit, other: MarkEdit): boolean {
  const differenceMs = Date.parse(edit.editedAt) - Date.parse(other.editedAt);
  return differenceMs === 0 ? edit.clientId > other.clientId : differenceMs > 0;
}

/** Keeps each member's latest edit: the later `editedAt` wins, then the greater `clientId`. */
export function selectLatestMarks(edits: MarkEdit[]): MarkEdit[] {
  const editsByUserId = new Map<string, MarkEdit>();
  for (const edit of edits) {
    const current = editsByUserId.get(edit.userId);
    if (!current || isLaterMark(edit, current)) editsByUserId.set(edit.userId, edit);
  }
  return [...editsByUserId.values()];
}
