import type { Group } from '@ripieno/core/contracts/groups';
import { type ReactNode, useEffect } from 'react';
import { preloadPdfRenderer } from '../components/pdf/PdfPage';
import { invalidateTopics } from '../offline/queryClient';
import { usePushGateway } from '../ports/pushGateway';
import { RollCallPrefetch } from '../screens/attendance/RollCallPrefetch';
import { ConcertPrefetch } from '../screens/concerts/ConcertPrefetch';
import { useBookmarks } from '../services/bookmarks';
import { useMyDues } from '../services/dues';
import { useEventReminders } from '../services/eventReminders';
import { useEvents } from '../services/events';
import { useMyGroups } from '../services/groups';
import { useMembers } from '../services/members';
import {
  useFormerGroupCleanup,
  useHasCachedScores,
  useScorePrefetch,
} from '../services/offlineScores';
import { registerInstallation } from '../services/profile';
import { useMissedNotifications } from '../services/pushDelivery';
import { startRealtime } from '../services/realtime';
import { useRepertoire } from '../services/repertoire';
import { closeAccount } from '../services/session';
import { useSessionStore } from '../stores/session';
import { useOpenNotification } from './useOpenNotification';
import { useSignOutCleanup } from './useSignOutCleanup';

/** Observes what must open offline, so that it is stored before its screen has been visited. */
function GroupOfflineData({ group }: { group: Group }): ReactNode {
  useEvents(group.id, 'upcoming');
  useMembers(group.id);
  useRepertoire(group.id);
  useScorePrefetch(group.id);
  return (
    <>
      <ConcertPrefetch groupId={group.id} />
      {group.role === 'manager' && <RollCallPrefetch group={group} />}
    </>
  );
}

/** Mounted while a user is signed in. Runs the socket, notifications and offline prefetching. */
export function AccountSync({ token }: { token: string }): ReactNode {
  const pushGateway = usePushGateway();
  const openNotification = useOpenNotification();
  const hasCachedScores = useHasCachedScores();
  const isExpired = useSessionStore((state) => state.isExpired);

  useEventReminders();
  useMissedNotifications();
  useMyDues();
  useFormerGroupCleanup();
  useSignOutCleanup();
  useEffect(() => startRealtime(token, pushGateway), [token, pushGateway]);
  useEffect(() => void registerInstallation(pushGateway), [pushGateway]);
  useEffect(() => pushGateway.onOpen(openNotification), [pushGateway, openNotification]);
  useEffect(() => pushGateway.onReceive(() => void invalidateTopics(['inbox'])), [pushGateway]);
  useEffect(() => {
    // A browser loads its renderer on demand, which would be too late once it is offline.
    if (hasCachedScores) preloadPdfRenderer();
  }, [hasCachedScores]);
  useEffect(() => {
    if (isExpired) void closeAccount();
  }, [isExpired]);
  useBookmarks();

  return useMyGroups().data?.map((group) => <GroupOfflineData key={group.id} group={group} />);
}
