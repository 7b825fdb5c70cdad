import { parseInstrumentation } from '@ripieno/core';
import { instrumentationInputSchema, MAX_SHORTHAND_LENGTH } from '@ripieno/core/contracts/chairs';
import type { Concert, ConcertItem } from '@ripieno/core/contracts/concerts';
import { planSections } from '@ripieno/core/music/sectionPlans';
import type { ParsedInstrumentation } from '@ripieno/core/music/shorthand/types';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { SwitchField } from '../../../components/fields/SwitchField';
import { TextField } from '../../../components/fields/TextField';
import { FormSheet } from '../../../components/overlays/FormSheet';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { saveInstrumentation } from '../../../services/chairs';
import { getItemLabel } from '../labels';
import { SectionSteppers } from './SectionSteppers';

/** The limit bounds the work per keystroke; the form refuses longer text. */
function parseField(text: string): ParsedInstrumentation {
  return parseInstrumentation(text.slice(0, MAX_SHORTHAND_LENGTH));
}

interface InstrumentationSheetProps {
  concert: Concert;
  item: ConcertItem;
  onClose: () => void;
}

/** Shows the chairs that shorthand gives, for correction with steppers before they are saved. */
export function InstrumentationSheet({
  concert,
  item,
  onClose,
}: InstrumentationSheetProps): ReactNode {
  const hasChairs = item.sections.length > 0;
  const form = useSchemaForm({
    schema: instrumentationInputSchema,
    defaultValues: {
      itemIds: [item.id],
      text: item.instrumentation,
      sections: hasChairs
        ? item.sections
        : planSections(parseField(item.instrumentation), concert.parts),
      addsMissingParts: true,
    },
    async onSubmit(input) {
      await saveInstrumentation(concert.id, input);
      onClose();
    },
  });
  const textField = form.bindField('text');
  const sectionsField = form.bindField('sections');
  const { warnings, soloists } = parseField(textField.value);
  const otherEmptyIds = concert.programme
    .filter(({ id, work, sections }) => work && id !== item.id && sections.length === 0)
    .map(({ id }) => id);

  function changeText(text: string): void {
    textField.onChange(text);
    const plans = planSections(parseField(text), concert.parts);
    // Text that gives no chairs is only a note, so the saved chairs stay.
    sectionsField.onChange(plans.length > 0 ? plans : item.sections);
  }

  return (
    <FormSheet
      title={getItemLabel(item)}
      form={form}
      submitLabel="Save instrumentation"
      onClose={onClose}
    >
      <TextField
        label="Shorthand or voicing"
        hint="Paste the publisher’s line, such as 2222/4231/timp/str, or type SSATB."
        autoFocus={!hasChairs && item.instrumentation === ''}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        {...textField}
        onChange={changeText}
      />
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" icon="alert-circle-outline" message={warning} />
      ))}
      {soloists.length > 0 && (
        <Banner
          icon="mic-outline"
          message={`Soloists take no chair: ${soloists.join(', ').toLowerCase()}. Name them under Programme.`}
        />
      )}
      <SectionSteppers concert={concert} {...sectionsField} />
      {otherEmptyIds.length > 0 && sectionsField.value.length > 0 && (
        <SwitchField
          label="Use for the other works too"
          hint={`${formatCount(otherEmptyIds.length, 'work has', 'works have')} no chairs yet.`}
          value={form.values.itemIds.length > 1}
          onChange={(isOn) =>
            form.bindField('itemIds').onChange(isOn ? [item.id, ...otherEmptyIds] : [item.id])
          }
        />
      )}
    </FormSheet>
  );
}
