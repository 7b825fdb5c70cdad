import type { Part } from '@ripieno/core/contracts/groups';
import { type ScoreAssignment, scoreAssignmentSchema } from '@ripieno/core/contracts/scores';
import { isMostlyVocal } from '@ripieno/core/music/scoreAssignments';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { MultiChoiceField } from '../../components/fields/ChoiceField';
import { toNameOptions } from '../../components/fields/option';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { Column } from '../../components/Stack';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface AssignmentSheetProps {
  parts: Part[];
  assignment: ScoreAssignment | null;
  onSubmit: (assignment: ScoreAssignment) => unknown;
  onClose: () => void;
  /** Identifies the file, above the fields. */
  children: ReactNode;
}

export function AssignmentSheet({
  parts,
  assignment,
  onSubmit,
  onClose,
  children,
}: AssignmentSheetProps): ReactNode {
  const form = useSchemaForm({
    schema: scoreAssignmentSchema,
    defaultValues: { parts: assignment?.parts ?? [], label: assignment?.label ?? '' },
    async onSubmit(values) {
      await onSubmit(values);
      onClose();
    },
  });
  const partsField = form.bindField('parts');
  const labelField = form.bindField('label');
  const partNames = parts.map(({ name }) => name);
  const hasAllParts = partsField.value.length === partNames.length;
  const isVocal = isMostlyVocal(partNames);
  const title = isVocal ? 'Who sings from this?' : 'Who plays from this?';
  const exampleNames = isVocal ? 'Soprano 1, Soprano 2, Descant' : 'Oboe 1, Oboe 2, Cor anglais';

  function changeParts(selectedParts: string[]): void {
    partsField.onChange(selectedParts);
    // A file that moves from the oboes to the clarinets must not stay named "Oboe 2".
    const hasOriginalPart = assignment?.parts.some((part) => selectedParts.includes(part));
    if (!hasOriginalPart && labelField.value === assignment?.label) labelField.onChange('');
  }

  return (
    <FormSheet title={title} onClose={onClose} form={form} submitLabel="Done">
      {children}
      <Column gap="none">
        <MultiChoiceField
          label="Parts"
          options={toNameOptions(parts)}
          {...partsField}
          onChange={changeParts}
        />
        <Column align="flex-start">
          <Button
            variant="link"
            label={hasAllParts ? 'Clear all' : 'Select all'}
            onPress={() => changeParts(hasAllParts ? [] : partNames)}
          />
        </Column>
      </Column>
      <TextField
        label="Name (optional)"
        hint={`For a part with several files: ${exampleNames}.`}
        {...labelField}
      />
    </FormSheet>
  );
}
