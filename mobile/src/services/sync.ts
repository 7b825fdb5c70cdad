import { useShallow } from 'zustand/react/shallow';
import { invalidateTopics } from '../offline/queryClient';
import { type QueuedWrite, useQueueStore } from '../offline/queueStore';

export { dismissRefusedWrite } from '../offline/writeQueue';

interface SyncStatus {
  pendingCount: number;
  refusedCount: number;
  isStorageFull: boolean;
}

export function useSyncStatus(): SyncStatus {
  return useQueueStore(
    useShallow(({ pendingWrites, refusedWrites, isStorageFull }) => ({
      pendingCount: pendingWrites.length,
      refusedCount: refusedWrites.length,
      isStorageFull,
    })),
  );
}

export function useRefusedWrites(): QueuedWrite[] {
  return useQueueStore((state) => state.refusedWrites);
}

export function refreshAll(): Promise<void> {
  return invalidateTopics();
}
