import { type StageLayoutSummary, stageSchema } from '@ripieno/core/contracts/stage';
import { formatSize } from '@ripieno/core/music/stage/geometry';
import { copyPlan } from '@ripieno/core/music/stage/seatPlayers';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { ListCard } from '../../components/Card';
import { SwitchField } from '../../components/fields/SwitchField';
import { ListRow } from '../../components/ListRow';
import { FormSheet } from '../../components/overlays/FormSheet';
import { Sheet } from '../../components/overlays/Sheet';
import { ResourceView } from '../../components/states/ResourceView';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { fetchStagePlan, useStageLayouts } from '../../services/stage';
import { createLengthTextSchema, formatSizeValues, SizeFields } from './SizeFields';
import type { EditorProps } from './useStageEditor';

const sizeFormSchema = z.object({
  width: createLengthTextSchema(stageSchema.shape.width),
  depth: createLengthTextSchema(stageSchema.shape.depth),
});

type SheetProps = EditorProps & { onClose: () => void };

function StageSizeSheet({ editor: { plan, commitPlan }, onClose }: SheetProps): ReactNode {
  const form = useSchemaForm({
    schema: sizeFormSchema,
    defaultValues: formatSizeValues(plan.stage),
    onSubmit(size) {
      const stage = { ...plan.stage, ...size, isMeasured: true };
      commitPlan({ ...plan, stage }, `setting the stage to ${formatSize(size)}`);
      onClose();
    },
  });
  return (
    <FormSheet title="Stage size" onClose={onClose} form={form} submitLabel="Done">
      <Text color="secondary">
        Measure the width along the front edge, and the depth from there to the back. “Seat
        everyone” then closes up the rows to fit, and tells you if it can’t.
      </Text>
      <SizeFields width={form.bindField('width')} depth={form.bindField('depth')} />
    </FormSheet>
  );
}

function CopyPlanSheet({ editor: { concert, plan, commitPlan }, onClose }: SheetProps): ReactNode {
  const layouts = useStageLayouts(concert.groupId);
  const sources = layouts.data?.filter(({ performanceId }) => performanceId !== concert.id);

  async function copyLayout({ performanceId, title }: StageLayoutSummary): Promise<void> {
    const source = await fetchStagePlan(performanceId);
    commitPlan(copyPlan(source, plan.stage, concert, randomUUID), `copying the plan of ${title}`);
    onClose();
  }

  return (
    <Sheet title="Copy another concert’s plan" onClose={onClose}>
      <Text color="secondary">
        {sources?.length === 0
          ? 'None of your other concerts has a plan yet. Next time, you can start from this one.'
          : 'It replaces this plan, and you can undo it. Those who play again keep their seats, and newcomers take the empty ones.'}
      </Text>
      <ResourceView resource={{ ...layouts, data: sources }} skeletonCardCount={1}>
        {(items) =>
          items.map((layout) => (
            <ListRow
              key={layout.performanceId}
              title={layout.title}
              titleVariant="name"
              subtitle={joinDetails(
                formatDate(layout.date, 'd MMM yyyy'),
                layout.venue,
                formatCount(layout.seatCount, 'seat'),
              )}
              onPress={() => copyLayout(layout)}
            />
          ))
        }
      </ResourceView>
    </Sheet>
  );
}

export function StageSettings({ editor }: EditorProps): ReactNode {
  const { stage } = editor.plan;
  const [openSheet, setOpenSheet] = useState<'size' | 'copy' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListCard>
        <ListRow
          title="Stage size"
          subtitle={stage.isMeasured ? formatSize(stage) : 'Set it to check that everyone fits'}
          onPress={() => setOpenSheet('size')}
        />
        <SwitchField
          label="Snap to grid"
          hint="Steps of 25 cm"
          value={editor.snapsToGrid}
          onChange={editor.setSnapsToGrid}
        />
        <ListRow title="Copy another concert’s plan" onPress={() => setOpenSheet('copy')} />
      </ListCard>
      {openSheet === 'size' && <StageSizeSheet editor={editor} onClose={closeSheet} />}
      {openSheet === 'copy' && <CopyPlanSheet editor={editor} onClose={closeSheet} />}
    </>
  );
}
