import { MAX_PLAN_ITEMS, planItemInputSchema } from '@ripieno/core/contracts/events';
import { formatShortWorkTitle } from '@ripieno/core/music/workTitles';
import { joinDetails } from '@ripieno/core/rules/text';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { FieldNotes } from '../../../components/fields/FieldNotes';
import { TextField } from '../../../components/fields/TextField';
import { ListRow } from '../../../components/ListRow';
import { FormSheet } from '../../../components/overlays/FormSheet';
import { ReorderList } from '../../../components/ReorderList';
import { Row } from '../../../components/Stack';
import { type FieldBinding, useSchemaForm } from '../../../hooks/useSchemaForm';
import { WorkPickerSheet } from '../../works/WorkPickerSheet';
import type { PlanEntry } from './eventForm';

interface PlanEntrySheetProps {
  entry: PlanEntry;
  onSave: (entry: PlanEntry) => void;
  /** Absent for an entry that is not in the plan yet. */
  onRemove: (() => void) | undefined;
  onClose: () => void;
}

function PlanEntrySheet({ entry, onSave, onRemove, onClose }: PlanEntrySheetProps): ReactNode {
  const form = useSchemaForm({
    schema: planItemInputSchema,
    defaultValues: entry,
    onSubmit: (item) => onSave({ ...item, key: entry.key }),
  });
  const timeField = form.bindField('time');
  return (
    <FormSheet
      title={onRemove ? 'Edit the plan' : 'Add to the plan'}
      onClose={onClose}
      form={form}
      submitLabel="Done"
    >
      <TextField label="What" {...form.bindField('title')} />
      <TextField
        label="Details (optional)"
        hint={entry.workId ? 'Movements, bars or who is needed.' : undefined}
        {...form.bindField('note')}
      />
      <DateTimeField
        mode="time"
        label="From (optional)"
        isOptional
        error={timeField.error}
        value={timeField.value ?? ''}
        onChange={(time) => timeField.onChange(time || null)}
      />
      {onRemove && <Button variant="danger" label="Remove from the plan" onPress={onRemove} />}
    </FormSheet>
  );
}

export function PlanField({
  groupId,
  value: entries,
  onChange,
  error,
}: FieldBinding<PlanEntry[]> & { groupId: string }): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const [openEntry, setOpenEntry] = useState<PlanEntry | null>(null);
  const isOpen = ({ key }: PlanEntry): boolean => key === openEntry?.key;
  const isEditing = entries.some(isOpen);
  const isFull = entries.length >= MAX_PLAN_ITEMS;

  function openNewEntry(title: string, workId: string | null): void {
    setPicking(false);
    setOpenEntry({ key: randomUUID(), title, workId, time: null, note: '' });
  }

  function commitEntries(nextEntries: PlanEntry[]): void {
    setOpenEntry(null);
    onChange(nextEntries);
  }

  function saveEntry(saved: PlanEntry): void {
    commitEntries(
      isEditing ? entries.map((entry) => (isOpen(entry) ? saved : entry)) : [...entries, saved],
    );
  }

  const removeEntry = (): void => commitEntries(entries.filter((entry) => !isOpen(entry)));

  return (
    <FieldNotes
      error={error}
      hint={
        isFull
          ? `A plan holds at most ${MAX_PLAN_ITEMS} items.`
          : 'Each work opens the player’s own part.'
      }
    >
      {entries.length > 0 && (
        <ReorderList
          items={entries}
          getKey={(entry) => entry.key}
          getLabel={(entry) => entry.title}
          onReorder={onChange}
          renderItem={(entry) => (
            <ListRow
              title={entry.title}
              subtitle={joinDetails(entry.time, entry.note)}
              onPress={() => setOpenEntry(entry)}
            />
          )}
        />
      )}
      <Row wraps>
        <Button
          variant="secondary"
          icon="musical-notes-outline"
          label="Add a work"
          isDisabled={isFull}
          onPress={() => setPicking(true)}
          style={styles.addButton}
        />
        <Button
          variant="secondary"
          icon="cafe-outline"
          label="Add a break"
          isDisabled={isFull}
          onPress={() => openNewEntry('Break', null)}
          style={styles.addButton}
        />
      </Row>
      {isPicking && (
        <WorkPickerSheet
          groupId={groupId}
          onPick={(work) => openNewEntry(formatShortWorkTitle(work), work.id)}
          onClose={() => setPicking(false)}
        />
      )}
      {openEntry && (
        <PlanEntrySheet
          entry={openEntry}
          onSave={saveEntry}
          onRemove={isEditing ? removeEntry : undefined}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </FieldNotes>
  );
}

const styles = StyleSheet.create({ addButton: { flexGrow: 1 } });
