import type { ReactNode } from 'react';
import type { Resource } from '../../offline/queries';
import { ResourceView } from '../states/ResourceView';
import { ScrollFrame, type ScrollFrameProps } from './ScrollFrame';

interface DetailFrameProps<Data> extends Omit<ScrollFrameProps, 'onRefresh' | 'children'> {
  resource: Resource<Data>;
  children: (data: Data) => ReactNode;
}

/** A scrolling screen about one resource. The footer appears with the data. */
export function DetailFrame<Data>({
  resource,
  children,
  footer,
  ...frameProps
}: DetailFrameProps<Data>): ReactNode {
  return (
    <ScrollFrame
      {...frameProps}
      footer={resource.data !== undefined && footer}
      onRefresh={resource.refetch}
    >
      <ResourceView resource={resource}>{children}</ResourceView>
    </ScrollFrame>
  );
}

/** Shows the loading and error states until `children` can render a frame of their own. */
export function ResourceGate<Data>({
  resource,
  header,
  children,
}: DetailFrameProps<Data>): ReactNode {
  if (resource.data !== undefined) return children(resource.data);
  return (
    <DetailFrame resource={resource} header={header}>
      {children}
    </DetailFrame>
  );
}
