import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { SwitchField } from '../../components/fields/SwitchField';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useClientId } from '../../hooks/useClientId';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { replaceScreen } from '../../navigation/rootNavigationRef';
import { createConcert } from '../../services/concerts';
import { GroupGate } from '../groups/GroupGate';
import { BLANK_EVENT_FORM, toEventInput } from '../schedule/form/eventForm';
import { ConcertFields, concertFormSchema } from './ConcertFields';

function NewConcertForm({ group }: { group: Group }): ReactNode {
  const clientId = useClientId();
  const form = useSchemaForm({
    schema: concertFormSchema,
    defaultValues: { ...BLANK_EVENT_FORM, conductor: '', description: '', ticketUrl: '' },
    async onSubmit(values) {
      const { conductor, description, ticketUrl, isAnnounced } = values;
      const { id } = await createConcert(group.id, {
        ...toEventInput(values),
        conductor,
        description,
        ticketUrl,
        isAnnounced,
        clientId,
      });
      replaceScreen('ConcertPrep', { performanceId: id });
    },
  });
  return (
    <FormFrame
      header={<TitleBar title="New concert" subtitle={group.name} />}
      form={form}
      submitLabel="Create concert"
    >
      <ConcertFields form={form} group={group} />
      <Card>
        <SwitchField
          label="Tell the group now"
          hint="It goes in the schedule either way. The public sees it only when you publish it."
          {...form.bindField('isAnnounced')}
        />
      </Card>
    </FormFrame>
  );
}

export function NewConcertScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="New concert" requiresManager>
      {(group) => <NewConcertForm group={group} />}
    </GroupGate>
  );
}
