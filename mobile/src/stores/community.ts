import { create } from 'zustand';

export const PUBLIC_FEED_ID = 'everyone';

/** The selected feed: a group's id or `PUBLIC_FEED_ID`. The post form sets it too. */
export const useCommunityStore = create<{ feedId: string }>(() => ({ feedId: PUBLIC_FEED_ID }));

export function selectFeed(feedId: string): void {
  useCommunityStore.setState({ feedId });
}
