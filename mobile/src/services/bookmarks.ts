import { endpoints } from '@ripieno/core';
import type { Bookmark, ScorePage } from '@ripieno/core/contracts/annotations';
import { useMemo } from 'react';
import { createEditStamp } from '../offline/editStamps';
import { useApiQuery } from '../offline/queries';
import { updateCachedResponses } from '../offline/queryClient';
import { usePendingInputs } from '../offline/queueStore';
import { enqueueWrite, type WriteHandler } from '../offline/writeQueue';
import { isSamePage } from './ink';

function setBookmark(bookmarks: Bookmark[], scorePage: ScorePage, name: string | null): Bookmark[] {
  const otherBookmarks = bookmarks.filter((bookmark) => !isSamePage(bookmark, scorePage));
  return name === null ? otherBookmarks : [...otherBookmarks, { ...scorePage, name }];
}

/** The user's bookmarks in all parts, with unsent edits, in page order. */
export function useBookmarks(): Bookmark[] {
  const { data } = useApiQuery(endpoints.listBookmarks, {}, { isStored: true });
  const inputs = usePendingInputs(endpoints.saveBookmark);
  return useMemo(() => {
    let bookmarks = [...(data?.items ?? [])];
    for (const { params, body } of inputs) bookmarks = setBookmark(bookmarks, params, body.name);
    return bookmarks.sort((first, second) => first.page - second.page);
  }, [data, inputs]);
}

/** A null `name` removes the bookmark. `partName` names the part in the "Not saved" list. */
export function saveBookmark(
  { partScoreId, page }: ScorePage,
  name: string | null,
  partName: string,
): void {
  const action = name === null ? 'Removing your bookmark' : `Your bookmark “${name}”`;
  enqueueWrite(
    endpoints.saveBookmark,
    { params: { partScoreId, page }, body: { name, ...createEditStamp() } },
    `${action} on page ${page} of ${partName}`,
  );
}

export const bookmarkWriteHandler: WriteHandler<typeof endpoints.saveBookmark> = {
  endpoint: endpoints.saveBookmark,
  applyResult: ({ params }, { name }) =>
    updateCachedResponses(endpoints.listBookmarks, {}, (response) => ({
      ...response,
      items: setBookmark(response.items, params, name),
    })),
};
