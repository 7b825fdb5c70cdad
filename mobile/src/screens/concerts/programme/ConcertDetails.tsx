import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { describeCallTime, describeEventTime } from '../../schedule/labels';
import type { ConcertProps } from '../ConcertGate';
import { RehearsalsCard } from './RehearsalsCard';

export function ConcertDetails({ concert, group }: ConcertProps): ReactNode {
  const navigation = useNavigation();
  const isUpcoming = new Date(concert.startsAt) > useNow();
  const time = concert.eventId
    ? describeEventTime(concert, group.timeZone)
    : formatDate(concert.startsAt, 'EEE d MMM yyyy');
  return (
    <>
      <SectionHeading
        title="Details"
        action={{
          label: 'Edit details',
          onPress: () => navigation.navigate('ChangeConcert', { performanceId: concert.id }),
        }}
      />
      <Card>
        <IconText icon="time-outline" color="primary" text={time} />
        <IconText icon="alarm-outline" color="primary" text={describeCallTime(concert)} />
        <IconText icon="location-outline" color="primary" text={concert.venue} />
        <IconText icon="shirt-outline" color="primary" text={concert.dress} />
        <IconText
          icon="person-outline"
          color="primary"
          text={concert.conductor && `${concert.conductor}, conductor`}
        />
        <IconText
          icon="ticket-outline"
          color="primary"
          text={concert.ticketUrl.replace(/^https?:\/\//, '')}
        />
        {concert.description !== '' && (
          <Text variant="detail" color="secondary" numberOfLines={4}>
            {concert.description}
          </Text>
        )}
      </Card>
      {isUpcoming && <RehearsalsCard concert={concert} />}
    </>
  );
}
