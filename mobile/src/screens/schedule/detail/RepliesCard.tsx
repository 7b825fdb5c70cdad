import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { EventReplies, PartReplies } from '@ripieno/core/contracts/replies';
import { hasEnded, isNudgeLocked, isRsvpLocked } from '@ripieno/core/rules/locks';
import { formatCount } from '@ripieno/core/rules/text';
import { formatDateTime } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { showToast } from '../../../components/overlays/toast';
import { ProgressBar } from '../../../components/ProgressBar';
import { SectionHeading } from '../../../components/SectionHeading';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { sendNudge, useEventReplies } from '../../../services/replies';
import { summarizeList } from '../../concerts/labels';
import type { EventProps } from '../EventGate';
import { ANSWER_STYLES, COUNT_KEYS, countCalled } from '../labels';
import { getPartLabel, PartRepliesTable } from './PartRepliesTable';
import { ReplyNamesSheet } from './ReplyNamesSheet';

function ReplyTotals({ rsvpCounts }: Pick<GroupEvent, 'rsvpCounts'>): ReactNode {
  const totals = COUNT_KEYS.map((key) => ({ ...ANSWER_STYLES[key], key, value: rsvpCounts[key] }));
  return (
    <>
      <ProgressBar
        label="Replies"
        total={countCalled(rsvpCounts)}
        segments={totals.filter(({ key }) => key !== 'noReply')}
      />
      <Row gap="xs" wraps>
        {totals.map(({ key, value, label, tone }) => (
          <Badge key={key} label={`${value} ${label.toLowerCase()}`} tone={tone} />
        ))}
      </Row>
    </>
  );
}

function NudgeButton({ event, replies }: { event: GroupEvent; replies: EventReplies }): ReactNode {
  const now = useNow();
  const otherCount = event.rsvpCounts.noReply - (event.isCalled && !event.myAnswer ? 1 : 0);
  if (isRsvpLocked(event.startsAt, now) || otherCount < 1) return null;

  async function nudgeMembers(): Promise<void> {
    showToast(`Nudged ${formatCount(await sendNudge(event.id), 'person', 'people')}`);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="notifications-outline"
        label={`Nudge ${otherCount} to reply`}
        isDisabled={isNudgeLocked(replies.nudgedAt, now)}
        onPress={nudgeMembers}
      />
      {replies.nudgedAt && (
        <Text variant="caption" color="secondary" isCentered>
          Last nudged {formatDateTime(replies.nudgedAt)}. You can nudge once an hour.
        </Text>
      )}
    </>
  );
}

function formatPartNames(parts: PartReplies[]): string {
  return summarizeList(
    parts.flatMap(({ part }) => part ?? []),
    5,
  );
}

function hasPlayers({ rsvpCounts }: PartReplies): boolean {
  return countCalled(rsvpCounts) > 0;
}

function Coverage({ parts }: { parts: PartReplies[] }): ReactNode {
  const playedParts = parts.filter(hasPlayers);
  const uncoveredNames = formatPartNames(
    playedParts.filter(({ rsvpCounts }) => rsvpCounts.yes === 0),
  );
  const vacantNames = formatPartNames(parts.filter((part) => !hasPlayers(part)));
  return (
    <>
      {uncoveredNames !== '' && (
        <Banner tone="warning" icon="warning-outline" message={`No yes from ${uncoveredNames}`} />
      )}
      {uncoveredNames === '' && formatPartNames(playedParts) !== '' && (
        <Banner
          tone="positive"
          icon="checkmark-circle-outline"
          message={vacantNames ? 'Every part with members has a yes' : 'Every part has a yes'}
        />
      )}
      <IconText icon="person-remove-outline" text={vacantNames && `No members in ${vacantNames}`} />
    </>
  );
}

function OpenReplies({ event, group }: EventProps): ReactNode {
  const replies = useEventReplies(event.id);
  const [namesOf, setNamesOf] = useState<PartReplies | 'all' | null>(null);
  const parts = replies.data?.parts;
  const isManager = group.role === 'manager';
  const namesAction = { label: 'See names', onPress: () => setNamesOf('all') };
  return (
    <>
      <SectionHeading
        title={group.type === 'choir' ? 'Can we sing?' : 'Can we play?'}
        action={isManager && parts ? namesAction : undefined}
      />
      <Card>
        <ReplyTotals rsvpCounts={event.rsvpCounts} />
        {parts && <Coverage parts={parts} />}
        {isManager && replies.data && <NudgeButton event={event} replies={replies.data} />}
        {parts && (
          <PartRepliesTable
            parts={parts.filter(hasPlayers)}
            onPress={isManager ? setNamesOf : undefined}
          />
        )}
        {!parts && replies.error && (
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            message="The answers by part need a connection."
            action={{ label: 'Retry', onPress: replies.refetch }}
          />
        )}
      </Card>
      {parts && namesOf && (
        <ReplyNamesSheet
          title={namesOf === 'all' ? 'Replies' : getPartLabel(namesOf)}
          parts={parts.filter(({ part }) => namesOf === 'all' || part === namesOf.part)}
          onClose={() => setNamesOf(null)}
        />
      )}
    </>
  );
}

/** Parts follow today's roster, so an event that has ended shows only its totals. */
export function RepliesCard({ event, group }: EventProps): ReactNode {
  const now = useNow();
  if (!hasEnded(event, now)) return <OpenReplies event={event} group={group} />;
  return (
    <>
      <SectionHeading title="Replies" />
      <Card>
        <ReplyTotals rsvpCounts={event.rsvpCounts} />
      </Card>
    </>
  );
}
