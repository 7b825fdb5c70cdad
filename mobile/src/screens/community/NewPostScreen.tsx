import { MAX_POST_LENGTH, postInputSchema } from '@ripieno/core/contracts/posts';
import { countCharacters, sanitizeText } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { PictureField } from '../../components/fields/PictureField';
import { TextField } from '../../components/fields/TextField';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useClientId } from '../../hooks/useClientId';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { replaceScreen } from '../../navigation/rootNavigationRef';
import { useMyGroups } from '../../services/groups';
import type { PickedFile } from '../../services/pictures';
import { createPost } from '../../services/posts';
import { PUBLIC_FEED_ID, selectFeed } from '../../stores/community';

export function NewPostScreen({ groupId }: { groupId?: string }): ReactNode {
  const groups = useMyGroups().data ?? [];
  const [photo, setPhoto] = useState<PickedFile | null>(null);
  const clientId = useClientId();
  const form = useSchemaForm({
    schema: postInputSchema,
    defaultValues: { body: '', groupId: groupId ?? null, clientId },
    async onSubmit(input) {
      const post = await createPost(input, photo);
      selectFeed(post.groupId ?? PUBLIC_FEED_ID);
      replaceScreen('Post', { postId: post.id });
    },
  });
  const length = countCharacters(sanitizeText(form.values.body).trim());
  const audienceName = groups.find(({ id }) => id === form.values.groupId)?.name ?? 'everyone';
  const audiences = [
    { value: null, label: 'Everyone' },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <FormFrame
      header={<TitleBar title="New post" subtitle={`For ${audienceName}`} />}
      form={{ ...form, isDirty: form.isDirty || photo !== null }}
      submitLabel="Post"
    >
      <Card>
        <TextField label="Your post" multiline autoFocus {...form.bindField('body')} />
        <Row justify="flex-end">
          <Text variant="caption" color={length > MAX_POST_LENGTH ? 'negative' : 'secondary'}>
            {length.toLocaleString('en')} of {MAX_POST_LENGTH.toLocaleString('en')}
          </Text>
        </Row>
        <PictureField
          label="photo"
          shape="wide"
          hint="Photos are shared without their location."
          value={photo}
          onChange={setPhoto}
        />
      </Card>
      <Card>
        <ChoiceField label="Who can see it" options={audiences} {...form.bindField('groupId')} />
      </Card>
    </FormFrame>
  );
}
