import type { Concert } from '@ripieno/core/contracts/concerts';
import type { Marker } from '@ripieno/core/contracts/stage';
import { projectPoint } from '@ripieno/core/music/stage/geometry';
import type { StagePlan } from '@ripieno/core/music/stage/plan';
import { listSeats, type Seat } from '@ripieno/core/music/stage/seats';
import { listStageSections, type StageSection } from '@ripieno/core/music/stage/sections';
import { useMemo, useState } from 'react';
import { type StageCanvasState, useStageCanvas } from './canvas/useStageCanvas';
import { type EditHistory, useEditHistory } from './useEditHistory';

/** `move` and `swap` wait for a tap on the stage; `label` shows the selected marker's form. */
type EditorMode = 'select' | 'move' | 'swap' | 'label';

export interface StageEditorState extends EditHistory {
  concert: Concert;
  plan: StagePlan;
  seats: Seat[];
  sections: StageSection[];
  canvas: StageCanvasState;
  /** One marker, or all the seats of one part. */
  selection: Marker[];
  selectMarkers: (markers: Marker[]) => void;
  mode: EditorMode;
  setMode: (mode: EditorMode) => void;
  snapsToGrid: boolean;
  setSnapsToGrid: (snapsToGrid: boolean) => void;
}

export interface EditorProps {
  editor: StageEditorState;
}

export function useStageEditor(concert: Concert, plan: StagePlan): StageEditorState {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [mode, setMode] = useState<EditorMode>('select');
  const [snapsToGrid, setSnapsToGrid] = useState(false);
  const seats = useMemo(() => listSeats(plan, concert), [plan, concert]);
  const sections = useMemo(() => listStageSections(concert), [concert]);
  const canvas = useStageCanvas(plan, seats);
  const history = useEditHistory(concert, plan);
  const selection = plan.markers.filter(({ id }) => selectedIds.includes(id));

  return {
    ...history,
    concert,
    plan,
    seats,
    sections,
    canvas,
    selection,
    selectMarkers(markers) {
      setSelectedIds(markers.map(({ id }) => id));
      setMode('select');
      const [marker] = markers;
      if (marker && markers.length === 1) {
        canvas.viewport.revealPoint(projectPoint(marker, canvas.scene.view));
      }
    },
    mode: selection.length > 0 ? mode : 'select',
    setMode,
    snapsToGrid,
    setSnapsToGrid,
  };
}
