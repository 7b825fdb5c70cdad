import type { Application } from '@ripieno/core/contracts/applications';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { confirmAction } from '../../components/overlays/confirm';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { openTab } from '../../navigation/rootNavigationRef';
import { useMyApplications, withdrawApplication } from '../../services/applications';
import { useBrowseStore } from '../../stores/browse';
import { describeApplication } from './labels';

const STATUS_BADGES = {
  pending: { label: 'Pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'positive' },
  declined: { label: 'Declined', tone: 'negative' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
} as const;

async function confirmWithdrawal({ id, groupName }: Application): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Withdraw your application?',
    message: `${groupName} will no longer see it. You can apply again later.`,
    confirmLabel: 'Withdraw application',
  });
  if (isConfirmed) await withdrawApplication(id);
}

function openBoard(): void {
  useBrowseStore.setState({ segment: 'recruitment' });
  openTab('Browse');
}

export function MyApplicationsScreen(): ReactNode {
  return (
    <ListFrame
      header={<TitleBar title="My applications" />}
      resource={useMyApplications()}
      getKey={({ id }) => id}
      empty={{
        icon: 'paper-plane-outline',
        title: 'No applications yet',
        message: 'Groups post here when they need a member, or a guest for one concert.',
        action: { label: 'See who is looking', onPress: openBoard },
      }}
      renderItem={(application) => (
        <Card>
          <Row align="flex-start">
            <Column gap="none" fills>
              <Text variant="name">{application.groupName}</Text>
              <Text variant="detail" color="secondary">
                {describeApplication(application)}
              </Text>
            </Column>
            <Badge {...STATUS_BADGES[application.status]} />
          </Row>
          {application.message ? <Text variant="detail">{application.message}</Text> : null}
          {application.reply ? (
            <Banner icon="chatbubble-outline" message={application.reply} />
          ) : null}
          {application.status === 'pending' && (
            <Button
              variant="secondary"
              label="Withdraw"
              onPress={() => confirmWithdrawal(application)}
            />
          )}
        </Card>
      )}
    />
  );
}
