import type { PartReplies } from '@ripieno/core/contracts/replies';
import { groupBy } from '@ripieno/core/rules/collections';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column } from '../../../components/Stack';
import { ANSWER_STYLES } from '../labels';

/** The answers that need a manager's attention come first. */
const SECTION_KEYS = ['no', 'maybe', 'noReply', 'yes'] as const;

interface ReplyNamesSheetProps {
  title: string;
  parts: PartReplies[];
  onClose: () => void;
}

/** For managers: each member's answer and reason. */
export function ReplyNamesSheet({ title, parts, onClose }: ReplyNamesSheetProps): ReactNode {
  const repliesByAnswer = groupBy(
    parts.flatMap(({ part, members }) => members.map((member) => ({ ...member, part }))),
    ({ answer }) => answer ?? 'noReply',
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {SECTION_KEYS.map((key) => {
        const replies = repliesByAnswer.get(key);
        if (!replies) return null;
        const { label, tone } = ANSWER_STYLES[key];
        return (
          <Column key={key} gap="none">
            <SectionHeading title={label} note={String(replies.length)} />
            {replies.map(({ userId, displayName, part, reason }) => (
              <ListRow
                key={userId}
                leading={<Avatar name={displayName} tone={tone} size={36} />}
                title={displayName}
                subtitle={joinDetails(parts.length > 1 && part, reason && `“${reason}”`)}
              />
            ))}
          </Column>
        );
      })}
    </Sheet>
  );
}
