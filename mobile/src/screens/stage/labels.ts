import type { Marker, MarkerKind } from '@ripieno/core/contracts/stage';
import { MARKER_NAMES } from '@ripieno/core/music/stage/markers';
import type { Seat } from '@ripieno/core/music/stage/seats';
import type { IconName } from '../../components/Icon';

export const MARKER_ICONS: Record<MarkerKind, IconName> = {
  seat: 'ellipse-outline',
  podium: 'square',
  piano: 'musical-notes-outline',
  harp: 'musical-note-outline',
  percussion: 'triangle-outline',
  riser: 'layers-outline',
  text: 'text-outline',
};

export function getSeatTitle({ name }: Seat): string {
  return name || 'Empty seat';
}

/** Names one marker, or the section that several seats make up. */
export function getSelectionTitle(markers: Marker[], seats: Seat[]): string {
  const [marker] = markers;
  if (!marker) return '';
  if (markers.length > 1) return marker.part ?? 'Seats';
  const seat = seats.find(({ id }) => id === marker.id);
  return seat ? getSeatTitle(seat) : marker.label || MARKER_NAMES[marker.kind];
}
