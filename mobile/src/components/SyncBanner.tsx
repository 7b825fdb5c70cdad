import { useNavigation, useRoute } from '@react-navigation/native';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { useSyncStatus } from '../services/sync';
import { useIsOnline } from '../stores/connection';
import { Banner } from './Banner';

/** Shows nothing while the app is online and every write has been accepted. */
export function SyncBanner({ offlineMessage }: { offlineMessage?: string }): ReactNode {
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const { pendingCount, refusedCount, isStorageFull } = useSyncStatus();

  if (isStorageFull) {
    return (
      <Banner
        tone="negative"
        icon="alert-circle-outline"
        message="This device is full. Keep Ripieno open until your changes are sent."
      />
    );
  }
  if (!isOnline) {
    const message =
      offlineMessage ??
      (pendingCount > 0 ? `Offline, ${formatCount(pendingCount, 'change')} waiting` : 'Offline');
    return <Banner tone="onSolid" icon="cloud-offline-outline" message={message} />;
  }
  if (refusedCount === 0 || route.name === 'NotSaved') return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={`${formatCount(refusedCount, 'change')} not saved`}
      action={{ label: 'Review', onPress: () => navigation.navigate('NotSaved') }}
    />
  );
}
