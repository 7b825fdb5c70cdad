import type { Notice } from '@ripieno/core/contracts/notices';
import { findNoticeRefusal } from '@ripieno/core/rules/notices';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { useNow } from '../../hooks/useNow';

const REFUSAL_LABELS = { notice_closed: 'Closed', deadline_passed: 'Deadline passed' };

export function NoticeBadges({
  notice,
}: {
  notice: Notice & { needsMyInstrument?: boolean };
}): ReactNode {
  const refusal = findNoticeRefusal(notice, useNow());
  return (
    <Row gap="xs" wraps>
      {notice.needsMyInstrument && <Badge tone="positive" label="Your instrument" />}
      {notice.kind === 'guest' ? (
        <Badge
          tone="warning"
          label={notice.eventDate ? `Guest, ${formatDate(notice.eventDate, 'd MMM')}` : 'Guest'}
        />
      ) : (
        <Badge tone="accent" label="Member" />
      )}
      {refusal ? (
        <Badge tone="negative" label={REFUSAL_LABELS[refusal]} />
      ) : (
        <Badge label={`Apply by ${formatDate(notice.deadline, 'd MMM')}`} />
      )}
    </Row>
  );
}
