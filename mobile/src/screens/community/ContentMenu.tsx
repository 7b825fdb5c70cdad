import type { ContentId, ReportReason } from '@ripieno/core/contracts/moderation';
import type { Comment } from '@ripieno/core/contracts/posts';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { toOptions } from '../../components/fields/option';
import { SelectSheet } from '../../components/fields/SelectField';
import { confirmAction } from '../../components/overlays/confirm';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toast';
import { RoundButton } from '../../components/RoundButton';
import { reportContent, setUserBlocked } from '../../services/moderation';
import { deleteContent } from '../../services/posts';
import { useUserId } from '../../stores/session';
import { REASON_LABELS } from './labels';

interface ContentMenuProps {
  contentId: ContentId;
  author: Pick<Comment, 'authorId' | 'authorName'>;
  /** Called once the content is deleted or its author blocked. */
  onContentRemoved?: () => void;
}

/** Deletes the user's own post or comment; reports or blocks another's. */
export function ContentMenu({
  contentId,
  author: { authorId, authorName },
  onContentRemoved,
}: ContentMenuProps): ReactNode {
  const isOwn = useUserId() === authorId;
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const noun = contentId.commentId ? 'comment' : 'post';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete this ${noun}?`,
      message:
        noun === 'post'
          ? 'Its photo and comments are deleted with it.'
          : 'It can’t be brought back.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await deleteContent(contentId);
    onContentRemoved?.();
  }

  async function sendReport(reason: ReportReason): Promise<void> {
    await reportContent({ ...contentId, reason });
    showToast('Reported. The author isn’t told who did.');
  }

  async function blockAuthor(): Promise<void> {
    closeSheet();
    await setUserBlocked(authorId, true);
    showToast(`You and ${authorName} no longer see each other’s posts`, {
      label: 'Undo',
      onPress: () => setUserBlocked(authorId, false),
    });
    onContentRemoved?.();
  }

  if (isOwn)
    return (
      <RoundButton
        surface="none"
        icon="trash-outline"
        label={`Delete ${noun}`}
        onPress={confirmDeletion}
      />
    );
  return (
    <>
      <RoundButton
        surface="none"
        icon="ellipsis-horizontal"
        label={`Options for ${authorName}’s ${noun}`}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={`${authorName}’s ${noun}`} onClose={closeSheet}>
          <Button
            variant="secondary"
            icon="flag-outline"
            label={`Report ${noun}`}
            onPress={() => setOpenSheet('report')}
          />
          <Button
            variant="danger"
            icon="ban-outline"
            label={`Block ${authorName}`}
            onPress={blockAuthor}
          />
        </Sheet>
      )}
      {openSheet === 'report' && (
        <SelectSheet
          label="What is wrong with it?"
          options={toOptions(REASON_LABELS)}
          value={null}
          onChange={sendReport}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
