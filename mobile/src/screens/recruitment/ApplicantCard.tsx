import type { Application, Decision } from '@ripieno/core/contracts/applications';
import type { Part } from '@ripieno/core/contracts/groups';
import { getPartCategory } from '@ripieno/core/music/parts';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { LinkedText } from '../../components/LinkedText';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useApplicantRecord } from '../../services/applications';
import { describeApplication } from './labels';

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

interface ApplicantCardProps {
  application: Application;
  parts: Part[];
  onDecide: (status: Decision['status']) => void;
}

export function ApplicantCard({ application, parts, onDecide }: ApplicantCardProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <Avatar
          name={application.displayName}
          size={46}
          tone={getPartCategory(parts, application.part)}
        />
        <Column gap="none" fills>
          <Text variant="heading">{application.displayName}</Text>
          <Text variant="detail" color="secondary">
            {describeApplication(application)}
          </Text>
        </Column>
      </Row>
      {application.message ? <LinkedText text={application.message} /> : null}
      <Column gap="xs">
        <IconText icon="musical-note-outline" text={application.instrument} />
        <ApplicantRecord applicationId={application.id} />
      </Column>
      <Row align="stretch">
        <Button
          variant="secondary"
          label="Decline"
          onPress={() => onDecide('declined')}
          style={styles.button}
        />
        <Button label="Accept" onPress={() => onDecide('accepted')} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
