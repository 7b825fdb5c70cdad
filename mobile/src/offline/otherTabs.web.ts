import { STORAGE_KEY } from './credentialStorage.web';
import type { OtherTabs } from './otherTabs';

const channel = new BroadcastChannel('ripieno.unsentWrites');

export const otherTabs: OtherTabs = {
  announceUnsentWrites: () => channel.postMessage(null),
  onUnsentWrites(listener) {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
  setCredentialsListener(listener) {
    // `key` is null when the whole storage was cleared.
    window.onstorage = ({ key }) => {
      if (key === STORAGE_KEY || key === null) listener();
    };
  },
};

// Closing a tab aborts the request that it has in flight.
window.addEventListener('pagehide', () => otherTabs.announceUnsentWrites());
