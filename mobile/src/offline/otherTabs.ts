export interface OtherTabs {
  /** Tells the other tabs that device storage holds writes that this tab has not sent. */
  announceUnsentWrites(): void;
  /** Returns an unsubscribe function. */
  onUnsentWrites(listener: () => void): () => void;
  /** Calls `listener` after a sign-in or sign-out in another tab. It replaces an earlier listener. */
  setCredentialsListener(listener: () => void): void;
}

/** Browser tabs share one device storage. A phone runs a single instance of the app. */
export const otherTabs: OtherTabs = {
  announceUnsentWrites: () => undefined,
  onUnsentWrites: () => () => undefined,
  setCredentialsListener: () => undefined,
};
