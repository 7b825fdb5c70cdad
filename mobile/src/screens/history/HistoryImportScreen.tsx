import type { Group } from '@ripieno/core/contracts/groups';
import type { DateOrder, HistoryPreview } from '@ripieno/core/contracts/history';
import { formatCount } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { showToast } from '../../components/overlays/toast';
import { RoundButton } from '../../components/RoundButton';
import { Skeleton } from '../../components/states/Skeleton';
import { goBack } from '../../navigation/rootNavigationRef';
import {
  type HistoryFile,
  importHistory,
  pickHistoryFile,
  previewHistoryImport,
} from '../../services/history';
import { GroupGate } from '../groups/GroupGate';
import { DateQuestion } from './DateQuestion';
import { ImportInstructions } from './ImportInstructions';
import { ImportPreview } from './ImportPreview';

type ImportStep =
  | { name: 'instructions'; errorMessage?: string }
  | { name: 'reading' }
  | { name: 'preview'; file: HistoryFile; dateOrder?: DateOrder; preview: HistoryPreview };

function HistoryImport({ group }: { group: Group }): ReactNode {
  const [step, setStep] = useState<ImportStep>({ name: 'instructions' });

  async function readFile(file: HistoryFile, dateOrder?: DateOrder): Promise<void> {
    setStep({ name: 'reading' });
    const result = await previewHistoryImport(group.id, file, dateOrder);
    setStep(
      'errorMessage' in result
        ? { name: 'instructions', ...result }
        : { name: 'preview', file, dateOrder, preview: result },
    );
  }

  async function chooseFile(): Promise<void> {
    const file = await pickHistoryFile();
    if (file) await readFile(file);
  }

  if (step.name !== 'preview') {
    const errorMessage = step.name === 'instructions' && step.errorMessage;
    return (
      <ScrollFrame
        header={<TitleBar title="Import history" subtitle={group.name} />}
        footer={
          <>
            {errorMessage ? (
              <Banner tone="negative" icon="alert-circle-outline" message={errorMessage} />
            ) : null}
            <Button
              label="Choose a file"
              icon="document-outline"
              isBusy={step.name === 'reading'}
              onPress={chooseFile}
            />
          </>
        }
      >
        {step.name === 'reading' ? <Skeleton /> : <ImportInstructions groupId={group.id} />}
      </ScrollFrame>
    );
  }

  const { file, dateOrder, preview } = step;
  const header = (
    <TitleBar title="Import history" subtitle={file.name}>
      <RoundButton icon="folder-open-outline" label="Choose another file" onPress={chooseFile} />
    </TitleBar>
  );

  async function importFile(rejectedIndexes: number[]): Promise<void> {
    const addedCount = await importHistory(group.id, file, {
      dateOrder,
      rejectedMatches: rejectedIndexes.join(),
    });
    showToast(`${formatCount(addedCount, 'concert')} added to your history`);
    goBack();
  }

  return preview.dateQuestion ? (
    <ScrollFrame header={header}>
      <DateQuestion question={preview.dateQuestion} onAnswer={(answer) => readFile(file, answer)} />
    </ScrollFrame>
  ) : (
    <ImportPreview
      header={header}
      preview={preview}
      onRefresh={() => readFile(file, dateOrder)}
      onChooseFile={chooseFile}
      onImport={importFile}
    />
  );
}

export function HistoryImportScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Import history" requiresManager>
      {(group) => <HistoryImport group={group} />}
    </GroupGate>
  );
}
