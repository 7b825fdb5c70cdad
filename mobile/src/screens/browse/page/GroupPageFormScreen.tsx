import type { GroupPage } from '@ripieno/core/contracts/groupPages';
import type { Part } from '@ripieno/core/contracts/groups';
import { type ReactNode, useState } from 'react';
import { toOptions } from '../../../components/fields/option';
import { ResourceGate } from '../../../components/frames/DetailFrame';
import { FormFrame } from '../../../components/frames/FormFrame';
import { TitleBar } from '../../../components/frames/TitleBar';
import { showToast } from '../../../components/overlays/toast';
import { SectionHeading } from '../../../components/SectionHeading';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { TwoPanes } from '../../../components/TwoPanes';
import { useIsWideWindow } from '../../../hooks/useLayout';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { goBack } from '../../../navigation/rootNavigationRef';
import { useGroupPage } from '../../../services/browse';
import { GroupGate } from '../../groups/GroupGate';
import { AboutCard } from './AboutCard';
import { GroupHero } from './GroupHero';
import { PageFields } from './PageFields';
import { pageFormSchema, previewPage, savePage, toFormValues } from './pageForm';

const TITLE = 'Edit page';
const VIEW_OPTIONS = toOptions({ edit: 'Edit', preview: 'Preview' });

function GroupPageForm({ page, parts }: { page: GroupPage; parts: Part[] }): ReactNode {
  const isWide = useIsWideWindow();
  const [view, setView] = useState<'edit' | 'preview'>('edit');
  const [originalPage] = useState(page);
  const form = useSchemaForm({
    schema: pageFormSchema,
    defaultValues: toFormValues(originalPage),
    async onSubmit(output) {
      await savePage(originalPage, output);
      showToast('Page saved');
      goBack();
    },
  });

  function submitForm(): Promise<void> {
    // A refused value is marked in its field, which the preview would hide.
    setView('edit');
    return form.submit();
  }

  const draft = previewPage(originalPage, form.values);
  const views = {
    edit: <PageFields form={form} parts={parts} />,
    preview: (
      <>
        {isWide && <SectionHeading title="Preview" />}
        <GroupHero page={draft} logo={form.values.logo} cover={form.values.cover} />
        <AboutCard page={draft} />
      </>
    ),
  };
  const header = (
    <>
      <TitleBar title={TITLE} subtitle={page.name} />
      {!isWide && <SegmentedTabs options={VIEW_OPTIONS} value={view} onChange={setView} />}
    </>
  );
  return (
    <FormFrame
      header={header}
      form={{ ...form, submit: submitForm }}
      submitLabel="Save page"
      isWide={isWide}
    >
      {isWide ? (
        <TwoPanes>
          {views.edit}
          {views.preview}
        </TwoPanes>
      ) : (
        views[view]
      )}
    </FormFrame>
  );
}

export function GroupPageFormScreen({ groupId }: { groupId: string }): ReactNode {
  const resource = useGroupPage(groupId);
  return (
    <GroupGate groupId={groupId} title={TITLE} requiresManager>
      {({ parts }) => (
        <ResourceGate header={<TitleBar title={TITLE} />} resource={resource}>
          {(page) => <GroupPageForm page={page} parts={parts} />}
        </ResourceGate>
      )}
    </GroupGate>
  );
}
