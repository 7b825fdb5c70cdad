import type { Notice } from '../contracts/notices';

export const NOTICE_REFUSALS = {
  notice_closed: 'This notice has been closed.',
  deadline_passed: 'The deadline for this notice has passed.',
};

/** Why a notice takes no applications; null while it does. */
export function findNoticeRefusal(
  notice: { status: Notice['status']; closesAt: Date | string },
  now: Date,
): keyof typeof NOTICE_REFUSALS | null {
  if (notice.status === 'closed') return 'notice_closed';
  return now >= new Date(notice.closesAt) ? 'deadline_passed' : null;
}
