import type { Part } from '@ripieno/core/contracts/groups';
import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import { getAssignmentKey, formatScoreName } from '@ripieno/core/music/scoreAssignments';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { hasConflict, type UploadDraft, type UploadDrafts } from '../../services/uploadDrafts';
import { spacing } from '../../theme/tokens';
import { AssignmentSheet } from './AssignmentSheet';
import { formatFileSize } from './labels';
import { PdfPreview } from './PdfPreview';

interface DraftProps {
  draft: UploadDraft;
  uploads: UploadDrafts;
  /** The score that the draft would replace. */
  existingScore: PartScoreSummary | undefined;
}

/** Adds the parts where the label does not say them, as in "Cor anglais (Oboe)". */
function describeAssignment(assignment: UploadDraft['assignment']): string {
  if (!assignment) return 'Choose a part';
  const { parts, label } = assignment;
  if (!label || parts.every((part) => label.includes(part))) return formatScoreName(assignment);
  const defaultName = formatScoreName({ parts, label: '' });
  return label === defaultName ? label : `${label} (${defaultName})`;
}

function renderDraftStatus({ draft, uploads, existingScore }: DraftProps): ReactNode {
  const { state, file } = draft;
  if (state.status === 'uploading') {
    return (
      <ProgressBar
        label={`Uploading ${file.name}`}
        total={1}
        segments={[{ value: state.progress, tone: 'accent' }]}
      />
    );
  }
  if (state.status === 'failed') {
    const retryAction = { label: 'Retry', onPress: () => uploads.uploadDrafts([draft]) };
    const action = uploads.readyDrafts.includes(draft) ? retryAction : undefined;
    return (
      <Banner tone="negative" icon="alert-circle-outline" message={state.message} action={action} />
    );
  }
  if (hasConflict(draft, uploads.drafts)) {
    return (
      <Banner
        tone="warning"
        icon="copy-outline"
        message="Another file here has the same part. Change or name one of them."
      />
    );
  }
  if (!existingScore) return null;
  return (
    <Banner
      icon="swap-horizontal"
      message={`Replaces ${existingScore.fileName}. Everyone’s markings are kept.`}
    />
  );
}

function DraftRow({ onEdit, ...props }: DraftProps & { onEdit: () => void }): ReactNode {
  const { draft, uploads } = props;
  const { state, file, assignment } = draft;
  const status = renderDraftStatus(props);
  const rowProps = {
    title: describeAssignment(assignment),
    subtitle: file.name,
  };
  const isReady = uploads.readyDrafts.includes(draft) && state.status === 'idle';
  return (
    <Column gap="none" style={status !== null && styles.withStatus}>
      {state.status === 'uploading' ? (
        <ListRow
          {...rowProps}
          leading={<IconTile icon="cloud-upload-outline" />}
          trailing={<Badge tone="accent" label={`${Math.round(state.progress * 100)}%`} />}
        />
      ) : (
        <ListRow
          {...rowProps}
          leading={
            isReady ? (
              <IconTile icon="checkmark" tone="positive" />
            ) : (
              <IconTile icon={assignment ? 'alert' : 'help'} tone="warning" />
            )
          }
          trailing={<Icon name="pencil" size={16} color="secondary" />}
          onPress={onEdit}
          accessory={
            <RoundButton
              surface="card"
              icon="close"
              label={`Leave out ${file.name}`}
              onPress={() => uploads.discardDraft(draft)}
            />
          }
        />
      )}
      {status}
    </Column>
  );
}

interface DraftListProps {
  parts: Part[];
  scores: PartScoreSummary[];
  uploads: UploadDrafts;
}

/** The chosen files with their proposed parts, for correction before anything is saved. */
export function DraftList({ parts, scores, uploads }: DraftListProps): ReactNode {
  const [editedDraft, setEditedDraft] = useState<UploadDraft | null>(null);
  const scoresByKey = new Map(scores.map((score) => [getAssignmentKey(score), score]));
  const unassignedCount = uploads.drafts.filter(({ assignment }) => !assignment).length;
  return (
    <>
      <SectionHeading
        title="Check the parts"
        note={
          unassignedCount > 0
            ? `${unassignedCount} to choose`
            : formatCount(uploads.drafts.length, 'file')
        }
      />
      <ListCard>
        {uploads.drafts.map((draft) => (
          <DraftRow
            key={draft.id}
            draft={draft}
            uploads={uploads}
            existingScore={
              draft.assignment ? scoresByKey.get(getAssignmentKey(draft.assignment)) : undefined
            }
            onEdit={() => setEditedDraft(draft)}
          />
        ))}
      </ListCard>
      {editedDraft && (
        <AssignmentSheet
          parts={parts}
          assignment={editedDraft.assignment}
          onSubmit={(assignment) => uploads.assignDraft(editedDraft, assignment)}
          onClose={() => setEditedDraft(null)}
        >
          <PdfPreview uri={editedDraft.file.uri} />
          <Text variant="detail" color="secondary">
            {joinDetails(
              editedDraft.file.name,
              editedDraft.file.size !== undefined && formatFileSize(editedDraft.file.size),
            )}
          </Text>
        </AssignmentSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ withStatus: { paddingBottom: spacing.md } });
