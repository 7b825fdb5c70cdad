import { useNavigation } from '@react-navigation/native';
import type { Concert } from '@ripieno/core/contracts/concerts';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDate, formatDateTime, getWallTime } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Card, ListCard } from '../../../components/Card';
import { OptionRow } from '../../../components/fields/OptionRow';
import { IconText } from '../../../components/IconText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { updateEvent, useEvents } from '../../../services/events';
import { describeEventTime } from '../../schedule/labels';
import type { ConcertProps } from '../ConcertGate';

function RehearsalsCard({ concert }: { concert: Concert }): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const rehearsals = (useEvents(concert.groupId, 'upcoming').data ?? []).filter(
    ({ type, isCancelled, startsAt }) =>
      type === 'rehearsal' && !isCancelled && new Date(startsAt) < new Date(concert.startsAt),
  );
  const linkedCount = rehearsals.filter(({ performanceId }) => performanceId === concert.id).length;

  function planRehearsals(): void {
    setOpen(false);
    navigation.navigate('NewEvent', { groupId: concert.groupId });
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="calendar-outline" />}
          title="Rehearsals"
          subtitle={
            linkedCount > 0
              ? `${formatCount(linkedCount, 'rehearsal')} to go`
              : 'Choose those that prepare this concert'
          }
          onPress={() => setOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet
          title="Rehearsals"
          onClose={() => setOpen(false)}
          footer={
            <Button
              variant="secondary"
              icon="add"
              label="Plan rehearsals"
              onPress={planRehearsals}
            />
          }
        >
          <Text color="secondary">
            {rehearsals.length > 0
              ? 'A ticked rehearsal shows this programme, and the concert’s guests are called to it.'
              : 'No rehearsals are scheduled before this concert.'}
          </Text>
          <Column gap="none">
            {rehearsals.map(({ id, title, startsAt, performanceId }) => {
              const isLinked = performanceId === concert.id;
              return (
                <OptionRow
                  key={id}
                  role="checkbox"
                  label={formatDateTime(startsAt)}
                  detail={joinDetails(title, performanceId && !isLinked && 'For another concert')}
                  isSelected={isLinked}
                  onPress={() => updateEvent(id, { performanceId: isLinked ? null : concert.id })}
                />
              );
            })}
          </Column>
        </Sheet>
      )}
    </>
  );
}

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
        <IconText
          icon="alarm-outline"
          color="primary"
          text={concert.callAt && `Call ${getWallTime(concert.callAt)}`}
        />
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
