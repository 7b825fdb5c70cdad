import type { Concert } from '@ripieno/core/contracts/concerts';
import type { StagePlan } from '@ripieno/core/music/stage/plan';
import type { Seat } from '@ripieno/core/music/stage/seats';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { printStagePlan } from '../../services/stage';
import { StageCanvas } from './canvas/StageCanvas';
import { useStageCanvas } from './canvas/useStageCanvas';
import { ViewChoice, ZoomButtons } from './canvas/ViewControls';
import { SeatRow } from './SeatRow';

const SHEET_CANVAS_HEIGHT_RATIO = 0.42;

export interface PlanProps {
  plan: StagePlan;
  seats: Seat[];
  mySeat: Seat | undefined;
}

/** The plan for a member: it zooms and names a tapped seat, but changes nothing. */
export function PlanSheet({
  concert,
  plan,
  seats,
  mySeat,
  onClose,
}: PlanProps & { concert: Concert; onClose: () => void }): ReactNode {
  const canvas = useStageCanvas(plan, seats);
  const [selectedId, setSelectedId] = useState<string>();
  const seat = seats.find(({ id }) => id === selectedId) ?? mySeat;
  const height = useWindowDimensions().height * SHEET_CANVAS_HEIGHT_RATIO;
  return (
    <Sheet
      title="Stage plan"
      onClose={onClose}
      // Outside the sheet's scroll view, which would compete for the pan.
      toolbar={
        <View style={{ height }}>
          <StageCanvas
            canvas={canvas}
            selectedIds={seat ? [seat.id] : []}
            onTap={(markerId) => setSelectedId(markerId)}
          />
        </View>
      }
    >
      <Row gap="xs">
        <Column fills>
          {seat ? (
            <SeatRow seat={seat} />
          ) : (
            <Text color="secondary">Tap a seat to see who has it.</Text>
          )}
        </Column>
        <ZoomButtons canvas={canvas} focus={seat} />
      </Row>
      <ViewChoice canvas={canvas} />
      <Button
        variant="secondary"
        icon="print-outline"
        label="Print stage plan"
        onPress={() => printStagePlan(concert, canvas.scene.view)}
      />
    </Sheet>
  );
}
