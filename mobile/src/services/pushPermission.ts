import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { type PushGateway, type PushPermission, usePushGateway } from '../ports/pushGateway';

const usePermissionStore = create<{ permission: PushPermission | null }>(() => ({
  permission: null,
}));

async function refreshPermission(pushGateway: PushGateway): Promise<void> {
  usePermissionStore.setState({ permission: await pushGateway.permissionState() });
}

interface PushPermissionControl {
  /** Null until it has been read. */
  permission: PushPermission | null;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission: () => Promise<void>;
}

export function usePushPermission(): PushPermissionControl {
  const pushGateway = usePushGateway();
  const { permission } = usePermissionStore();

  useEffect(() => {
    void refreshPermission(pushGateway);
    // The user may come back from the system's settings.
    const subscription = AppState.addEventListener(
      'change',
      () => void refreshPermission(pushGateway),
    );
    return () => subscription.remove();
  }, [pushGateway]);

  return {
    permission,
    async requestPermission() {
      if (permission !== 'undetermined') return;
      await pushGateway.requestPermission();
      await refreshPermission(pushGateway);
    },
  };
}
