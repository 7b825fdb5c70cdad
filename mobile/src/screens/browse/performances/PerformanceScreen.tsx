import { useNavigation } from '@react-navigation/native';
import type { PublicPerformance } from '@ripieno/core/contracts/publicPerformances';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, ListCard } from '../../../components/Card';
import { DetailFrame } from '../../../components/frames/DetailFrame';
import { TitleBar } from '../../../components/frames/TitleBar';
import { HeroCard } from '../../../components/HeroCard';
import { IconText } from '../../../components/IconText';
import { IconTile } from '../../../components/IconTile';
import { LinkedText } from '../../../components/LinkedText';
import { ListRow } from '../../../components/ListRow';
import { RoundButton } from '../../../components/RoundButton';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { openMap } from '../../../navigation/openMap';
import { shareLink } from '../../../navigation/shareLink';
import { shareCalendarEntry, usePerformance } from '../../../services/browse';
import { useIsManager } from '../../../services/groups';
import { GROUP_TYPE_LABELS } from '../../groups/labels';
import { GroupLogo } from '../GroupLogo';
import { getKnownTime } from '../labels';
import { PerformerList } from './PerformerList';
import { PublicProgramme } from './PublicProgramme';

const VISIBILITY_MESSAGES = {
  draft: 'This is a preview. Only managers see it until the concert is published.',
  unlisted: 'Only members see this page, because the group isn’t listed.',
};

function PerformanceOverview({ performance }: { performance: PublicPerformance }): ReactNode {
  const navigation = useNavigation();
  const { title, date, venue, region, conductor, group, isUpcoming, isCancelled } = performance;
  const location = [venue, region].filter(Boolean).join(', ');
  const canAttend = isUpcoming && !isCancelled;
  return (
    <>
      <HeroCard>
        <Text variant="overline" color="onSolid">
          {isUpcoming ? 'Concert' : 'Past concert'}
        </Text>
        <Text variant="display" color="onSolid" role="heading">
          {title}
        </Text>
        <Column gap="xs">
          <IconText
            icon="calendar-outline"
            color="onSolid"
            text={joinDetails(formatDate(date, 'EEE d MMMM yyyy'), getKnownTime(date))}
          />
          <IconText icon="location-outline" color="onSolid" text={location} />
          <IconText
            icon="person-outline"
            color="onSolid"
            text={conductor && `Conducted by ${conductor}`}
          />
        </Column>
      </HeroCard>
      <ListCard>
        <ListRow
          title={group.name}
          titleVariant="name"
          subtitle={joinDetails(GROUP_TYPE_LABELS[group.type], group.town || group.region)}
          leading={<GroupLogo name={group.name} source={group.logoRef} size={40} />}
          onPress={() => navigation.navigate('GroupPage', { groupId: group.id })}
        />
        {canAttend && (
          <ListRow
            title="Add to calendar"
            leading={<IconTile icon="calendar-outline" />}
            onPress={() => shareCalendarEntry(performance)}
          />
        )}
        {canAttend && venue !== '' && (
          <ListRow
            title="Find the venue"
            leading={<IconTile icon="map-outline" />}
            onPress={() => openMap(location)}
          />
        )}
      </ListCard>
    </>
  );
}

export function PerformanceScreen({ performanceId }: { performanceId: string }): ReactNode {
  const navigation = useNavigation();
  const resource = usePerformance(performanceId);
  const { data } = resource;
  const isManager = useIsManager(data?.group.id);
  const header = (
    <TitleBar title="Performance">
      {isManager && (
        <RoundButton
          icon="create-outline"
          label="Edit concert"
          onPress={() => navigation.navigate('ConcertPrep', { performanceId }, { pop: true })}
        />
      )}
      {data?.visibility === 'public' && (
        <RoundButton
          icon="share-outline"
          label="Share"
          onPress={() => shareLink(`/performances/${data.id}`, `${data.group.name}: ${data.title}`)}
        />
      )}
    </TitleBar>
  );
  const ticketButton = data?.isUpcoming && !data.isCancelled && data.ticketUrl !== '' && (
    <Button
      icon="ticket-outline"
      label="Get tickets"
      onPress={() => Linking.openURL(data.ticketUrl)}
    />
  );
  return (
    <DetailFrame header={header} footer={ticketButton} resource={resource}>
      {(performance) => (
        <>
          {performance.isCancelled && (
            <Banner
              tone="negative"
              icon="close-circle-outline"
              message="This concert has been cancelled."
            />
          )}
          {performance.visibility !== 'public' && (
            <Banner
              tone="warning"
              icon="eye-off-outline"
              message={VISIBILITY_MESSAGES[performance.visibility]}
            />
          )}
          <PerformanceOverview performance={performance} />
          {performance.description !== '' && (
            <Card>
              <LinkedText text={performance.description} />
            </Card>
          )}
          <PublicProgramme programme={performance.programme} />
          <PerformerList sections={performance.performers} />
        </>
      )}
    </DetailFrame>
  );
}
