import { type Marker, markerSchema } from '@ripieno/core/contracts/stage';
import { listPlayedParts } from '@ripieno/core/music/lineup';
import { getTextMarkerWidth, MARKER_NAMES } from '@ripieno/core/music/stage/markers';
import { type MarkerChanges, updateMarker } from '@ripieno/core/music/stage/operations';
import { joinDetails } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { toNameOptions } from '../../components/fields/option';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getSelectionTitle } from './labels';
import { createLengthTextSchema, formatSizeValues, SizeFields } from './SizeFields';
import type { EditorProps } from './useStageEditor';

const seatFormSchema = markerSchema.pick({ userId: true, part: true, label: true });
const fixtureFormSchema = z.object({
  label: markerSchema.shape.label,
  width: createLengthTextSchema(markerSchema.shape.width),
  depth: createLengthTextSchema(markerSchema.shape.depth),
});
const textFormSchema = fixtureFormSchema.extend({
  label: markerSchema.shape.label.min(1, 'Enter the text to show.'),
});

interface MarkerFormProps extends EditorProps {
  marker: Marker;
  onSubmit: (values: MarkerChanges) => void;
  onClose: () => void;
}

function SeatSheet({
  editor: { concert, seats },
  marker,
  onSubmit,
  onClose,
}: MarkerFormProps): ReactNode {
  const form = useSchemaForm({
    schema: seatFormSchema,
    defaultValues: { userId: marker.userId, part: marker.part, label: marker.label },
    onSubmit,
  });
  const playerField = form.bindField('userId');
  const partField = form.bindField('part');
  const players = concert.players
    .map(({ userId, displayName, part }) => ({
      userId,
      displayName,
      part: listPlayedParts(concert, userId)[0] ?? part,
      isSeated: seats.some((seat) => seat.userId === userId && seat.id !== marker.id),
    }))
    .sort((first, second) => Number(first.isSeated) - Number(second.isSeated));
  const chosenPlayer = players.find(({ userId }) => userId === playerField.value);

  function choosePlayer(userId: string | null): void {
    playerField.onChange(userId);
    const part = players.find((player) => player.userId === userId)?.part;
    if (part) partField.onChange(part);
  }

  return (
    <FormSheet title="Label this seat" onClose={onClose} form={form} submitLabel="Done">
      <SelectField<string | null>
        label="Player"
        hint={chosenPlayer?.isSeated ? 'Their other seat becomes empty.' : undefined}
        options={[
          { value: null, label: 'Nobody' },
          ...players.map(({ userId, displayName, part, isSeated }) => ({
            value: userId,
            label: displayName,
            detail: joinDetails(part, isSeated && 'has a seat'),
          })),
        ]}
        value={playerField.value}
        onChange={choosePlayer}
      />
      <SelectField<string | null>
        label="Part"
        options={[{ value: null, label: 'No part' }, ...toNameOptions(concert.parts)]}
        {...partField}
      />
      <TextField
        label="Note"
        hint="For example “Soloist” or “High stool”."
        {...form.bindField('label')}
      />
    </FormSheet>
  );
}

function FixtureSheet({ marker, onSubmit, onClose }: MarkerFormProps): ReactNode {
  const isText = marker.kind === 'text';
  const form = useSchemaForm({
    schema: isText ? textFormSchema : fixtureFormSchema,
    defaultValues: { label: marker.label, ...formatSizeValues(marker) },
    onSubmit: (values) =>
      onSubmit(isText ? { ...values, width: getTextMarkerWidth(values.label) } : values),
  });
  return (
    <FormSheet title={MARKER_NAMES[marker.kind]} onClose={onClose} form={form} submitLabel="Done">
      <TextField label="Label" autoFocus={isText} {...form.bindField('label')} />
      {!isText && <SizeFields width={form.bindField('width')} depth={form.bindField('depth')} />}
    </FormSheet>
  );
}

export function MarkerSheet({ editor, marker }: EditorProps & { marker: Marker }): ReactNode {
  const [initialMarker] = useState(marker);
  const closeSheet = (): void => editor.setMode('select');

  // Only edited fields are saved, so that another manager's change to the others survives.
  function saveValues(values: MarkerChanges): void {
    const changes = Object.fromEntries(
      Object.entries(values).filter(
        ([field, value]) => value !== initialMarker[field as keyof Marker],
      ),
    );
    const description = `labelling ${getSelectionTitle([marker], editor.seats)}`;
    editor.commitPlan(updateMarker(editor.plan, marker.id, changes), description);
    closeSheet();
  }

  const Form = marker.kind === 'seat' ? SeatSheet : FixtureSheet;
  return <Form editor={editor} marker={initialMarker} onSubmit={saveValues} onClose={closeSheet} />;
}
