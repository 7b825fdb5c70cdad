import type { ReportReason } from '@ripieno/core/contracts/moderation';

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or advertising',
  abuse: 'Abusive or hateful',
  privacy: 'Shares something private',
  other: 'Something else',
};
