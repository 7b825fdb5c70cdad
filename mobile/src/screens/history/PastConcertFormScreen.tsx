import type { Group } from '@ripieno/core/contracts/groups';
import { pastConcertInputSchema } from '@ripieno/core/contracts/history';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { SuggestField } from '../../components/fields/SuggestField';
import { TextField } from '../../components/fields/TextField';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/overlays/toast';
import { ReorderList } from '../../components/ReorderList';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { useGroupToday } from '../../hooks/useGroupToday';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../navigation/rootNavigationRef';
import { useVenues } from '../../services/events';
import { createPastConcert } from '../../services/history';
import { useRepertoire } from '../../services/repertoire';
import { GroupGate } from '../groups/GroupGate';
import { WorkPickerSheet } from '../works/WorkPickerSheet';

interface ProgrammeFieldProps {
  groupId: string;
  value: string[] | undefined;
  onChange: (workIds: string[]) => void;
}

function ProgrammeField({
  groupId,
  value: workIds = [],
  onChange,
}: ProgrammeFieldProps): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const entries = useRepertoire(groupId).data ?? [];
  const works = workIds.flatMap((workId) => entries.find(({ id }) => id === workId) ?? []);

  function addWork({ id }: { id: string }): void {
    onChange([...new Set([...workIds, id])]);
    setPicking(false);
  }

  return (
    <Card>
      {works.length > 0 && (
        <ReorderList
          items={works}
          getKey={({ id }) => id}
          getLabel={({ title }) => title}
          onReorder={(reorderedWorks) => onChange(reorderedWorks.map(({ id }) => id))}
          renderItem={({ id, title, composer }) => (
            <ListRow
              title={title}
              subtitle={composer}
              accessory={
                <RoundButton
                  surface="card"
                  icon="close"
                  label={`Remove ${title}`}
                  onPress={() => onChange(workIds.filter((workId) => workId !== id))}
                />
              }
            />
          )}
        />
      )}
      <Button variant="secondary" icon="add" label="Add a work" onPress={() => setPicking(true)} />
      {isPicking && (
        <WorkPickerSheet
          groupId={groupId}
          status="performed"
          onPick={addWork}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

function PastConcertForm({ group }: { group: Group }): ReactNode {
  const today = useGroupToday(group);
  const venues = useVenues(group.id);
  const form = useSchemaForm({
    schema: pastConcertInputSchema,
    defaultValues: { title: '', date: '', time: '', venue: '', conductor: '', workIds: [] },
    async onSubmit(input) {
      await createPastConcert(group.id, input);
      showToast('Added to your history');
      goBack();
    },
  });
  return (
    <FormFrame
      header={<TitleBar title="Add a past concert" subtitle={group.name} />}
      form={form}
      submitLabel="Add to history"
    >
      <Card>
        <TextField label="Concert title" autoCapitalize="words" {...form.bindField('title')} />
        <DateTimeField label="Date" mode="date" maxDate={today} {...form.bindField('date')} />
        <DateTimeField label="Time, if known" mode="time" isOptional {...form.bindField('time')} />
        <SuggestField
          label="Venue"
          autoCapitalize="words"
          suggestions={(venues.data ?? []).map(({ venue }) => venue)}
          {...form.bindField('venue')}
        />
        <TextField label="Conductor" autoCapitalize="words" {...form.bindField('conductor')} />
      </Card>
      <SectionHeading title="Programme" />
      <ProgrammeField groupId={group.id} {...form.bindField('workIds')} />
    </FormFrame>
  );
}

export function PastConcertFormScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Add a past concert" requiresManager>
      {(group) => <PastConcertForm group={group} />}
    </GroupGate>
  );
}
