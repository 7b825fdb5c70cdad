import { useEffect } from 'react';
import { closeConfirmation } from '../components/overlays/confirm';
import { hideToast } from '../components/overlays/toast';
import { usePushGateway } from '../ports/pushGateway';
import { useSessionStore } from '../stores/session';

/** On sign-out, removes the account's overlays, reminders and notifications. */
export function useSignOutCleanup(): void {
  const pushGateway = usePushGateway();
  useEffect(
    () => () => {
      // Android also unmounts the app when it closes the activity; reminders must outlive that.
      if (useSessionStore.getState().credentials) return;
      closeConfirmation(false);
      hideToast();
      void pushGateway.scheduleReminders([]);
      void pushGateway.dismissNotifications();
    },
    [pushGateway],
  );
}
