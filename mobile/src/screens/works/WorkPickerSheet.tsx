import {
  type RepertoireAddition,
  type RepertoireEntry,
  workNameSchema,
} from '@ripieno/core/contracts/repertoire';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import { matchesQuery } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/SearchField';
import { SubmitButton } from '../../components/fields/SubmitButton';
import { TextField } from '../../components/fields/TextField';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { addRepertoireWork, useRepertoire } from '../../services/repertoire';
import { useWorkSearch } from '../../services/works';

interface WorkPickerSheetProps {
  groupId: string;
  /** Receives the work once it is in the repertoire. The caller closes the sheet. */
  onPick: (work: RepertoireEntry) => unknown;
  onClose: () => void;
}

export function WorkPickerSheet({ groupId, onPick, onClose }: WorkPickerSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const [isAdding, setAdding] = useState(false);
  const entries = (useRepertoire(groupId).data ?? []).filter((entry) =>
    matchesQuery(`${entry.composer} ${formatWorkTitle(entry)}`, query),
  );
  const results = useWorkSearch({ q: query }).data ?? [];
  const addWork = async (addition: RepertoireAddition): Promise<unknown> =>
    onPick(await addRepertoireWork(groupId, addition));
  const form = useSchemaForm({
    schema: workNameSchema,
    defaultValues: { title: '', composer: '' },
    onSubmit: addWork,
  });

  if (isAdding) {
    return (
      <Sheet
        title="New work"
        onClose={onClose}
        footer={<SubmitButton form={form} label="Add as a new work" />}
      >
        <TextField label="Composer" {...form.bindField('composer')} />
        <TextField label="Title" {...form.bindField('title')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Choose a work"
      onClose={onClose}
      toolbar={<SearchField label="Search works" value={query} onChange={setQuery} autoFocus />}
      footer={<Button variant="secondary" label="Add a new work" onPress={() => setAdding(true)} />}
    >
      {[...entries, ...results.filter(({ id }) => !entries.some((entry) => entry.id === id))].map(
        (work) => (
          <ListRow
            key={work.id}
            title={formatWorkTitle(work)}
            subtitle={work.composer}
            onPress={() => addWork({ workId: work.id })}
          />
        ),
      )}
    </Sheet>
  );
}
