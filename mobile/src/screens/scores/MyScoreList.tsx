import { useNavigation } from '@react-navigation/native';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { matchesQuery } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ResourceList } from '../../components/frames/ListFrame';
import { HeroCard, HeroOverline } from '../../components/HeroCard';
import { IconText } from '../../components/IconText';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stack';
import type { PlaceholderProps } from '../../components/states/Placeholder';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useEvents } from '../../services/events';
import { listPlayedEvents, useMyScores } from '../../services/scores';
import { describeCountdown, describeEventTime } from '../schedule/labels';
import { NO_MATCHES } from './labels';
import { OfflinePartsNote } from './OfflinePartsNote';
import { ScoreRow } from './ScoreRow';
import { listScoreItems } from './scoreSections';

function NextMusicCard({
  group,
  event,
  now,
}: {
  group: Group;
  event: GroupEvent;
  now: Date;
}): ReactNode {
  return (
    <HeroCard>
      <Column gap="xs">
        <HeroOverline label="Next on your stand" status={describeCountdown(event.startsAt, now)} />
        <Text variant="display" color="onSolid" role="heading">
          {event.title}
        </Text>
        <IconText
          icon="time-outline"
          color="onSolid"
          text={describeEventTime(event, group.timeZone)}
        />
      </Column>
      <OfflinePartsNote event={event} />
    </HeroCard>
  );
}

export function MyScoreList({ group, query }: { group: Group; query: string }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const myScores = useMyScores(group.id);
  const events = useEvents(group.id, 'upcoming').data ?? [];

  const playedEvents = myScores.data ? listPlayedEvents(myScores.data, events, now) : [];
  const [nextEvent] = playedEvents;
  const items =
    myScores.data &&
    listScoreItems(myScores.data, playedEvents).filter(({ score }) =>
      matchesQuery([score.workTitle, score.catalogNo, score.composer, score.name].join(' '), query),
    );
  const noScores: PlaceholderProps = {
    icon: 'musical-notes-outline',
    title: 'No music yet',
    message: group.part
      ? `${group.part} parts appear here as soon as they are uploaded.`
      : 'You have no part in this group yet. Every file is under All parts.',
    action:
      group.role === 'manager'
        ? {
            label: 'Upload parts',
            onPress: () => navigation.navigate('Library', { groupId: group.id }),
          }
        : undefined,
  };

  return (
    <ResourceList
      resource={{ ...myScores, data: items }}
      getKey={({ score }) => score.id}
      empty={query ? NO_MATCHES : noScores}
      intro={!query && nextEvent && <NextMusicCard group={group} event={nextEvent} now={now} />}
      renderItem={({ score, eventId, heading }) => (
        <>
          {heading !== null && !query && <SectionHeading title={heading} />}
          <ListCard>
            <ScoreRow group={group} score={score} eventId={eventId} />
          </ListCard>
        </>
      )}
    />
  );
}
