import { useNavigation } from '@react-navigation/native';
import type { Application, Decision } from '@ripieno/core/contracts/applications';
import type { Group } from '@ripieno/core/contracts/groups';
import { getPartCategory } from '@ripieno/core/music/parts';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { IconText } from '../../components/IconText';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useApplicantRecord, usePendingApplications } from '../../services/applications';
import { GroupGate } from '../groups/GroupGate';
import { DecisionSheet } from './DecisionSheet';
import { describeApplication } from './labels';

const TITLE = 'Applications';
const RECENT_CONCERT_COUNT = 4;

function ApplicantRecord({ applicationId }: { applicationId: string }): ReactNode {
  const record = useApplicantRecord(applicationId).data;
  if (!record) return null;
  if (record.length === 0)
    return <IconText icon="ribbon-outline" text="No published concerts on record" />;
  const earlierCount = record.length - RECENT_CONCERT_COUNT;
  return (
    <>
      {record
        .slice(0, RECENT_CONCERT_COUNT)
        .map(({ performanceId, title, groupName, part, date }) => (
          <IconText
            key={performanceId}
            icon="ribbon-outline"
            text={joinDetails(title, groupName, part, formatDate(date, 'MMM yyyy'))}
          />
        ))}
      {earlierCount > 0 && (
        <IconText icon="ellipsis-horizontal" text={formatCount(earlierCount, 'earlier concert')} />
      )}
    </>
  );
}

function PendingApplications({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const [decision, setDecision] = useState<{
    application: Application;
    status: Decision['status'];
  } | null>(null);
  return (
    <>
      <ListFrame
        header={<TitleBar title={TITLE} subtitle={group.name} />}
        resource={usePendingApplications(group.id)}
        getKey={({ id }) => id}
        empty={{
          icon: 'person-add-outline',
          title: 'Nobody is waiting',
          message: 'A notice on the recruitment board tells players what you need.',
          action: {
            label: 'Post a notice',
            onPress: () => navigation.navigate('NoticeForm', { groupId: group.id }),
          },
        }}
        renderItem={(application) => (
          <Card>
            <Row gap="md">
              <Avatar
                name={application.displayName}
                size={46}
                tone={getPartCategory(group.parts, application.part)}
              />
              <Column gap="none" fills>
                <Text variant="heading">{application.displayName}</Text>
                <Text variant="detail" color="secondary">
                  {describeApplication(application)}
                </Text>
              </Column>
            </Row>
            {application.message ? <Text selectable>{application.message}</Text> : null}
            <Column gap="xs">
              <IconText icon="musical-note-outline" text={application.instrument} />
              <ApplicantRecord applicationId={application.id} />
            </Column>
            <Row align="stretch">
              <Button
                variant="secondary"
                label="Decline"
                onPress={() => setDecision({ application, status: 'declined' })}
              />
              <Column fills>
                <Button
                  label="Accept"
                  onPress={() => setDecision({ application, status: 'accepted' })}
                />
              </Column>
            </Row>
          </Card>
        )}
      />
      {decision && (
        <DecisionSheet {...decision} parts={group.parts} onClose={() => setDecision(null)} />
      )}
    </>
  );
}

export function PendingApplicationsScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title={TITLE} requiresManager>
      {(group) => <PendingApplications group={group} />}
    </GroupGate>
  );
}
