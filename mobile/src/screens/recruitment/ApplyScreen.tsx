import { useNavigation } from '@react-navigation/native';
import { applicationInputSchema } from '@ripieno/core/contracts/applications';
import type { Invitation } from '@ripieno/core/contracts/members';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { PartField } from '../../components/fields/PartField';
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
  useMyApplications,
} from '../../services/applications';
import { useNotice } from '../../services/notices';
import { usePushPermission } from '../../services/pushPermission';

interface ApplicationFormProps {
  groupId: string;
  noticeId: string | null;
  options: Invitation;
}

const loadingHeader = <TitleBar title="Apply" />;

function ApplicationForm({ groupId, noticeId, options }: ApplicationFormProps): ReactNode {
  const navigation = useNavigation();
  const { requestPermission } = usePushPermission();
  const isPending = useMyApplications().data?.some(
    (application) =>
      application.status === 'pending' &&
      application.groupId === groupId &&
      application.noticeId === noticeId,
  );
  const form = useSchemaForm({
    schema: applicationInputSchema,
    defaultValues: { noticeId, part: options.suggestedPart, message: '' },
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
        <PartField label="Your part" parts={options.parts} {...form.bindField('part')} />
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

/** Offers only the parts that the notice asks for. */
function NoticeApplicationForm({
  groupId,
  noticeId,
  options,
}: ApplicationFormProps & { noticeId: string }): ReactNode {
  return (
    <ResourceGate header={loadingHeader} resource={useNotice(noticeId)}>
      {(notice) => (
        <ApplicationForm
          groupId={groupId}
          noticeId={noticeId}
          options={{
            ...options,
            parts: options.parts.filter(({ name }) => notice.parts.includes(name)),
            suggestedPart:
              notice.parts.find((name) => name === options.suggestedPart) ??
              notice.parts[0] ??
              null,
          }}
        />
      )}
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
          <ApplicationForm groupId={groupId} noticeId={null} options={options} />
        )
      }
    </ResourceGate>
  );
}
