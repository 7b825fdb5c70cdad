import { endpoints } from '@ripieno/core';
import { listBookmarks, saveBookmark } from '../services/annotations/bookmarks';
import { saveInkEdit } from '../services/annotations/inkEdits';
import { exportMarkedCopy } from '../services/annotations/markedCopy';
import { listAnnotations, listInkRevisions } from '../services/annotations/readAnnotations';
import { bindEndpoint, type Route } from './route';

export const annotationRoutes: Route[] = [
  bindEndpoint(endpoints.listAnnotations, ({ context, caller, params, query }) =>
    listAnnotations(context, caller.userId, params.partScoreId, query),
  ),
  bindEndpoint(endpoints.saveInkEdit, ({ context, caller, params, body }) =>
    saveInkEdit(context, caller, params, body),
  ),
  bindEndpoint(endpoints.listInkRevisions, ({ context, caller }) =>
    listInkRevisions(context, caller.userId),
  ),
  bindEndpoint(endpoints.exportMarkedCopy, ({ context, caller, params }) =>
    exportMarkedCopy(context, caller, params.partScoreId),
  ),
  bindEndpoint(endpoints.listBookmarks, ({ context, caller }) =>
    listBookmarks(context, caller.userId),
  ),
  bindEndpoint(endpoints.saveBookmark, ({ context, caller, params, body }) =>
    saveBookmark(context, caller, params, body),
  ),
];
