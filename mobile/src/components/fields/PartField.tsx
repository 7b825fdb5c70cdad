import type { Part } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldNotes';
import type { Option } from './option';

interface PartFieldProps extends FieldProps {
  parts: Part[];
  value: string | null | undefined;
  onChange: (part: string | null) => void;
}

export function listPartOptions(parts: Part[]): Option<string | null>[] {
  return [
    ...parts.map(({ name }) => ({ value: name, label: name })),
    { value: null, label: 'No part yet' },
  ];
}

/** One part of a group's list, or none. */
export function PartField({ parts, ...fieldProps }: PartFieldProps): ReactNode {
  return <ChoiceField options={listPartOptions(parts)} {...fieldProps} />;
}
