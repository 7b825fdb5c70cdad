import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type {
  LibraryWork,
  PartScoreSummary,
  ScoreAssignment,
} from '@ripieno/core/contracts/scores';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { showToast } from '../../components/overlays/toast';
import { SectionHeading } from '../../components/SectionHeading';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { pickPdfs, useLibraryWorks, usePartScores } from '../../services/library';
import { type UploadDrafts, useUploadDrafts } from '../../services/uploadDrafts';
import { listMissingParts } from './coverage';
import { DraftList } from './DraftList';
import { DropZone } from './DropZone';
import { ManagedScoreList, RemovedScoreList } from './ManagedScoreList';
import { WorkScoresView } from './WorkScoresView';
import { WorkTitleBar } from './WorkTitleBar';

function UploadButton({ uploads }: { uploads: UploadDrafts }): ReactNode {
  const { readyDrafts, uploadingCount, uploadDrafts } = uploads;

  async function uploadReadyDrafts(): Promise<void> {
    const savedCount = await uploadDrafts(readyDrafts);
    if (savedCount > 0) showToast(`${formatCount(savedCount, 'file')} uploaded.`);
  }

  return (
    <Button
      label={
        uploadingCount > 0
          ? `Uploading, ${uploadingCount} to go`
          : `Upload ${formatCount(readyDrafts.length, 'file')}`
      }
      isBusy={uploadingCount > 0}
      onPress={uploadReadyDrafts}
    />
  );
}

interface MissingPartsProps {
  group: Group;
  work: LibraryWork;
  onChooseFile: (assignment: ScoreAssignment) => Promise<void>;
}

function MissingParts({ group, work, onChooseFile }: MissingPartsProps): ReactNode {
  const navigation = useNavigation();
  const partNames = listMissingParts(work, group.parts);
  if (partNames.length === 0) return null;
  const editAction = {
    label: 'Edit instrumentation',
    onPress: () => navigation.navigate('RepertoireForm', { groupId: group.id, workId: work.id }),
  };
  return (
    <>
      <SectionHeading title="Missing" action={work.hasChairs ? undefined : editAction} />
      <ChipRow>
        {partNames.map((name) => (
          <Chip
            key={name}
            label={name}
            icon="add"
            onPress={() => onChooseFile({ parts: [name], label: '' })}
          />
        ))}
      </ChipRow>
    </>
  );
}

/** A manager's view of one work's files. */
export function WorkFilesEditor({ group, workId }: { group: Group; workId: string }): ReactNode {
  const scores = usePartScores(group.id, workId, 'all');
  const work = useLibraryWorks(group.id).data?.find(({ id }) => id === workId);
  const uploads = useUploadDrafts(group, workId);
  const hasDrafts = uploads.drafts.length > 0;

  useDiscardConfirmation(hasDrafts);

  async function chooseFile(assignment: ScoreAssignment): Promise<void> {
    uploads.addFiles(await pickPdfs({ multiple: false }), assignment);
  }

  function renderContent(allScores: PartScoreSummary[]): ReactNode {
    const currentScores = allScores.filter((score) => !score.isRemoved);
    return (
      <>
        {hasDrafts && <DraftList parts={group.parts} scores={currentScores} uploads={uploads} />}
        <DropZone hasDrafts={hasDrafts} onAddFiles={uploads.addFiles} />
        {!hasDrafts && (
          <>
            {work && <MissingParts group={group} work={work} onChooseFile={chooseFile} />}
            <ManagedScoreList group={group} scores={currentScores} onChooseFile={chooseFile} />
            <RemovedScoreList scores={allScores.filter((score) => score.isRemoved)} />
          </>
        )}
      </>
    );
  }

  return (
    <ScrollFrame
      header={<WorkTitleBar groupId={group.id} workId={workId} work={work} />}
      footer={
        uploads.readyDrafts.length + uploads.uploadingCount > 0 && (
          <UploadButton uploads={uploads} />
        )
      }
      onRefresh={scores.refetch}
    >
      <WorkScoresView group={group} workId={workId} resource={scores}>
        {renderContent}
      </WorkScoresView>
    </ScrollFrame>
  );
}
