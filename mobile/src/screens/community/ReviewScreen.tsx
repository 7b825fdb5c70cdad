import type { ReportedContent } from '@ripieno/core/contracts/moderation';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { confirmAction } from '../../components/overlays/confirm';
import { Column, Row } from '../../components/Stack';
import { reviewContent, useReportedContent } from '../../services/moderation';
import { ContentView } from './ContentView';
import { REASON_LABELS } from './labels';

function ReviewCard({ content }: { content: ReportedContent }): ReactNode {
  const { postId, commentId, reasons, hidden, authorName } = content;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${authorName}’s ${commentId ? 'comment' : 'post'}?`,
      message: 'It is deleted for everyone, and can’t be brought back.',
      confirmLabel: 'Remove for good',
    });
    if (isConfirmed) await reviewContent({ postId, commentId, decision: 'remove' });
  }

  return (
    <Card>
      <ContentView content={content} menu={<Badge label={commentId ? 'Comment' : 'Post'} />} />
      <Row gap="xs" wraps>
        <Badge tone="negative" icon="flag" label={formatCount(reasons.length, 'report')} />
        {[...new Set(reasons)].map((reason) => (
          <Badge key={reason} label={REASON_LABELS[reason]} />
        ))}
      </Row>
      <Row>
        <Column fills>
          <Button
            variant="secondary"
            label={hidden ? 'Restore' : 'Keep'}
            onPress={() => reviewContent({ postId, commentId, decision: 'restore' })}
          />
        </Column>
        <Column fills>
          <Button variant="danger" label="Remove" onPress={confirmRemoval} />
        </Column>
      </Row>
    </Card>
  );
}

export function ReviewScreen(): ReactNode {
  return (
    <ListFrame
      header={<TitleBar title="Reported posts" />}
      resource={useReportedContent()}
      getKey={({ id }) => id}
      renderItem={(content) => <ReviewCard content={content} />}
      empty={{
        icon: 'shield-checkmark-outline',
        title: 'Nothing to review',
        message: 'Managers see reports from their groups’ feeds here, and moderators see them all.',
      }}
    />
  );
}
