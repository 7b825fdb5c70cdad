import {
  type Marker,
  MAX_MARKER_COUNT,
  type Stage,
  type StageEdit,
  type StageLayout,
} from '../../contracts/stage';

export interface StagePlan {
  stage: Stage;
  markers: Marker[];
}

export const DEFAULT_STAGE: Stage = { width: 12, depth: 8, isMeasured: false, arrangement: null };
export const PLAN_FULL_MESSAGE = `A stage plan holds at most ${MAX_MARKER_COUNT} seats and other items.`;

// The fields of one group change together. Edits to different groups of one record both apply.
type FieldGroups<Value> = (keyof Value)[][];
const STAGE_FIELD_GROUPS: FieldGroups<Stage> = [['width', 'depth', 'isMeasured'], ['arrangement']];
const MARKER_FIELD_GROUPS: FieldGroups<Marker> = [
  ['kind'],
  ['x', 'y'],
  ['width', 'depth'],
  ['rotation'],
  ['label'],
  ['part', 'rank'],
  ['userId'],
];

export function getStagePlan({ stage, seats, fixtures }: StageLayout): StagePlan {
  return { stage, markers: [...fixtures, ...seats] };
}

function areFieldsEqual<Value>(first: Value, second: Value, fields: (keyof Value)[]): boolean {
  return fields.every((field) => first[field] === second[field]);
}

/** A three-way merge. Returns null when `current` and `after` both changed a field group. */
function mergeFields<Value>(
  current: Value,
  { before, after }: { before: Value; after: Value },
  fieldGroups: FieldGroups<Value>,
): Value | null {
  const merged = { ...current };
  for (const fields of fieldGroups) {
    if (areFieldsEqual(before, after, fields)) continue;
    if (!areFieldsEqual(before, current, fields)) return null;
    for (const field of fields) merged[field] = after[field];
  }
  return merged;
}

/** The edit that turns `before` into `after`; null when they are equal. */
export function diffPlans(before: StagePlan, after: StagePlan): StageEdit | null {
  const beforeById = new Map(before.markers.map((marker) => [marker.id, marker]));
  const afterById = new Map(after.markers.map((marker) => [marker.id, marker]));
  const markerFields = MARKER_FIELD_GROUPS.flat();
  const markers = Array.from(new Set([...beforeById.keys(), ...afterById.keys()]))
    .map((id) => ({ before: beforeById.get(id) ?? null, after: afterById.get(id) ?? null }))
    .filter(
      (change) =>
        !change.before ||
        !change.after ||
        !areFieldsEqual(change.before, change.after, markerFields),
    );
  if (!areFieldsEqual(before.stage, after.stage, STAGE_FIELD_GROUPS.flat())) {
    return { stage: { before: before.stage, after: after.stage }, markers };
  }
  return markers.length > 0 ? { markers } : null;
}

export function invertEdit({ stage, markers }: StageEdit): StageEdit {
  return {
    stage: stage && { before: stage.after, after: stage.before },
    markers: markers.map(({ before, after }) => ({ before: after, after: before })),
  };
}

/**
 * Applies all of `edit` or none of it. Returns null when it would overwrite or delete something
 * that its author had not seen, or seat a player twice.
 */
export function applyEdit(plan: StagePlan, edit: StageEdit): StagePlan | null {
  const stage = edit.stage ? mergeFields(plan.stage, edit.stage, STAGE_FIELD_GROUPS) : plan.stage;
  if (!stage) return null;

  const markersById = new Map(plan.markers.map((marker) => [marker.id, marker]));
  for (const { before, after } of edit.markers) {
    const current = markersById.get((before ?? after)?.id ?? '');
    if (before && after) {
      if (current?.kind !== after.kind) return null;
      const merged = mergeFields(current, { before, after }, MARKER_FIELD_GROUPS);
      if (!merged) return null;
      markersById.set(merged.id, merged);
    } else if (after) {
      if (current) return null;
      markersById.set(after.id, after);
    } else if (before && current) {
      if (!areFieldsEqual(before, current, MARKER_FIELD_GROUPS.flat())) return null;
      markersById.delete(current.id);
    }
  }

  const markers = Array.from(markersById.values());
  const userIds = markers.flatMap(({ userId }) => userId ?? []);
  return new Set(userIds).size === userIds.length ? { stage, markers } : null;
}
