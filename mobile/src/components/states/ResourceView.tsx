import type { ReactNode } from 'react';
import { getErrorMessage, isRefusal, UnreachableError } from '../../api/errors';
import type { Resource } from '../../offline/queries';
import { Placeholder } from './Placeholder';
import { Skeleton } from './Skeleton';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeletonCardCount?: number;
  children: (data: Data) => ReactNode;
}

/** Shows the data, even when stale; without data, the skeleton, error or offline state. */
export function ResourceView<Data>({
  resource,
  skeletonCardCount,
  children,
}: ResourceViewProps<Data>): ReactNode {
  const { data, error, refetch } = resource;
  if (data !== undefined) return children(data);
  if (!error) return <Skeleton cardCount={skeletonCardCount} />;

  if (isRefusal(error))
    return (
      <Placeholder icon="alert-circle-outline" title="Not available" message={error.message} />
    );

  const failure = {
    message: getErrorMessage(error),
    action: { label: 'Try again', onPress: refetch },
  };
  if (error instanceof UnreachableError)
    return <Placeholder icon="cloud-offline-outline" title="You’re offline" {...failure} />;
  return <Placeholder icon="alert-circle-outline" title="This didn’t load" {...failure} />;
}
