import type { ReactNode } from 'react';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { Placeholder } from '../../components/states/Placeholder';
import { TabHeader } from '../../navigation/TabHeader';

export function BrowseScreen(): ReactNode {
  return (
    <ScrollFrame header={<TabHeader title="Browse" />}>
      <Placeholder
        icon="compass-outline"
        title="Nothing to browse"
        message="No concerts have been published."
      />
    </ScrollFrame>
  );
}
