import type { Part } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldNotes';

interface PartFieldProps extends FieldProps {
  parts: Part[];
  value: string | null | undefined;
  onChange: (part: string | null) => void;
}

/** One part of a group's list, or none. */
export function PartField({ parts, ...fieldProps }: PartFieldProps): ReactNode {
  const options = [
    ...parts.map(({ name }) => ({ value: name, label: name })),
    { value: null, label: 'No part yet' },
  ];
  return <ChoiceField options={options} {...fieldProps} />;
}
