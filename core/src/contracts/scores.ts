import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  groupParams,
  idSchema,
  okSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { partNameSchema } from './groups';
import { workSummarySchema } from './works';

export const MAX_SCORE_MEGABYTES = 100;
export const MAX_SCORE_PAGES = 1000;
export const MAX_SCORE_LABEL_LENGTH = 60;

export const partScoreParams = z.object({ partScoreId: idSchema });

/** The visible page in PDF points, after its crop box and rotation. */
export const pageSizeSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
});
export type PageSize = z.infer<typeof pageSizeSchema>;

/** Stands in for a page that has not been measured yet. */
export const A4_SIZE: PageSize = { width: 595, height: 842 };

const scoreFileSchema = z.object({
  fileRef: idSchema,
  fileName: z.string(),
  byteCount: z.number(),
  pageCount: z.number(),
  pageSizes: z.array(pageSizeSchema),
  uploadedAt: timestampSchema,
});
export type ScoreFile = z.infer<typeof scoreFileSchema>;

/** A score with the fields of its current file. Its id outlives every change of file. */
const partScoreSchema = scoreFileSchema.extend({
  id: idSchema,
  groupId: idSchema,
  workId: idSchema,
  workTitle: z.string(),
  composer: z.string(),
  composerSurname: z.string(),
  catalogNo: z.string().nullable(),
  /** The first of `parts`; empty once the group has deleted them all. */
  part: z.string(),
  parts: z.array(z.string()),
  label: z.string(),
  /** The label or, without one, the parts. */
  name: z.string(),
  replacedAt: timestampSchema.nullable(),
  isRemoved: z.boolean(),
  /** Newest first. Every page number that the score has ever had is in at least one file. */
  earlierFiles: z.array(scoreFileSchema),
});
export type PartScore = z.infer<typeof partScoreSchema>;

const partScoreSummarySchema = partScoreSchema.omit({ pageSizes: true, earlierFiles: true });
export type PartScoreSummary = z.infer<typeof partScoreSummarySchema>;

export const scoreAssignmentSchema = z.object({
  parts: z.array(partNameSchema).min(1, 'Choose a part.').max(100, 'Choose at most 100 parts.'),
  /** Distinguishes files of the same parts, for example "Oboe 1" and "Oboe 2". May be empty. */
  label: createTextSchema(MAX_SCORE_LABEL_LENGTH),
});
export type ScoreAssignment = z.infer<typeof scoreAssignmentSchema>;

const scoreUploadSchema = z.object({
  workId: idSchema,
  /** Repeated for a file that serves several parts. */
  part: z.union([partNameSchema, scoreAssignmentSchema.shape.parts], 'Choose a part.'),
  label: scoreAssignmentSchema.shape.label.optional(),
});
export type ScoreUpload = z.infer<typeof scoreUploadSchema>;

const scoreUpdateSchema = scoreAssignmentSchema
  .extend({
    /** One of `earlierFiles`, to make it current again. */
    fileRef: idSchema,
    isRemoved: z.literal(false),
  })
  .partial();
export type ScoreUpdate = z.infer<typeof scoreUpdateSchema>;

const libraryWorkSchema = workSummarySchema.extend({
  partsWithFiles: z.array(z.string()),
  /** The parts that the work is scored for, as far as that is known. */
  neededParts: z.array(z.string()),
  /** `neededParts` comes from a concert's chairs, and no longer follows the repertoire entry. */
  hasChairs: z.boolean(),
  isProgrammed: z.boolean(),
});
export type LibraryWork = z.infer<typeof libraryWorkSchema>;

const myWorkSchema = workSummarySchema.extend({
  /** The parts that the caller plays in the work. */
  parts: z.array(z.string()),
  scores: z.array(partScoreSummarySchema),
  /** The work has neither chairs nor files for those parts, so no file is missing. */
  isTacet: z.boolean(),
});
export type MyWork = z.infer<typeof myWorkSchema>;

const myScoresSchema = z.object({
  /** Every work that has a file, with the scores of the caller's usual part. */
  works: z.array(myWorkSchema),
  /** Recent and upcoming programmes by date, with the scores of the caller's chair. */
  programmes: z.array(
    z.object({ performanceId: idSchema, title: z.string(), works: z.array(myWorkSchema) }),
  ),
});
export type MyScores = z.infer<typeof myScoresSchema>;

export const SCORE_TOPICS = ['scores', 'repertoire', 'performances'] as const;

export const scoreEndpoints = {
  getMyScores: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/my-scores',
    summary: 'Read the scores of my part, and of my chair in each programme',
    access: 'member',
    topic: 'scores',
    params: groupParams,
    response: myScoresSchema,
  }),
  listLibraryWorks: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/library',
    summary: 'List the repertoire with the parts that need and have files',
    access: 'manager',
    topic: 'repertoire',
    params: groupParams,
    response: createPageSchema(libraryWorkSchema),
  }),
  listPartScores: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/part-scores',
    summary: 'List the scores of a group or of one work',
    access: 'member',
    topic: 'scores',
    params: groupParams,
    query: z.object({
      workId: idSchema.optional(),
      /** `all` includes removed scores, for a manager. */
      status: z.enum(['current', 'all']).optional(),
    }),
    response: createPageSchema(partScoreSummarySchema),
  }),
  uploadPartScore: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/part-scores',
    summary: 'Upload a PDF; the same work, parts and label again replace its file',
    access: 'manager',
    topic: 'scores',
    params: groupParams,
    body: scoreUploadSchema,
    upload: { maxMegabytes: MAX_SCORE_MEGABYTES },
    response: partScoreSchema,
    invalidates: SCORE_TOPICS,
  }),
  getPartScore: defineEndpoint({
    method: 'GET',
    path: '/part-scores/:partScoreId',
    summary: 'Read a score with its page sizes and earlier files',
    access: 'member',
    topic: 'scores',
    params: partScoreParams,
    response: partScoreSchema,
  }),
  updatePartScore: defineEndpoint({
    method: 'PATCH',
    path: '/part-scores/:partScoreId',
    summary: 'Change a score’s parts or label, go back to an earlier file, or undo its removal',
    access: 'manager',
    topic: 'scores',
    params: partScoreParams,
    body: scoreUpdateSchema,
    response: partScoreSchema,
    invalidates: SCORE_TOPICS,
  }),
  removePartScore: defineEndpoint({
    method: 'DELETE',
    path: '/part-scores/:partScoreId',
    summary: 'Remove a score from the library, keeping its files and everyone’s ink',
    access: 'manager',
    topic: 'scores',
    params: partScoreParams,
    response: okSchema,
    invalidates: SCORE_TOPICS,
  }),
};
