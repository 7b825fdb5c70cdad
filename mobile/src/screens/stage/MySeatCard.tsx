import type { Concert } from '@ripieno/core/contracts/concerts';
import { getBoxSize } from '@ripieno/core/music/stage/geometry';
import { describeNeighbours, describeSeat, listSeats } from '@ripieno/core/music/stage/seats';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useStagePlan } from '../../services/stage';
import { useUserId } from '../../stores/session';
import { StageDrawing } from './canvas/StageDrawing';
import { useStageCanvas } from './canvas/useStageCanvas';
import { type PlanProps, PlanSheet } from './PlanSheet';

const UNSEATED_TEXTS = {
  title: 'You’re not on the plan',
  detail: 'If you’re playing, ask a manager for a seat.',
};
const DECLINED_TEXTS = {
  title: 'You said no to this concert',
  detail: 'If you can come after all, change your answer.',
};

/** A still picture, so that the page scrolls over it. Every seat but the user's desk is faded. */
function PlanPreview({ plan, seats, mySeat }: PlanProps): ReactNode {
  const { scene, viewport } = useStageCanvas(plan, seats);
  const { width, depth } = getBoxSize(scene.bounds);
  const dimmedIds = useMemo(
    () =>
      mySeat &&
      seats.map(({ id }) => id).filter((id) => id !== mySeat.id && id !== mySeat.partnerId),
    [seats, mySeat],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={mySeat ? 'The stage, with your seat ringed' : 'The stage'}
      onLayout={viewport.handleLayout}
      style={{ aspectRatio: Math.max(1, width / depth) }}
    >
      <Column align="center" style={StyleSheet.absoluteFill}>
        {viewport.fitScale > 0 && (
          <StageDrawing
            scene={scene}
            scale={viewport.fitScale}
            dimmedIds={dimmedIds}
            selectedIds={mySeat ? [mySeat.id] : []}
          />
        )}
      </Column>
    </View>
  );
}

/** The user's seat and desk partner on the plan. It renders nothing until the plan has seats. */
export function MySeatCard({ concert }: { concert: Concert }): ReactNode {
  const userId = useUserId();
  const plan = useStagePlan(concert.id).data?.plan;
  const seats = useMemo(() => (plan ? listSeats(plan, concert) : []), [plan, concert]);
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (!plan || seats.length === 0) return null;

  const mySeat = seats.find((seat) => seat.userId === userId && seat.name !== '');
  const myAnswer = concert.players.find((player) => player.userId === userId)?.answer;
  const noSeatTexts = myAnswer === 'no' ? DECLINED_TEXTS : UNSEATED_TEXTS;
  const { title, detail } = mySeat
    ? {
        title: describeSeat(mySeat) || 'Ringed on the plan',
        detail: describeNeighbours(mySeat, seats),
      }
    : noSeatTexts;
  return (
    <Card>
      <Column gap="none">
        <Text variant="overline" color="accent" role="heading">
          Your seat
        </Text>
        <Text variant="subtitle">{title}</Text>
        {detail && (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        )}
      </Column>
      <PlanPreview plan={plan} seats={seats} mySeat={mySeat} />
      <Button
        variant="secondary"
        icon="expand-outline"
        label="Open the plan"
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <PlanSheet
          concert={concert}
          plan={plan}
          seats={seats}
          mySeat={mySeat}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Card>
  );
}
