import { useNavigation } from '@react-navigation/native';
import { applicationInputSchema } from '@ripieno/core/contracts/applications';
import type { Invitation } from '@ripieno/core/contracts/members';
import type { Notice } from '@ripieno/core/contracts/notices';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { listPartOptions } from '../../components/fields/PartField';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { showToast } from '../../components/overlays/toast';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { replaceScreen } from '../../navigation/rootNavigationRef';
import {
  createApplication,
  useApplicationOptions,
  useApplicationStatus,
} from '../../services/applications';
import { useNotice } from '../../services/notices';
import { usePushPermission } from '../../services/pushPermission';

interface ApplicationFormProps {
  groupId: string;
  options: Invitation;
  /** Limits the parts to those that it asks for. */
  notice?: Notice;
}

const loadingHeader = <TitleBar title="Apply" />;

function ApplicationForm({ groupId, options, notice }: ApplicationFormProps): ReactNode {
  const navigation = useNavigation();
  const { requestPermission } = usePushPermission();
  const noticeId = notice?.id ?? null;
  const isPending = useApplicationStatus(groupId, noticeId) === 'pending';
  const defaultPart = notice
    ? (notice.parts.find((name) => name === options.suggestedPart) ?? notice.parts[0])
    : options.suggestedPart;
  const form = useSchemaForm({
    schema: applicationInputSchema,
    defaultValues: { noticeId, part: defaultPart, message: '' },
    async onSubmit(input) {
      await createApplication(groupId, input);
      showToast('Application sent');
      replaceScreen('MyApplications', undefined);
      void requestPermission();
    },
  });
  return (
    <FormFrame
      header={<TitleBar title="Apply" subtitle={options.name} />}
      form={form}
      submitLabel="Send application"
    >
      {isPending && !form.isSubmitting && (
        <Banner
          icon="hourglass-outline"
          message="Your earlier application is waiting for an answer."
          action={{ label: 'View', onPress: () => navigation.navigate('MyApplications') }}
        />
      )}
      <Card>
        {notice ? (
          <ChoiceField
            label="Your part"
            options={notice.parts.map((name) => ({ value: name, label: name }))}
            {...form.bindField('part')}
          />
        ) : (
          <SelectField
            label="Your part"
            options={listPartOptions(options.parts)}
            {...form.bindField('part')}
          />
        )}
        <TextField
          label="Message"
          multiline
          hint="Say a little about your playing. The managers also see your name, instrument and published concerts."
          {...form.bindField('message')}
        />
      </Card>
    </FormFrame>
  );
}

function NoticeApplicationForm({
  noticeId,
  ...formProps
}: ApplicationFormProps & { noticeId: string }): ReactNode {
  return (
    <ResourceGate header={loadingHeader} resource={useNotice(noticeId)}>
      {(notice) => <ApplicationForm {...formProps} notice={notice} />}
    </ResourceGate>
  );
}

export function ApplyScreen({
  groupId,
  noticeId,
}: {
  groupId: string;
  noticeId?: string;
}): ReactNode {
  return (
    <ResourceGate header={loadingHeader} resource={useApplicationOptions(groupId)}>
      {(options) =>
        noticeId ? (
          <NoticeApplicationForm groupId={groupId} noticeId={noticeId} options={options} />
        ) : (
          <ApplicationForm groupId={groupId} options={options} />
        )
      }
    </ResourceGate>
  );
}
