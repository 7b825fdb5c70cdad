import { announcementInputSchema } from '@ripieno/core/contracts/announcements';
import type { Group } from '@ripieno/core/contracts/groups';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { MultiChoiceField } from '../../components/fields/ChoiceField';
import { toNameOptions } from '../../components/fields/option';
import { TextField } from '../../components/fields/TextField';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { showToast } from '../../components/overlays/toast';
import { useClientId } from '../../hooks/useClientId';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { replaceScreen } from '../../navigation/rootNavigationRef';
import { sendAnnouncement } from '../../services/announcements';
import { useMembers } from '../../services/members';
import { useUserId } from '../../stores/session';
import { GroupGate } from '../groups/GroupGate';

const TITLE = 'New announcement';

function Composer({ group }: { group: Group }): ReactNode {
  const myUserId = useUserId();
  const members = useMembers(group.id).data ?? [];
  const clientId = useClientId();
  const form = useSchemaForm({
    schema: announcementInputSchema,
    defaultValues: { title: '', body: '', parts: [], clientId },
    async onSubmit(input) {
      const { id } = await sendAnnouncement(group.id, input);
      showToast('Announcement sent');
      replaceScreen('Announcement', { announcementId: id });
    },
  });
  const { parts = [] } = form.values;
  const recipientCount = members.filter(
    ({ userId, part }) => userId !== myUserId && parts.some((name) => name === part),
  ).length;
  const audience =
    parts.length === 0 ? 'everyone' : formatCount(recipientCount, 'person', 'people');

  return (
    <FormFrame
      header={<TitleBar title={TITLE} subtitle={group.name} />}
      form={form}
      submitLabel={`Send to ${audience}`}
    >
      <Card>
        <TextField label="Title" {...form.bindField('title')} />
        <TextField label="Message" multiline {...form.bindField('body')} />
      </Card>
      <Card>
        <MultiChoiceField
          label="Only for these parts"
          hint="Choose none to send it to the whole group."
          options={toNameOptions(group.parts)}
          {...form.bindField('parts')}
        />
      </Card>
    </FormFrame>
  );
}

export function NewAnnouncementScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title={TITLE} requiresManager>
      {(group) => <Composer group={group} />}
    </GroupGate>
  );
}
