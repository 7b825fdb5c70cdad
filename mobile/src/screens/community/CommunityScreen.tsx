import type { ReactNode } from 'react';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { Placeholder } from '../../components/states/Placeholder';
import { TabHeader } from '../../navigation/TabHeader';

export function CommunityScreen(): ReactNode {
  return (
    <ScrollFrame header={<TabHeader title="Community" />}>
      <Placeholder icon="chatbubbles-outline" title="No posts" message="Nobody has posted." />
    </ScrollFrame>
  );
}
