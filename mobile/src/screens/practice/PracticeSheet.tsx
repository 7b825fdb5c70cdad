import { type PracticeEntry, practiceEntrySchema } from '@ripieno/core/contracts/practice';
import { formatShortWorkTitle } from '@ripieno/core/music/workTitles';
import { toggleValues } from '@ripieno/core/rules/collections';
import {
  FUTURE_PRACTICE_MESSAGE,
  mergePracticeEntries,
  PIECE_SEPARATOR,
  splitPieces,
} from '@ripieno/core/rules/practice';
import { formatDate, formatDuration } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { showToast } from '../../components/overlays/toast';
import { Column } from '../../components/Stack';
import { type FieldBinding, useSchemaForm } from '../../hooks/useSchemaForm';
import { useMyGroups } from '../../services/groups';
import { addPractice, correctPractice, deletePractice } from '../../services/practice';
import { useRepertoire } from '../../services/repertoire';

const MINUTE_PRESETS = ['15', '30', '45', '60', '90'];

const formSchema = practiceEntrySchema.extend({
  minutes: z.string().transform(Number).pipe(practiceEntrySchema.shape.minutes),
});

interface PracticeSheetProps {
  mode: 'add' | 'correct';
  initialEntry: PracticeEntry;
  entries: PracticeEntry[];
  today: string;
  onClose: () => void;
}

/** The works that one of the user's groups is rehearsing. A chip adds or removes its title. */
function PieceChips({
  groupId,
  field,
}: {
  groupId: string;
  field: FieldBinding<string | undefined>;
}): ReactNode {
  const pieces = splitPieces(field.value ?? '');
  const entries =
    useRepertoire(groupId).data?.filter(({ status }) => status === 'rehearsing') ?? [];
  return entries.map((work) => {
    const title = formatShortWorkTitle(work);
    const isSelected = pieces.includes(title);
    const nextPieces = toggleValues(pieces, [title]);
    return (
      <Chip
        key={work.id}
        role="checkbox"
        label={title}
        isSelected={isSelected}
        onPress={() => field.onChange(nextPieces.join(PIECE_SEPARATOR))}
      />
    );
  });
}

export function PracticeSheet({
  mode,
  initialEntry,
  entries,
  today,
  onClose,
}: PracticeSheetProps): ReactNode {
  const groups = useMyGroups().data ?? [];
  const findMergeTarget = (date: string): PracticeEntry | undefined =>
    mode === 'add' ? entries.find((entry) => entry.date === date) : undefined;
  const form = useSchemaForm({
    schema: formSchema.superRefine((entry, context) => {
      if (entry.date > today)
        context.addIssue({ code: 'custom', path: ['date'], message: FUTURE_PRACTICE_MESSAGE });
      const existing = findMergeTarget(entry.date);
      if (!existing) return;
      const merged = practiceEntrySchema.safeParse(mergePracticeEntries(existing, entry));
      const reason = `This adds to the ${formatDuration(existing.minutes)} already logged.`;
      for (const { path, message } of merged.error?.issues ?? [])
        context.addIssue({ code: 'custom', path, message: `${reason} ${message}` });
    }),
    defaultValues: { ...initialEntry, minutes: String(initialEntry.minutes) },
    onSubmit(entry) {
      if (mode === 'add') addPractice(entry);
      else correctPractice(entry);
      onClose();
    },
  });
  const minutesField = form.bindField('minutes');
  const mergeTarget = findMergeTarget(form.values.date);

  function deleteEntry(): void {
    deletePractice(initialEntry.date);
    showToast('Entry deleted', { label: 'Undo', onPress: () => correctPractice(initialEntry) });
    onClose();
  }

  return (
    <FormSheet
      title={mode === 'add' ? 'Log practice' : formatDate(initialEntry.date, 'EEEE d MMMM')}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      {mode === 'add' && (
        <DateTimeField mode="date" label="Date" maxDate={today} {...form.bindField('date')} />
      )}
      <Column gap="none">
        <TextField
          label="Minutes"
          inputMode="numeric"
          hint={
            mergeTarget && `Added to the ${formatDuration(mergeTarget.minutes)} already logged.`
          }
          {...minutesField}
        />
        <ChipRow>
          {MINUTE_PRESETS.map((minutes) => (
            <Chip
              key={minutes}
              label={minutes}
              isSelected={minutesField.value === minutes}
              onPress={() => minutesField.onChange(minutes)}
            />
          ))}
        </ChipRow>
      </Column>
      <Column gap="none">
        <TextField label="Pieces" {...form.bindField('pieces')} />
        <ChipRow>
          {groups.map(({ id }) => (
            <PieceChips key={id} groupId={id} field={form.bindField('pieces')} />
          ))}
        </ChipRow>
      </Column>
      <TextField label="Note" multiline {...form.bindField('note')} />
      {mode === 'correct' && <Button variant="danger" label="Delete entry" onPress={deleteEntry} />}
    </FormSheet>
  );
}
