import type { UntypedInput } from '@ripieno/core/contracts/endpoint';

function listLeaves(value: unknown, path: string): [string, unknown][] {
  if (!(value instanceof Object)) return [[path, value]];
  const entries = Object.entries(Array.isArray(value) ? value.slice(0, 1) : value);
  return entries.flatMap(([key, child]) => listLeaves(child, `${path}.${key}`));
}

/** The values of an input by path, such as `body.marks.0.userId`. A list gives only its first item. */
export function flattenInput({
  params = {},
  query = {},
  body = {},
}: UntypedInput): Map<string, unknown> {
  return new Map(
    Object.entries({ params, query, body }).flatMap(([name, value]) => listLeaves(value, name)),
  );
}

/** Returns a copy of `container` that has `value` at `path`. */
export function replaceField(container: object, path: string, value: unknown): object {
  const [key, ...childKeys] = path.split('.');
  const child =
    childKeys.length === 0 ? value : replaceField(container[key] ?? {}, childKeys.join('.'), value);
  return Array.isArray(container)
    ? container.with(Number(key), child)
    : { ...container, [key]: child };
}
