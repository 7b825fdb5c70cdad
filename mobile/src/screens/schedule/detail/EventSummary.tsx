import { joinDetails } from '@ripieno/core/rules/text';
import { formatLocation } from '@ripieno/core/rules/venues';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { HeroCard, HeroOverline } from '../../../components/HeroCard';
import { IconText } from '../../../components/IconText';
import { IconTile } from '../../../components/IconTile';
import { LinkedText } from '../../../components/LinkedText';
import { ListRow } from '../../../components/ListRow';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { openMap } from '../../../navigation/openMap';
import { spacing } from '../../../theme/tokens';
import { describeAudience } from '../audience';
import type { EventProps } from '../EventGate';
import {
  describeCallTime,
  describeReplyBy,
  describeStatus,
  describeTimeRange,
  EVENT_TYPE_LABELS,
} from '../labels';
import { RsvpButtons } from '../RsvpButtons';

/** The event's date and time, and the user's answer. */
export function EventHeadline({ event, group }: EventProps): ReactNode {
  const now = useNow();
  return (
    <HeroCard>
      <Column gap="xs">
        <HeroOverline
          label={joinDetails(EVENT_TYPE_LABELS[event.type], formatDate(event.startsAt, 'yyyy'))}
          status={describeStatus(event, now)}
        />
        <Text variant="display" color="onSolid" style={event.isCancelled && styles.cancelled}>
          {formatDate(event.startsAt, 'EEEE d MMMM')}
        </Text>
        <IconText icon="alarm-outline" color="onSolid" text={describeCallTime(event)} />
        <IconText
          icon="time-outline"
          color="onSolid"
          text={describeTimeRange(event, group.timeZone)}
        />
        <IconText icon="hourglass-outline" color="onSolid" text={describeReplyBy(event, now)} />
      </Column>
      <RsvpButtons event={event} isOnHero />
    </HeroCard>
  );
}

/** The event's venue, audience, dress and notes. */
export function EventDetails({ event, group }: EventProps): ReactNode {
  const { venue, address, dress, notes } = event;
  const location = formatLocation(event);
  return (
    <ListCard>
      {location !== '' && (
        <ListRow
          leading={<IconTile icon="location-outline" />}
          title={venue || address}
          subtitle={venue && address}
          accessory={<Button variant="link" label="Map" onPress={() => openMap(location)} />}
        />
      )}
      <ListRow
        leading={<IconTile icon="people-outline" tone="woodwind" />}
        title={describeAudience(event, group.parts) ?? 'Everyone'}
        subtitle="Who is called"
      />
      {dress !== '' && (
        <ListRow
          leading={<IconTile icon="shirt-outline" tone="warning" />}
          title={dress}
          subtitle="Dress"
        />
      )}
      {notes !== '' && <LinkedText text={notes} style={styles.notes} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
  notes: { paddingVertical: spacing.md },
});
