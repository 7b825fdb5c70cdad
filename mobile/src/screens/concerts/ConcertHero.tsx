import { formatDate, getWallTime } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { IconText } from '../../components/IconText';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { describeCountdown, getZoneSuffix } from '../schedule/labels';
import type { ConcertProps } from './ConcertGate';

export function ConcertHero({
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
