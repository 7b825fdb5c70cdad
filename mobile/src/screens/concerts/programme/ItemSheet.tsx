import { useNavigation } from '@react-navigation/native';
import type { Concert, ConcertItem } from '@ripieno/core/contracts/concerts';
import { MAX_SOLOISTS, programmeItemFieldsSchema } from '@ripieno/core/contracts/programmes';
import { formatDuration } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Button } from '../../../components/Button';
import { OptionRow } from '../../../components/fields/OptionRow';
import { SwitchField } from '../../../components/fields/SwitchField';
import { TextField } from '../../../components/fields/TextField';
import { confirmAction } from '../../../components/overlays/confirm';
import { FormSheet } from '../../../components/overlays/FormSheet';
import { RoundButton } from '../../../components/RoundButton';
import { Column, Row } from '../../../components/Stack';
import { type FieldBinding, type SchemaForm, useSchemaForm } from '../../../hooks/useSchemaForm';
import { removeProgrammeItem, updateProgrammeItem } from '../../../services/concerts';
import { minutesTextSchema } from '../../repertoire/minutesText';
import { getItemLabel } from '../labels';

const itemFormSchema = programmeItemFieldsSchema.extend({ durationMinutes: minutesTextSchema });

function MovementsField({
  item,
  value,
  onChange,
}: FieldBinding<string[]> & { item: ConcertItem }): ReactNode {
  const titles = item.availableMovements.map(({ title }) => title);
  const toggleMovement = (toggled: string): void =>
    onChange(
      titles.filter((title) =>
        title === toggled ? !value.includes(title) : value.includes(title),
      ),
    );
  return (
    <Column gap="none" role="group" aria-label="Movements">
      <OptionRow
        role="checkbox"
        label="The whole work"
        isSelected={value.length === 0}
        onPress={() => onChange([])}
      />
      {item.availableMovements.map(({ title, durationMinutes }) => (
        <OptionRow
          key={title}
          role="checkbox"
          label={title}
          detail={durationMinutes ? formatDuration(durationMinutes) : undefined}
          isSelected={value.includes(title)}
          onPress={() => toggleMovement(title)}
        />
      ))}
    </Column>
  );
}

function SoloistFields({ form }: { form: SchemaForm<z.input<typeof itemFormSchema>> }): ReactNode {
  const { value: soloists, onChange } = form.bindField('soloists');
  const bindSoloist = (index: number, field: 'name' | 'role'): FieldBinding<string> => ({
    value: soloists[index]?.[field] ?? '',
    error: form.bindField(`soloists.${index}.${field}`).error,
    onChange: (text) =>
      onChange(
        soloists.map((soloist, otherIndex) =>
          otherIndex === index ? { ...soloist, [field]: text } : soloist,
        ),
      ),
  });
  return (
    <>
      {soloists.map((_soloist, index) => (
        <Row key={index}>
          <Column gap="sm" fills>
            <TextField
              label={`Soloist ${index + 1}`}
              autoCapitalize="words"
              {...bindSoloist(index, 'name')}
            />
            <TextField
              label={`Voice or instrument ${index + 1}`}
              autoCapitalize="none"
              {...bindSoloist(index, 'role')}
            />
          </Column>
          <RoundButton
            icon="close"
            label={`Remove soloist ${index + 1}`}
            surface="card"
            onPress={() => onChange(soloists.filter((_other, otherIndex) => otherIndex !== index))}
          />
        </Row>
      ))}
      {soloists.length < MAX_SOLOISTS && (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label="Add a soloist"
          onPress={() => onChange([...soloists, { name: '', role: '' }])}
        />
      )}
    </>
  );
}

interface ItemSheetProps {
  concert: Concert;
  item: ConcertItem;
  onClose: () => void;
}

export function ItemSheet({ concert, item, onClose }: ItemSheetProps): ReactNode {
  const navigation = useNavigation();
  const { work, movements, soloists, isEncore } = item;
  const form = useSchemaForm({
    schema: itemFormSchema,
    defaultValues: {
      movements,
      soloists,
      isEncore,
      durationMinutes: String(item.customDurationMinutes ?? ''),
    },
    async onSubmit(update) {
      await updateProgrammeItem(concert.id, item.id, update);
      onClose();
    },
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      !work ||
      (await confirmAction({
        title: `Remove ${getItemLabel(item)}?`,
        message:
          'Its chairs and soloists for this concert go with it. The work and its files stay in your repertoire.',
        confirmLabel: 'Remove work',
      }));
    if (isConfirmed) await removeProgrammeItem(concert.id, item.id);
  }

  function editRepertoireEntry(workId: string): void {
    onClose();
    navigation.navigate('RepertoireForm', { groupId: concert.groupId, workId });
  }

  const isUntimed = item.durationMinutes === null;
  const hasMovements = item.availableMovements.length > 0 || movements.length > 0;
  return (
    <FormSheet title={getItemLabel(item)} form={form} submitLabel="Save" onClose={onClose}>
      {hasMovements && <MovementsField item={item} {...form.bindField('movements')} />}
      <TextField
        label="Length in minutes"
        inputMode="numeric"
        autoFocus={isUntimed && !hasMovements}
        hint={
          work && !isUntimed ? 'Leave it empty to use the length in your repertoire.' : undefined
        }
        {...form.bindField('durationMinutes')}
      />
      {work && (
        <>
          <SwitchField
            label="Encore"
            hint="Marked as the encore wherever the programme is shown."
            {...form.bindField('isEncore')}
          />
          <SoloistFields form={form} />
          {!hasMovements && !form.isDirty && (
            <Button
              variant="secondary"
              icon="list-outline"
              label="List its movements"
              onPress={() => editRepertoireEntry(work.id)}
            />
          )}
        </>
      )}
      <Button variant="danger" label="Remove from programme" onPress={confirmRemoval} />
    </FormSheet>
  );
}
