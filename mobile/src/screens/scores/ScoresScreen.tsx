import type { ReactNode } from 'react';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { Placeholder } from '../../components/states/Placeholder';
import { TabHeader } from '../../navigation/TabHeader';

export function ScoresScreen(): ReactNode {
  return (
    <ScrollFrame header={<TabHeader title="Scores" />}>
      <Placeholder
        icon="musical-notes-outline"
        title="No music"
        message="Your part has no files."
      />
    </ScrollFrame>
  );
}
