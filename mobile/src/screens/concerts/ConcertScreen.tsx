import { useNavigation } from '@react-navigation/native';
import type { Concert } from '@ripieno/core/contracts/concerts';
import { hasEnded } from '@ripieno/core/rules/locks';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatLocation } from '@ripieno/core/rules/venues';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { IconText } from '../../components/IconText';
import { MenuCard } from '../../components/MenuCard';
import { SectionHeading } from '../../components/SectionHeading';
import { Column, Row } from '../../components/Stack';
import { TwoPanes } from '../../components/TwoPanes';
import { useNow } from '../../hooks/useNow';
import { openMap } from '../../navigation/openMap';
import { shareLink } from '../../navigation/shareLink';
import { shareProgramme } from '../../services/concerts';
import { useEvent } from '../../services/events';
import { RsvpButtons } from '../schedule/RsvpButtons';
import { MyPartsList } from '../scores/MyPartsList';
import { MySeatCard } from '../stage/MySeatCard';
import { ConcertGate, type ConcertProps } from './ConcertGate';
import { ConcertHero } from './ConcertHero';
import { MyProgramme } from './ProgrammeCard';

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
  const hasProgramme = concert.programme.length > 0;
  if (!hasProgramme && concert.ticketUrl === '') return null;
  return (
    <MenuCard
      items={[
        hasProgramme && {
          icon: 'document-text-outline',
          title: 'Printed programme',
          subtitle: 'A PDF with the works and performers',
          onPress: () => shareProgramme(concert),
        },
        hasPublicPage && {
          icon: 'share-outline',
          title: 'Share with friends',
          subtitle: 'A link to the public page',
          onPress: () => shareLink(`/performances/${concert.id}`, concert.title),
        },
        concert.ticketUrl !== '' && {
          icon: 'ticket-outline',
          title: 'Tickets',
          onPress: () => Linking.openURL(concert.ticketUrl),
        },
      ]}
    />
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
