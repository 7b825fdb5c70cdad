import type { RsvpCounts } from '@ripieno/core/contracts/events';
import type { PartReplies } from '@ripieno/core/contracts/replies';
import { joinDetails } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { ANSWER_STYLES, COUNT_KEYS } from '../labels';

type AnswerFilter = keyof RsvpCounts | 'all';

const FILTER_OPTIONS = [
  { value: 'all' as const, label: 'All' },
  ...COUNT_KEYS.map((key) => ({ value: key, label: ANSWER_STYLES[key].label })),
];

interface ReplyNamesSheetProps {
  title: string;
  parts: PartReplies[];
  onClose: () => void;
}

/** For managers: each member's answer and reason. */
export function ReplyNamesSheet({ title, parts, onClose }: ReplyNamesSheetProps): ReactNode {
  const [filter, setFilter] = useState<AnswerFilter>('all');
  const replies = parts
    .flatMap(({ part, members }) => members.map((member) => ({ ...member, part })))
    .filter(({ answer }) => filter === 'all' || filter === (answer ?? 'noReply'));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      toolbar={<SegmentedTabs options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
    >
      <Column gap="none">
        {replies.map(({ userId, displayName, part, answer, reason }) => {
          const { label, tone } = ANSWER_STYLES[answer ?? 'noReply'];
          return (
            <ListRow
              key={userId}
              leading={<Avatar name={displayName} size={36} />}
              title={displayName}
              subtitle={joinDetails(parts.length > 1 && part, reason && `“${reason}”`)}
              trailing={<Badge label={label} tone={tone} />}
            />
          );
        })}
      </Column>
      {replies.length === 0 && (
        <Text color="secondary" isCentered>
          Nobody here.
        </Text>
      )}
    </Sheet>
  );
}
