import { commentInputSchema } from '@ripieno/core/contracts/posts';
import type { ReactNode } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { showToast } from '../../components/overlays/toast';
import { useClientId } from '../../hooks/useClientId';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createComment } from '../../services/posts';

export function CommentSheet({
  postId,
  onClose,
}: {
  postId: string;
  onClose: () => void;
}): ReactNode {
  const clientId = useClientId();
  const form = useSchemaForm({
    schema: commentInputSchema,
    defaultValues: { body: '', clientId },
    async onSubmit(input) {
      await createComment(postId, input);
      showToast('Comment added');
      onClose();
    },
  });
  return (
    <FormSheet title="Add a comment" form={form} submitLabel="Send" onClose={onClose}>
      <TextField label="Your comment" multiline autoFocus {...form.bindField('body')} />
    </FormSheet>
  );
}
