import { FORMER_MEMBER_NAME } from '@ripieno/core/contracts/accounts';
import type { Announcement } from '@ripieno/core/contracts/announcements';
import { formatDateTime } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useEffect } from 'react';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { LinkedText } from '../../components/LinkedText';
import { ListRow } from '../../components/ListRow';
import { confirmAction } from '../../components/overlays/confirm';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { goBack } from '../../navigation/rootNavigationRef';
import { shareText } from '../../navigation/shareLink';
import { deleteAnnouncement, pinAnnouncement, useAnnouncement } from '../../services/announcements';
import { useGroup } from '../../services/groups';
import { markItemRead, useUnreadItems } from '../../services/inbox';
import { ReadReceipts } from './ReadReceipts';

async function confirmDeletion({ id, title }: Announcement): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete “${title}”?`,
    message: 'It leaves Home and everyone’s inbox. An email that has already gone out stays.',
    confirmLabel: 'Delete',
  });
  if (!isConfirmed) return;
  await deleteAnnouncement(id);
  goBack();
}

function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactNode {
  const { id, title, body, parts, sentAt, isPinned } = announcement;
  const authorName = announcement.authorName ?? FORMER_MEMBER_NAME;
  const isUnread = useUnreadItems().some((item) => item.id === id);
  useEffect(() => {
    if (isUnread) markItemRead(id);
  }, [id, isUnread]);

  return (
    <Card>
      {(isPinned || parts.length > 0) && (
        <Row gap="xs" wraps>
          {isPinned && <Badge icon="pin" tone="warning" label="Pinned" />}
          {parts.map((part) => (
            <Badge key={part} tone="accent" label={part} />
          ))}
        </Row>
      )}
      <Text variant="title" role="heading">
        {title}
      </Text>
      <LinkedText text={body} />
      <ListRow
        leading={<Avatar name={authorName} />}
        title={authorName}
        subtitle={formatDateTime(sentAt)}
      />
    </Card>
  );
}

export function AnnouncementScreen({ announcementId }: { announcementId: string }): ReactNode {
  const resource = useAnnouncement(announcementId);
  const { data } = resource;
  const group = useGroup(data?.groupId).data;
  return (
    <DetailFrame
      header={
        <TitleBar title="Announcement" subtitle={group?.name}>
          {data && (
            <RoundButton
              icon="share-outline"
              label="Share"
              onPress={() => shareText(`${data.title}\n\n${data.body}`)}
            />
          )}
        </TitleBar>
      }
      resource={resource}
    >
      {(announcement) => (
        <>
          <AnnouncementCard announcement={announcement} />
          {group?.role === 'manager' && (
            <>
              <Button
                variant="secondary"
                icon="pin-outline"
                label={announcement.isPinned ? 'Unpin' : 'Pin to Home'}
                onPress={() => pinAnnouncement(announcementId, !announcement.isPinned)}
              />
              <ReadReceipts announcementId={announcementId} />
              <Button
                variant="danger"
                label="Delete announcement"
                onPress={() => confirmDeletion(announcement)}
              />
            </>
          )}
        </>
      )}
    </DetailFrame>
  );
}
