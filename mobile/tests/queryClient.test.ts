import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { invalidateTopics, queryClient } from '../src/offline/queryClient';

test('an invalidation that a second one interrupts resolves only with the new data', async () => {
  const queryKey = [{ topic: 'dues' }];
  const resolvers = [];
  const queryFn = () => new Promise((resolve) => resolvers.push(resolve));
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, initialData: 'old' });
  const unsubscribe = observer.subscribe(() => undefined);

  const dataAfterFirst = invalidateTopics(['dues']).then(() => queryClient.getQueryData(queryKey));
  await waitFor(() => expect(resolvers).toHaveLength(1));
  void invalidateTopics(['dues']);
  await waitFor(() => expect(resolvers).toHaveLength(2));
  resolvers[1]('new');

  expect(await dataAfterFirst).toBe('new');
  unsubscribe();
});
