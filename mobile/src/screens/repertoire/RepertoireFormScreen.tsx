import {
  repertoireDetailsSchema,
  type RepertoireEntry,
  workNameSchema,
} from '@ripieno/core/contracts/repertoire';
import { parseInstrumentation } from '@ripieno/core/music/shorthand/parseInstrumentation';
import { formatShortWorkTitle } from '@ripieno/core/music/workTitles';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { SectionHeading } from '../../components/SectionHeading';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../navigation/rootNavigationRef';
import { updateRepertoireEntry, useRepertoireEntry } from '../../services/repertoire';
import { GroupGate } from '../groups/GroupGate';
import { WorkNameFields } from '../works/WorkNameFields';
import { InstrumentBadges } from '../works/WorkSections';
import { minutesTextSchema } from './minutesText';
import { MovementsEditor } from './MovementsEditor';

const formSchema = repertoireDetailsSchema
  .omit({ status: true })
  .extend({ ...workNameSchema.shape, durationMinutes: minutesTextSchema });

function RepertoireForm({
  groupId,
  entry,
}: {
  groupId: string;
  entry: RepertoireEntry;
}): ReactNode {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { ...entry, durationMinutes: String(entry.durationMinutes ?? '') },
    async onSubmit({ title, composer, catalogNo, ...details }) {
      const name = entry.isOwnWork ? { title, composer, catalogNo } : undefined;
      await updateRepertoireEntry(groupId, entry.id, { ...details, name });
      goBack();
    },
  });
  const { instrumentation } = form.values;

  return (
    <FormFrame
      header={<TitleBar title="Edit work" subtitle={formatShortWorkTitle(entry)} />}
      form={form}
      submitLabel="Save"
    >
      {entry.isOwnWork && (
        <Card>
          <WorkNameFields
            composer={form.bindField('composer')}
            title={form.bindField('title')}
            catalogNo={form.bindField('catalogNo')}
          />
        </Card>
      )}
      <Card>
        <TextField
          label="Length in minutes"
          inputMode="numeric"
          {...form.bindField('durationMinutes')}
        />
        <TextField
          label="Instrumentation"
          hint="Paste the publisher’s shorthand, or a voicing such as SATB."
          autoCapitalize="none"
          autoCorrect={false}
          multiline
          {...form.bindField('instrumentation')}
        />
        <InstrumentBadges shorthand={instrumentation} />
        {instrumentation.trim() !== '' &&
          parseInstrumentation(instrumentation).warnings.map((warning) => (
            <Banner key={warning} tone="warning" icon="alert-circle-outline" message={warning} />
          ))}
      </Card>
      <SectionHeading title="Movements" />
      <MovementsEditor {...form.bindField('movements')} />
      <SectionHeading title="For your members" />
      <Card>
        <TextField label="Edition" {...form.bindField('edition')} />
        <TextField
          label="Notes"
          hint="Cuts, repeats, where the parts come from."
          multiline
          {...form.bindField('notes')}
        />
      </Card>
    </FormFrame>
  );
}

export function RepertoireFormScreen({
  groupId,
  workId,
}: {
  groupId: string;
  workId: string;
}): ReactNode {
  const resource = useRepertoireEntry(groupId, workId);
  return (
    <GroupGate groupId={groupId} title="Edit work" requiresManager>
      {() => (
        <ResourceGate resource={resource} header={<TitleBar title="Edit work" />}>
          {(entry) => <RepertoireForm groupId={groupId} entry={entry} />}
        </ResourceGate>
      )}
    </GroupGate>
  );
}
