import type { Group } from '@ripieno/core/contracts/groups';
import { type NoticeInput, noticeInputSchema } from '@ripieno/core/contracts/notices';
import { formatDate, getWallDate, shiftDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ChoiceField, MultiChoiceField } from '../../components/fields/ChoiceField';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { toNameOptions, toOptions } from '../../components/fields/option';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useGroupToday } from '../../hooks/useGroupToday';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack, replaceScreen } from '../../navigation/rootNavigationRef';
import { useEvents } from '../../services/events';
import { createNotice, updateNotice, useNotice } from '../../services/notices';
import { GroupGate } from '../groups/GroupGate';
import { UnlistedBanner } from './UnlistedBanner';

const DEFAULT_OPEN_DAYS = 28;
const KIND_OPTIONS = toOptions({ member: 'New members', guest: 'Guests' });

interface NoticeFormProps {
  group: Group;
  /** Absent for a new notice. */
  noticeId?: string;
  defaultValues: NoticeInput;
}

function NoticeForm({ group, noticeId, defaultValues }: NoticeFormProps): ReactNode {
  const events = useEvents(group.id, 'upcoming').data ?? [];
  const form = useSchemaForm({
    schema: noticeInputSchema,
    defaultValues,
    async onSubmit(input) {
      if (noticeId) return updateNotice(noticeId, input).then(goBack);
      replaceScreen('Notice', { noticeId: (await createNotice(group.id, input)).id });
    },
  });
  const eventOptions = (['performance', 'rehearsal'] as const)
    .flatMap((type) => events.filter((event) => event.type === type && !event.isCancelled))
    .map(({ id, title, startsAt }) => ({ value: id, label: `${title}, ${formatDate(startsAt)}` }));

  return (
    <FormFrame
      header={<TitleBar title={noticeId ? 'Edit notice' : 'New notice'} subtitle={group.name} />}
      form={form}
      submitLabel={noticeId ? 'Save notice' : 'Post notice'}
    >
      <UnlistedBanner group={group} />
      <Card>
        <ChoiceField label="Looking for" options={KIND_OPTIONS} {...form.bindField('kind')} />
        <MultiChoiceField
          label="Parts needed"
          options={toNameOptions(group.parts)}
          {...form.bindField('parts')}
        />
      </Card>
      <Card>
        <SelectField
          label="Event"
          options={[{ value: null, label: 'No particular event' }, ...eventOptions]}
          hint={
            form.values.kind === 'guest'
              ? 'Guests for a concert get only its dates and music.'
              : undefined
          }
          {...form.bindField('eventId')}
        />
        <DateTimeField
          mode="date"
          label="Deadline"
          hint="Applications close at the end of this day."
          {...form.bindField('deadline')}
        />
        <TextField label="Description" multiline {...form.bindField('description')} />
      </Card>
    </FormFrame>
  );
}

interface NoticePrefill {
  eventId?: string;
  parts?: string;
}

function NewNoticeForm({ group, eventId, parts }: NoticePrefill & { group: Group }): ReactNode {
  const defaultDeadline = shiftDate(useGroupToday(group), DEFAULT_OPEN_DAYS);
  return (
    <ResourceGate
      header={<TitleBar title="New notice" />}
      resource={useEvents(group.id, 'upcoming')}
    >
      {(events) => {
        const event = events.find(({ id }) => id === eventId);
        const eventDate = event ? getWallDate(event.startsAt) : defaultDeadline;
        const defaultValues: NoticeInput = {
          kind: event ? 'guest' : 'member',
          parts: parts ? parts.split('|') : [],
          eventId: event?.id ?? null,
          deadline: eventDate < defaultDeadline ? eventDate : defaultDeadline,
          description: event
            ? `Join us for our concert on ${formatDate(eventDate, 'EEEE d MMMM')}.`
            : '',
        };
        return <NoticeForm group={group} defaultValues={defaultValues} />;
      }}
    </ResourceGate>
  );
}

export function NewNoticeScreen({
  groupId,
  ...prefill
}: NoticePrefill & { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="New notice" requiresManager>
      {(group) => <NewNoticeForm group={group} {...prefill} />}
    </GroupGate>
  );
}

export function ChangeNoticeScreen({ noticeId }: { noticeId: string }): ReactNode {
  return (
    <ResourceGate header={<TitleBar title="Edit notice" />} resource={useNotice(noticeId)}>
      {(notice) => (
        <GroupGate groupId={notice.groupId} title="Edit notice" requiresManager>
          {(group) => <NoticeForm group={group} noticeId={noticeId} defaultValues={notice} />}
        </GroupGate>
      )}
    </ResourceGate>
  );
}
