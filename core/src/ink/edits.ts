import type { InkEdit, Stroke } from '../contracts/annotations';

/** What `edit` makes of each stroke id: its content, or null when erased. Erasing prevails. */
export function listStrokeChanges({ add = [], erase = [] }: InkEdit): Map<string, Stroke | null> {
  const changes = new Map<string, Stroke | null>();
  for (const stroke of add) changes.set(stroke.id, stroke);
  for (const strokeId of erase) changes.set(strokeId, null);
  return changes;
}

/** Applies `edits`, oldest first. Applying an edit twice has the effect of applying it once. */
export function applyInkEdits(strokes: Stroke[], edits: InkEdit[]): Stroke[] {
  if (edits.length === 0) return strokes;
  const strokesById = new Map(strokes.map((stroke) => [stroke.id, stroke]));
  for (const edit of edits) {
    for (const [strokeId, stroke] of listStrokeChanges(edit)) {
      if (stroke) strokesById.set(strokeId, stroke);
      else strokesById.delete(strokeId);
    }
  }
  return [...strokesById.values()];
}
