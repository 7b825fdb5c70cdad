import type { Player } from '@ripieno/core/contracts/chairs';
import type { Marker, MarkerKind } from '@ripieno/core/contracts/stage';
import { getCentroid, type Point, snapToGrid } from '@ripieno/core/music/stage/geometry';
import {
  createMarker,
  findMarkerAt,
  isSeat,
  MARKER_NAMES,
} from '@ripieno/core/music/stage/markers';
import {
  addMarker,
  findFreePoint,
  getStageCentre,
  moveMarkers,
  swapSeats,
  updateMarker,
} from '@ripieno/core/music/stage/operations';
import type { StagePlan } from '@ripieno/core/music/stage/plan';
import { createPlayerSeat, seatPlayers } from '@ripieno/core/music/stage/seatPlayers';
import { randomUUID } from 'expo-crypto';
import type { MarkerDrop } from './canvas/useCanvasGesture';
import { getSelectionTitle } from './labels';
import type { StageEditorState } from './useStageEditor';

function commitAndSelect(
  editor: StageEditorState,
  plan: StagePlan,
  description: string,
  isSelected: (marker: Marker) => boolean,
): void {
  editor.commitPlan(plan, description);
  editor.selectMarkers(plan.markers.filter(isSelected));
}

function applySnap({ snapsToGrid }: StageEditorState, point: Point): Point {
  return snapsToGrid ? snapToGrid(point) : point;
}

export function commitMove(editor: StageEditorState, markers: Marker[], offset: Point): void {
  const ids = markers.map(({ id }) => id);
  const description = `moving ${getSelectionTitle(markers, editor.seats)}`;
  commitAndSelect(editor, moveMarkers(editor.plan, ids, offset), description, ({ id }) =>
    ids.includes(id),
  );
}

function commitSwap(editor: StageEditorState, seat: Marker, otherSeat: Marker): void {
  const titles = [seat, otherSeat].map((marker) => getSelectionTitle([marker], editor.seats));
  const plan = swapSeats(editor.plan, seat, otherSeat);
  commitAndSelect(editor, plan, `swapping ${titles.join(' and ')}`, ({ id }) => id === seat.id);
}

/** Selects a marker or, in swap mode, exchanges it with the selected seat. */
export function chooseMarker(editor: StageEditorState, markerId: string | undefined): void {
  const marker = editor.plan.markers.find(({ id }) => id === markerId);
  const [selected] = editor.selection;
  if (editor.mode !== 'swap') editor.selectMarkers(marker ? [marker] : []);
  else if (selected && marker && isSeat(marker)) commitSwap(editor, selected, marker);
}

export function handleStageTap(
  editor: StageEditorState,
  markerId: string | undefined,
  point: Point,
): void {
  if (editor.mode !== 'move') return chooseMarker(editor, markerId);
  const target = applySnap(editor, point);
  const centre = getCentroid(editor.selection);
  commitMove(editor, editor.selection, { x: target.x - centre.x, y: target.y - centre.y });
}

/** A single seat that lands on another exchanges with it; anything else moves. */
export function handleMarkerDrop(
  editor: StageEditorState,
  { markerIds, offset }: MarkerDrop,
): void {
  const markers = editor.plan.markers.filter(({ id }) => markerIds.includes(id));
  const [marker] = markers;
  if (!marker) return;
  const otherSeats = editor.seats.filter(({ id }) => id !== marker.id);
  const target = findMarkerAt(otherSeats, { x: marker.x + offset.x, y: marker.y + offset.y }, 0);
  if (target && markers.length === 1 && isSeat(marker)) commitSwap(editor, marker, target);
  else commitMove(editor, markers, offset);
}

/** Without `point`, the marker goes on free floor near the middle of the stage. */
export function insertMarker(editor: StageEditorState, kind: MarkerKind, point?: Point): void {
  const { plan } = editor;
  const marker = createMarker(randomUUID(), kind, applySnap(editor, point ?? getStageCentre(plan)));
  const nextPlan = addMarker(plan, {
    ...marker,
    ...(!point && findFreePoint(plan, marker)),
    label: kind === 'text' ? MARKER_NAMES.text : '',
  });
  commitAndSelect(editor, nextPlan, `adding ${MARKER_NAMES[kind]}`, ({ id }) => id === marker.id);
  if (kind === 'text') editor.setMode('label');
}

function buildPlanWithPlayer(editor: StageEditorState, player: Player, point?: Point): StagePlan {
  const { plan, concert, seats } = editor;
  if (!point) return seatPlayers(plan, concert, [player], randomUUID);
  const seat = findMarkerAt(seats, point, 0);
  if (seat) return updateMarker(plan, seat.id, { userId: player.userId, part: player.part });
  return addMarker(
    plan,
    createPlayerSeat(randomUUID(), player, concert.parts, applySnap(editor, point)),
  );
}

/** Gives `player` the seat at `point`, a new seat there or, without `point`, one in their section. */
export function seatPlayer(editor: StageEditorState, player: Player, point?: Point): void {
  const plan = buildPlanWithPlayer(editor, player, point);
  commitAndSelect(
    editor,
    plan,
    `seating ${player.displayName}`,
    ({ userId }) => userId === player.userId,
  );
}
