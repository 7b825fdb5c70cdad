import { useNavigation } from '@react-navigation/native';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { hasEnded, isRsvpLocked } from '@ripieno/core/rules/locks';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { HeroCard, HeroOverline } from '../../components/HeroCard';
import { IconText } from '../../components/IconText';
import { Column } from '../../components/Stack';
import { Placeholder, type PlaceholderProps } from '../../components/states/Placeholder';
import { ResourceView } from '../../components/states/ResourceView';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { openTab } from '../../navigation/rootNavigationRef';
import { useClashes, useEvents } from '../../services/events';
import { useMyGroups } from '../../services/groups';
import { useTheme } from '../../theme/useTheme';
import { OfflinePartsNote } from '../scores/OfflinePartsNote';
import {
  describeCallTime,
  describeClashes,
  describeCountdown,
  describeEventTime,
  EVENT_TYPE_LABELS,
} from './labels';
import { RsvpButtons } from './RsvpButtons';
import { useEmptySchedule } from './useEmptySchedule';

const NOT_CALLED: PlaceholderProps = {
  icon: 'cafe-outline',
  title: 'Nothing coming up for you',
  message: 'Your next rehearsal or concert appears here once you’re called to one.',
  action: { label: 'See the schedule', onPress: () => openTab('Schedule') },
};

function EventHero({
  event,
  group,
  now,
}: {
  event: GroupEvent;
  group: Group;
  now: Date;
}): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const groups = useMyGroups().data;
  const clashes = useClashes().get(event.id);
  return (
    <HeroCard>
      <Touchable onPress={() => navigation.navigate('Event', { eventId: event.id })}>
        <Column gap="xs">
          <HeroOverline
            label={`Next ${EVENT_TYPE_LABELS[event.type]}`}
            status={describeCountdown(event.startsAt, now)}
          />
          <Text variant="display" color="onSolid">
            {event.title}
          </Text>
          <IconText
            icon="time-outline"
            color="onSolid"
            text={describeEventTime(event, group.timeZone)}
          />
          <IconText icon="alarm-outline" color="onSolid" text={describeCallTime(event)} />
          <IconText icon="location-outline" color="onSolid" text={event.venue} />
          <IconText
            icon="warning-outline"
            color="onSolid"
            text={clashes && describeClashes(clashes, groups)}
          />
        </Column>
      </Touchable>
      <RsvpButtons event={event} isOnHero />
      {group.role === 'manager' && isRsvpLocked(event.startsAt, now) && (
        <Button
          variant="secondary"
          icon="checkmark-done"
          label="Take attendance"
          // The variant's translucent fill has too little contrast on the gradient.
          style={{ backgroundColor: colors.onSolid }}
          onPress={() => navigation.navigate('RollCall', { eventId: event.id })}
        />
      )}
      <OfflinePartsNote event={event} />
    </HeroCard>
  );
}

export function NextEventCard({ group }: { group: Group }): ReactNode {
  const now = useNow();
  const emptySchedule = useEmptySchedule(group);
  return (
    <ResourceView resource={useEvents(group.id, 'upcoming')} skeletonCardCount={1}>
      {(events) => {
        // A schedule that was cached some days ago starts with events that have since ended.
        const nextEvent = events.find(
          (event) => event.isCalled && !event.isCancelled && !hasEnded(event, now),
        );
        return nextEvent ? (
          <EventHero event={nextEvent} group={group} now={now} />
        ) : (
          <Placeholder {...(events.length > 0 ? NOT_CALLED : emptySchedule)} />
        );
      }}
    </ResourceView>
  );
}
