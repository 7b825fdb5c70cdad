import type { ReactNode } from 'react';
import { useRegionNames } from '../../services/regions';
import { SuggestField } from './SuggestField';
import type { TextFieldProps } from './TextField';

/** Offers the country's regions as the user types, and accepts any other text too. */
export function RegionField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <SuggestField
      label="Region"
      autoCapitalize="words"
      autoCorrect={false}
      suggestions={useRegionNames()}
      {...props}
    />
  );
}
