import {
  type Application,
  type Decision,
  decisionSchema,
} from '@ripieno/core/contracts/applications';
import type { Part } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { listPartOptions } from '../../components/fields/PartField';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { showToast } from '../../components/overlays/toast';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { decideApplication } from '../../services/applications';

interface DecisionSheetProps {
  application: Application;
  status: Decision['status'];
  parts: Part[];
  onClose: () => void;
}

export function DecisionSheet({
  application,
  status,
  parts,
  onClose,
}: DecisionSheetProps): ReactNode {
  const verb = status === 'accepted' ? 'Accept' : 'Decline';
  const form = useSchemaForm({
    schema: decisionSchema,
    defaultValues: { status, part: application.part, reply: '' },
    async onSubmit(decision) {
      await decideApplication(application.id, decision);
      showToast(`${application.displayName} has been told`);
      onClose();
    },
  });
  return (
    <FormSheet
      title={`${verb} ${application.displayName}?`}
      onClose={onClose}
      form={form}
      submitLabel={`${verb} application`}
    >
      {status === 'accepted' && (
        <SelectField
          label="Their part"
          options={listPartOptions(parts)}
          {...form.bindField('part')}
        />
      )}
      <TextField label="Reply (optional)" multiline {...form.bindField('reply')} />
    </FormSheet>
  );
}
