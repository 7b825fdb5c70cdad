import { MAX_MOVEMENT_COUNT, movementInputSchema } from '@ripieno/core/contracts/repertoire';
import type { Movement } from '@ripieno/core/contracts/works';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { ListRow } from '../../components/ListRow';
import { FormSheet } from '../../components/overlays/FormSheet';
import { ReorderList } from '../../components/ReorderList';
import { type FieldBinding, useSchemaForm } from '../../hooks/useSchemaForm';
import { formatLength } from '../works/labels';
import { minutesTextSchema } from './minutesText';

interface MovementSheetProps {
  /** Undefined for a new movement. */
  movement: Movement | undefined;
  /** Receives nothing when the movement is removed. */
  onReplace: (...movements: Movement[]) => void;
  onClose: () => void;
}

function MovementSheet({ movement, onReplace, onClose }: MovementSheetProps): ReactNode {
  const form = useSchemaForm({
    schema: movementInputSchema.extend({ durationMinutes: minutesTextSchema }),
    defaultValues: {
      title: movement?.title ?? '',
      durationMinutes: String(movement?.durationMinutes ?? ''),
    },
    onSubmit: (savedMovement) => onReplace(savedMovement),
  });
  return (
    <FormSheet
      title={movement ? 'Edit movement' : 'New movement'}
      form={form}
      submitLabel="Done"
      onClose={onClose}
    >
      <TextField
        label="Movement"
        autoFocus={!movement}
        autoCorrect={false}
        {...form.bindField('title')}
      />
      <TextField label="Minutes" inputMode="numeric" {...form.bindField('durationMinutes')} />
      {movement && <Button variant="danger" label="Remove movement" onPress={() => onReplace()} />}
    </FormSheet>
  );
}

export function MovementsEditor({
  value: movements,
  onChange,
}: FieldBinding<Movement[]>): ReactNode {
  /** One past the last index while a movement is being added. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  // A concerto can have two movements called "Allegro".
  const rows = movements.map((movement) => {
    const sameTitleMovements = movements.filter(({ title }) => title === movement.title);
    return { movement, key: `${sameTitleMovements.indexOf(movement)} ${movement.title}` };
  });

  function replaceMovement(index: number, replacements: Movement[]): void {
    onChange([...movements.slice(0, index), ...replacements, ...movements.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <Card>
      {movements.length > 0 && (
        <ReorderList
          items={rows}
          getKey={({ key }) => key}
          getLabel={({ movement }) => movement.title}
          onReorder={(reorderedRows) => onChange(reorderedRows.map(({ movement }) => movement))}
          renderItem={({ movement }, index) => (
            <ListRow
              title={movement.title}
              subtitle={formatLength(movement)}
              trailing={false}
              onPress={() => setEditedIndex(index)}
            />
          )}
        />
      )}
      <Button
        variant="secondary"
        icon="add"
        label="Add a movement"
        isDisabled={movements.length >= MAX_MOVEMENT_COUNT}
        onPress={() => setEditedIndex(movements.length)}
      />
      {editedIndex !== null && (
        <MovementSheet
          movement={movements[editedIndex]}
          onReplace={(...replacements) => replaceMovement(editedIndex, replacements)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}
