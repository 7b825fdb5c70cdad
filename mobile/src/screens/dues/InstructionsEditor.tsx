import { paymentInstructionsSchema } from '@ripieno/core/contracts/billing';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { savePaymentInstructions } from '../../services/dues';

interface InstructionsEditorProps {
  groupId: string;
  text: string;
}

function InstructionsSheet({
  groupId,
  text,
  onClose,
}: InstructionsEditorProps & { onClose: () => void }): ReactNode {
  const form = useSchemaForm({
    schema: paymentInstructionsSchema,
    defaultValues: { paymentInstructions: text },
    async onSubmit({ paymentInstructions }) {
      await savePaymentInstructions(groupId, paymentInstructions);
      onClose();
    },
  });
  return (
    <FormSheet title="How to pay" form={form} submitLabel="Save" onClose={onClose}>
      <TextField
        label="Payment instructions"
        hint="Members see this with their dues, and can copy it."
        multiline
        {...form.bindField('paymentInstructions')}
      />
    </FormSheet>
  );
}

export function InstructionsEditor(props: InstructionsEditorProps): ReactNode {
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <SectionHeading
        title="How to pay"
        action={{ label: props.text ? 'Edit' : 'Add', onPress: () => setEditing(true) }}
      />
      <Card>
        <Text color={props.text ? 'primary' : 'secondary'}>
          {props.text ||
            'Tell members where to send their money: bank details, a reference, or who takes cash.'}
        </Text>
      </Card>
      {isEditing && <InstructionsSheet {...props} onClose={() => setEditing(false)} />}
    </>
  );
}
