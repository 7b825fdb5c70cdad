import { type ReactNode, useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ExpandableListCard } from '../../components/ExpandableListCard';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { ResourceView } from '../../components/states/ResourceView';
import { Text } from '../../components/Text';
import { useRecipients } from '../../services/announcements';

export function ReadReceipts({ announcementId }: { announcementId: string }): ReactNode {
  const [filter, setFilter] = useState('read');
  return (
    <ResourceView resource={useRecipients(announcementId)} skeletonCardCount={1}>
      {(recipients) => {
        const readCount = recipients.filter(({ isRead }) => isRead).length;
        const listedRecipients = recipients.filter(({ isRead }) => isRead === (filter === 'read'));
        return (
          <>
            <Card>
              <Text variant="heading">
                Read by {readCount} of {recipients.length}
              </Text>
              <ProgressBar
                label="Share who have read it"
                total={recipients.length}
                segments={[{ value: readCount, tone: 'accent' }]}
              />
            </Card>
            <SegmentedTabs
              options={[
                { value: 'read', label: 'Read' },
                { value: 'unread', label: 'Not yet' },
              ]}
              value={filter}
              onChange={setFilter}
            />
            {listedRecipients.length === 0 ? (
              <Card>
                <Text color="secondary">
                  {filter === 'read' ? 'Nobody has read it yet.' : 'Everyone has read it.'}
                </Text>
              </Card>
            ) : (
              <ExpandableListCard initialRowCount={8}>
                {listedRecipients.map(({ userId, displayName, part }) => (
                  <ListRow
                    key={userId}
                    leading={<Avatar name={displayName} />}
                    title={displayName}
                    subtitle={part ?? undefined}
                  />
                ))}
              </ExpandableListCard>
            )}
          </>
        );
      }}
    </ResourceView>
  );
}
