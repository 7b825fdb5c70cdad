import type { InboxItem } from '../contracts/inbox';

/** The group name to show beside an item's title; null when the title already contains it. */
export function getGroupLabel({
  title,
  groupName,
}: Pick<InboxItem, 'title' | 'groupName'>): string | null {
  return groupName && !title.includes(groupName) ? groupName : null;
}
