import { describeFit } from '@ripieno/core/music/stage/fit';
import { listOverlappingSeats } from '@ripieno/core/music/stage/geometry';
import { countEquipment, formatEquipment } from '@ripieno/core/music/stage/seats';
import { type ReactNode, useMemo } from 'react';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { useStagePlan } from '../../services/stage';
import { useIsOnline } from '../../stores/connection';
import { useUserId } from '../../stores/session';
import type { EditorProps } from './useStageEditor';

function SaveBadge({ editor: { concert } }: EditorProps): ReactNode {
  const { hasUnsentEdits, updatedBy } = useStagePlan(concert.id).data ?? {};
  const isOnline = useIsOnline();
  const userId = useUserId();
  if (hasUnsentEdits) {
    return isOnline ? (
      <Badge icon="sync-outline" label="Saving" />
    ) : (
      <Badge icon="cloud-offline-outline" tone="warning" label="On this device only" />
    );
  }
  if (updatedBy === userId) return <Badge icon="cloud-done-outline" label="Saved" />;
  const author = concert.players.find((player) => player.userId === updatedBy);
  return author && <Badge tone="accent" label={`Last changed by ${author.displayName}`} />;
}

export function PlanStatus({ editor }: EditorProps): ReactNode {
  const { plan, seats } = editor;
  const fit = describeFit(plan);
  const fitTone = plan.stage.isMeasured ? 'positive' : 'neutral';
  const emptyCount = seats.filter(({ name }) => name === '').length;
  const overlapCount = useMemo(() => listOverlappingSeats(plan.markers).length, [plan]);
  return (
    <Row gap="xs" wraps>
      <Badge tone={fit.warning ? 'negative' : fitTone} label={fit.summary} />
      {seats.length > 0 && <Badge label={formatEquipment(countEquipment(seats))} />}
      {emptyCount > 0 && <Badge tone="negative" label={`${emptyCount} empty`} />}
      {overlapCount > 0 && <Badge tone="warning" label={`${overlapCount} overlapping`} />}
      <SaveBadge editor={editor} />
    </Row>
  );
}
