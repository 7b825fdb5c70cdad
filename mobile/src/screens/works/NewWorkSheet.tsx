import { type RepertoireAddition, workNameSchema } from '@ripieno/core/contracts/repertoire';
import type { Work } from '@ripieno/core/contracts/works';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/overlays/FormSheet';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { fetchCloseWorks } from '../../services/repertoire';
import { WorkChoices } from './WorkChoices';
import { WorkNameFields } from './WorkNameFields';

interface NewWorkSheetProps {
  groupId: string;
  initialTitle: string;
  onAdd: (addition: RepertoireAddition) => Promise<unknown>;
  onClose: () => void;
}

/** Offers close matches before it adds a work, so that alerts are not split over duplicates. */
export function NewWorkSheet({
  groupId,
  initialTitle,
  onAdd,
  onClose,
}: NewWorkSheetProps): ReactNode {
  const [closeWorks, setCloseWorks] = useState<Work[]>([]);
  const form = useSchemaForm({
    schema: workNameSchema,
    defaultValues: { title: initialTitle, composer: '', catalogNo: '' },
    async onSubmit(name) {
      const works = await fetchCloseWorks(groupId, name);
      if (works.length > 0) setCloseWorks(works);
      else await onAdd(name);
    },
  });

  if (closeWorks.length > 0) {
    return (
      <Sheet
        title="Is it one of these?"
        onClose={() => setCloseWorks([])}
        footer={
          <Button variant="secondary" label="No, add mine" onPress={() => onAdd(form.values)} />
        }
      >
        <Text color="secondary">
          Choose the listed work if it’s the same one, so that people who follow it hear about your
          concert.
        </Text>
        <WorkChoices
          heading="Close matches"
          works={closeWorks}
          onChoose={(workId) => onAdd({ workId })}
        />
      </Sheet>
    );
  }
  return (
    <FormSheet title="New work" form={form} submitLabel="Add as a new work" onClose={onClose}>
      <WorkNameFields
        composer={form.bindField('composer')}
        title={form.bindField('title')}
        catalogNo={form.bindField('catalogNo')}
      />
    </FormSheet>
  );
}
