import { useNavigation } from '@react-navigation/native';
import type { Concert } from '@ripieno/core/contracts/concerts';
import { hasEnded } from '@ripieno/core/rules/locks';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatLocation } from '@ripieno/core/rules/venues';
import { formatDate, getWallTime } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { HeroCard } from '../../components/HeroCard';
import { IconText } from '../../components/IconText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TwoPanes } from '../../components/TwoPanes';
import { useNow } from '../../hooks/useNow';
import { openMap } from '../../navigation/openMap';
import { shareLink } from '../../navigation/shareLink';
import { shareProgramme } from '../../services/concerts';
import { useEvent } from '../../services/events';
import { describeCountdown, getZoneSuffix } from '../schedule/labels';
import { RsvpButtons } from '../schedule/RsvpButtons';
import { MyPartsList } from '../scores/MyPartsList';
import { MySeatCard } from '../stage/MySeatCard';
import { ConcertGate, type ConcertProps } from './ConcertGate';
import { MyProgramme } from './ProgrammeCard';

function ConcertHero({
  concert,
  group,
  isUpcoming,
}: ConcertProps & { isUpcoming: boolean }): ReactNode {
  const now = useNow();
  const times = [
    { label: 'Call', time: concert.callAt },
    { label: 'Starts', time: concert.startsAt },
    { label: 'Ends', time: concert.endsAt },
  ];
  return (
    <HeroCard>
      <Row justify="space-between" wraps>
        <Text variant="heading" color="onSolid">
          {formatDate(concert.startsAt, 'EEE d MMMM yyyy') +
            (concert.eventId ? getZoneSuffix(concert.startsAt, group.timeZone) : '')}
        </Text>
        {isUpcoming && <Badge tone="onSolid" label={describeCountdown(concert.startsAt, now)} />}
      </Row>
      {concert.eventId !== null && (
        <Row gap="lg" wraps>
          {times.map(
            ({ label, time }) =>
              time !== null && (
                <Column key={label} gap="none" accessible>
                  <Text variant="caption" color="onSolid">
                    {label}
                  </Text>
                  <Text variant="title" color="onSolid">
                    {getWallTime(time)}
                  </Text>
                </Column>
              ),
          )}
        </Row>
      )}
      <Column gap="xs">
        <IconText icon="location-outline" color="onSolid" text={concert.venue} />
        <IconText icon="shirt-outline" color="onSolid" text={concert.dress} />
        <IconText
          icon="person-outline"
          color="onSolid"
          text={concert.conductor && `${concert.conductor}, conductor`}
        />
      </Column>
    </HeroCard>
  );
}

function AnswerCard({ eventId }: { eventId: string }): ReactNode {
  const event = useEvent(eventId).data;
  if (!event?.isCalled) return null;
  return (
    <Card>
      {event.address !== '' && (
        <Row justify="space-between">
          <Column fills>
            <IconText icon="map-outline" color="primary" text={event.address} />
          </Column>
          <Button variant="link" label="Map" onPress={() => openMap(formatLocation(event))} />
        </Row>
      )}
      <IconText icon="information-circle-outline" color="primary" text={event.notes} />
      <RsvpButtons event={event} />
    </Card>
  );
}

function ConcertLinks({
  concert,
  hasPublicPage,
}: {
  concert: Concert;
  hasPublicPage: boolean;
}): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="document-text-outline" />}
        title="Printed programme"
        subtitle="A PDF with the works and performers"
        onPress={() => shareProgramme(concert)}
      />
      {hasPublicPage && (
        <ListRow
          leading={<IconTile icon="share-outline" />}
          title="Share with friends"
          subtitle="A link to the public page"
          onPress={() => shareLink(`/performances/${concert.id}`, concert.title)}
        />
      )}
      {concert.ticketUrl !== '' && (
        <ListRow
          leading={<IconTile icon="ticket-outline" />}
          title="Tickets"
          onPress={() => Linking.openURL(concert.ticketUrl)}
        />
      )}
    </ListCard>
  );
}

function ConcertPage({ concert, group }: ConcertProps): ReactNode {
  const navigation = useNavigation();
  const { id: performanceId, eventId, isCancelled } = concert;
  const isUpcoming = !hasEnded(concert, useNow()) && !isCancelled;
  const subtitle = joinDetails(group.name, !concert.isPublic && 'Not public yet');
  return (
    <ScrollFrame header={<TitleBar title={concert.title} subtitle={subtitle} isName />} isWide>
      <TwoPanes>
        <>
          {isCancelled && (
            <Banner
              tone="negative"
              icon="close-circle-outline"
              message="This concert is cancelled."
            />
          )}
          <ConcertHero concert={concert} group={group} isUpcoming={isUpcoming} />
          {group.role === 'manager' && (
            <Button
              variant="secondary"
              icon="construct-outline"
              label="Prepare this concert"
              onPress={() => navigation.navigate('ConcertPrep', { performanceId })}
            />
          )}
          {isUpcoming && eventId !== null && <AnswerCard eventId={eventId} />}
          <MySeatCard concert={concert} />
        </>
        <>
          <SectionHeading title="Programme" />
          <MyProgramme concert={concert} showsTime={eventId !== null} />
          <MyPartsList group={group} performanceId={performanceId} eventId={eventId ?? undefined} />
          <ConcertLinks
            concert={concert}
            hasPublicPage={concert.isPublic && group.isPublic && !isCancelled}
          />
        </>
      </TwoPanes>
    </ScrollFrame>
  );
}

/** One member's details for the concert. */
export function ConcertScreen({ performanceId }: { performanceId: string }): ReactNode {
  return (
    <ConcertGate performanceId={performanceId} title="Concert">
      {(props) => <ConcertPage {...props} />}
    </ConcertGate>
  );
}
