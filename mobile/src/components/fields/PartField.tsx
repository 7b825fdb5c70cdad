import type { Part } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldNotes';
import { toNameOptions, type Option } from './option';

export const NO_PART_LABEL = 'No part yet';

interface PartFieldProps extends FieldProps {
  parts: Part[];
  value: string | null | undefined;
  onChange: (part: string | null) => void;
}

export function listPartOptions(parts: Part[]): Option<string | null>[] {
  return [...toNameOptions(parts), { value: null, label: NO_PART_LABEL }];
}

/** One part of a group's list, or none. */
export function PartField({ parts, ...fieldProps }: PartFieldProps): ReactNode {
  return <ChoiceField options={listPartOptions(parts)} {...fieldProps} />;
}
