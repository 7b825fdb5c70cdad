import type { Size } from '@ripieno/core/music/stage/geometry';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { TextField } from '../../components/fields/TextField';
import { Column, Row } from '../../components/Stack';
import type { FieldBinding } from '../../hooks/useSchemaForm';

/** Reads a length typed with a decimal point or comma, then applies the contract's `schema`. */
export function createLengthTextSchema(schema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(schema);
}

export function formatSizeValues({ width, depth }: Size): Record<keyof Size, string> {
  return { width: String(width), depth: String(depth) };
}

export function SizeFields({ width, depth }: Record<keyof Size, FieldBinding<string>>): ReactNode {
  return (
    <Row align="flex-start">
      <Column fills>
        <TextField label="Width (m)" inputMode="decimal" {...width} />
      </Column>
      <Column fills>
        <TextField label="Depth (m)" inputMode="decimal" {...depth} />
      </Column>
    </Row>
  );
}
