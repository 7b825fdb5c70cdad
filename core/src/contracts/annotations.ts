import { z } from 'zod';
import { STAMP_NAMES } from '../ink/stamps';
import {
  createPageSchema,
  createRequiredTextSchema,
  editStampSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { MAX_SCORE_PAGES, partScoreParams } from './scores';

export const MAX_STROKE_POINTS = 2000;
/** These two keep a page below the 2 MB that Android stores under one key. */
export const MAX_PAGE_STROKES = 4000;
export const MAX_PAGE_POINTS = 100_000;

const strokeIdSchema = z
  .string()
  .regex(/^[!-~]{1,100}$/, 'A stroke id must be 1 to 100 printable ASCII characters.');

const COORDINATE_CHECK = { error: 'A point must lie on the page, from 0 to 1.', abort: true };
const coordinateSchema = z.number().min(0, COORDINATE_CHECK).max(1, COORDINATE_CHECK);

export const markTextSchema = createRequiredTextSchema(60, 'Enter the text.');

/** A pen line, unless it has one of the optional fields. */
const strokeSchema = z.object({
  id: strokeIdSchema,
  color: z.string().regex(/^#([0-9a-fA-F]{3}){1,2}$/, 'A colour must look like #DC2626.'),
  /** In thousandths of the page's shorter side. For a stamp or text, its height. */
  width: z.number().positive().max(200),
  /** From the top left of the visible page, after crop box and rotation. */
  points: z
    .array(z.tuple([coordinateSchema, coordinateSchema]))
    .min(1)
    .max(MAX_STROKE_POINTS),
  isHighlight: z.boolean().optional(),
  /** A stamp or a text is centred on the first point. */
  stamp: z.enum(STAMP_NAMES).optional(),
  text: markTextSchema.optional(),
});
export type Stroke = z.infer<typeof strokeSchema>;

export const annotationSchema = z.object({
  id: idSchema,
  partScoreId: idSchema,
  userId: idSchema,
  page: z.number(),
  strokes: z.array(strokeSchema),
  /** Rises by one with each edit of the page. */
  revision: z.number(),
  /** The page lies past the end of the part's current file. */
  isOrphaned: z.boolean(),
  updatedAt: timestampSchema,
});
export type Annotation = z.infer<typeof annotationSchema>;

const inkEditSchema = z.object({
  add: z.array(strokeSchema).max(MAX_PAGE_STROKES).default([]),
  erase: z.array(strokeIdSchema).max(MAX_PAGE_STROKES).default([]),
});
export type InkEdit = z.input<typeof inkEditSchema>;

const inkEditInputSchema = editStampSchema.extend(inkEditSchema.shape);
export type InkEditInput = z.infer<typeof inkEditInputSchema>;

const inkEditResultSchema = z.object({
  /** Null for a repeat, or when a later edit overrules part of this one: read the page again. */
  revision: z.number().nullable(),
});
export type InkEditResult = z.infer<typeof inkEditResultSchema>;

const pageNumberSchema = z.coerce.number<number>().int().min(1).max(MAX_SCORE_PAGES);

const scorePageParams = partScoreParams.extend({ page: pageNumberSchema });
export type ScorePage = z.infer<typeof scorePageParams>;

const annotationQuerySchema = pageQuerySchema.extend({ page: pageNumberSchema.optional() });
export type AnnotationQuery = z.infer<typeof annotationQuerySchema>;

/** `revision` is the sum over the part's pages. */
const inkRevisionSchema = z.object({ partScoreId: idSchema, revision: z.number() });
export type InkRevision = z.infer<typeof inkRevisionSchema>;

export const bookmarkNameSchema = createRequiredTextSchema(60, 'Enter a name.');

const bookmarkSchema = z.object({ partScoreId: idSchema, page: z.number(), name: z.string() });
export type Bookmark = z.infer<typeof bookmarkSchema>;

/** A null `name` removes the page's bookmark. */
const bookmarkInputSchema = editStampSchema.extend({ name: bookmarkNameSchema.nullable() });
export type BookmarkInput = z.infer<typeof bookmarkInputSchema>;

export const annotationEndpoints = {
  listAnnotations: defineEndpoint({
    method: 'GET',
    path: '/part-scores/:partScoreId/annotations',
    summary: 'List my marked pages of a part, also after leaving its group',
    access: 'user',
    topic: 'annotations',
    params: partScoreParams,
    query: annotationQuerySchema,
    response: createPageSchema(annotationSchema),
  }),
  saveInkEdit: defineEndpoint({
    method: 'PATCH',
    path: '/part-scores/:partScoreId/annotations/:page',
    summary: 'Add and erase my strokes on a page',
    access: 'member',
    topic: 'annotations',
    params: scorePageParams,
    body: inkEditInputSchema,
    response: inkEditResultSchema,
  }),
  listInkRevisions: defineEndpoint({
    method: 'GET',
    path: '/me/annotation-revisions',
    summary: 'List the parts that I have marked, most recent first',
    access: 'user',
    topic: 'annotations',
    response: createPageSchema(inkRevisionSchema),
  }),
  exportMarkedCopy: defineEndpoint({
    method: 'GET',
    path: '/part-scores/:partScoreId/marked-copy',
    summary: 'Download a part with my marks',
    access: 'member',
    topic: 'annotations',
    params: partScoreParams,
    download: 'application/pdf',
  }),
  listBookmarks: defineEndpoint({
    method: 'GET',
    path: '/me/bookmarks',
    summary: 'List my bookmarks',
    access: 'user',
    topic: 'annotations',
    response: createPageSchema(bookmarkSchema),
  }),
  saveBookmark: defineEndpoint({
    method: 'PUT',
    path: '/part-scores/:partScoreId/bookmarks/:page',
    summary: 'Name or remove my bookmark on a page',
    access: 'member',
    topic: 'annotations',
    params: scorePageParams,
    body: bookmarkInputSchema,
    response: z.object({ name: z.string().nullable() }),
  }),
};
