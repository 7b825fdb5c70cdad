import type { Group, Part } from '@ripieno/core/contracts/groups';
import { partInputSchema } from '@ripieno/core/contracts/parts';
import { findInstrumentByName, INSTRUMENTS } from '@ripieno/core/music/instruments';
import { formatCount } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import type { Option } from '../../components/fields/option';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMembers } from '../../services/members';
import { createPart, deletePart, updatePart } from '../../services/parts';

const INSTRUMENT_OPTIONS: Option<string | null>[] = [
  { value: null, label: 'Something else' },
  ...INSTRUMENTS.map(({ id, name }) => ({ value: id, label: name })),
];

interface PartSheetProps {
  group: Group;
  /** Undefined for a new part. */
  part?: Part;
  onClose: () => void;
}

function DeletePartSheet({ group, part, onClose }: Required<PartSheetProps>): ReactNode {
  const [replacementId, setReplacementId] = useState<string>();
  const memberCount = (useMembers(group.id).data ?? []).filter(
    (member) => member.part === part.name,
  ).length;
  const options: Option<string | undefined>[] = [
    { value: undefined, label: 'No part for now' },
    ...group.parts
      .filter(({ id }) => id !== part.id)
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Sheet
      title={`Delete ${part.name}?`}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label="Delete part"
            onPress={() => deletePart(group.id, part.id, replacementId).then(onClose)}
          />
          <Button variant="secondary" label="Not now" onPress={onClose} />
        </>
      }
    >
      <Text color="secondary">
        It also leaves any sectional that calls it. Past concerts keep their record of who played
        it.
      </Text>
      {memberCount > 0 && (
        <SelectField
          label={`Move its ${formatCount(memberCount, 'member')} to`}
          options={options}
          value={replacementId}
          onChange={setReplacementId}
        />
      )}
    </Sheet>
  );
}

export function PartSheet({ group, part, onClose }: PartSheetProps): ReactNode {
  const [isDeleting, setDeleting] = useState(false);
  const form = useSchemaForm({
    schema: partInputSchema,
    defaultValues: part ?? { name: '' },
    onSubmit: (input) =>
      (part ? updatePart(group.id, part.id, input) : createPart(group.id, input)).then(onClose),
  });
  const { name, instrument = findInstrumentByName(name)?.id ?? null } = form.values;

  if (part && isDeleting) return <DeletePartSheet group={group} part={part} onClose={onClose} />;
  return (
    <FormSheet
      title={part ? 'Edit part' : 'New part'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        label="Part name"
        hint={part && 'A new name shows on the roster, files and concerts too.'}
        autoFocus={!part}
        {...form.bindField('name')}
      />
      <SelectField
        label="Instrument or voice"
        hint="Used for score order, file names and seating."
        options={INSTRUMENT_OPTIONS}
        {...form.bindField('instrument')}
        value={instrument}
      />
      {part && <Button variant="danger" label="Delete" onPress={() => setDeleting(true)} />}
    </FormSheet>
  );
}
