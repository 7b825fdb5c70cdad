import { useNavigation } from '@react-navigation/native';
import type { Application } from '@ripieno/core/contracts/applications';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { confirmAction } from '../../components/overlays/confirm';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useMyApplications, withdrawApplication } from '../../services/applications';
import { openBrowseSegment } from '../browse/openBrowseSegment';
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

function MyApplicationCard({ application }: { application: Application }): ReactNode {
  const navigation = useNavigation();
  const { groupId, groupName, noticeId, status, message, reply } = application;

  function openSubject(): void {
    if (noticeId) navigation.navigate('Notice', { noticeId });
    else navigation.navigate('GroupPage', { groupId });
  }

  return (
    <Card>
      <Column gap="none">
        <Row>
          <Badge {...STATUS_BADGES[status]} />
        </Row>
        <ListRow
          title={groupName}
          titleVariant="name"
          subtitle={describeApplication(application)}
          onPress={openSubject}
        />
        {message ? <Text variant="detail">{message}</Text> : null}
      </Column>
      {reply ? <Banner icon="chatbubble-outline" message={reply} /> : null}
      {status === 'pending' && (
        <Button
          variant="secondary"
          label="Withdraw"
          onPress={() => confirmWithdrawal(application)}
        />
      )}
    </Card>
  );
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
        message:
          'Apply to join a group, or to play one concert as a guest, and its answer arrives here.',
        action: { label: 'See who is looking', onPress: () => openBrowseSegment('recruitment') },
      }}
      renderItem={(application) => <MyApplicationCard application={application} />}
    />
  );
}
