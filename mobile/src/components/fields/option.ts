export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

/** Turns `{ yes: 'Yes' }` into `[{ value: 'yes', label: 'Yes' }]`. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** For records that are identified by their name, such as parts. */
export function toNameOptions(records: readonly { name: string }[]): Option<string>[] {
  return records.map(({ name }) => ({ value: name, label: name }));
}
