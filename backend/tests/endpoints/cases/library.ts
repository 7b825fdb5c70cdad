import type { Stroke } from '@ripieno/core/contracts/annotations';
import { createPdf } from '@ripieno/test/support/scores';
import {
  buildGroupInput,
  EDIT_STAMP,
  type EndpointCases,
  FULL_MEMBERS,
  MANAGERS,
  MEMBERS_AND_GUESTS,
  SIGNED_IN,
} from '../endpointCase';

const PDF = await createPdf(1);
const HISTORY_CSV = new File(['Date,Composer,Work\n2018-03-24,Holst,Mars'], 'history.csv');
const STROKE: Stroke = {
  id: 'stroke-1',
  color: '#DC2626',
  width: 3,
  points: [[0.5, 0.5]],
  text: 'Breathe',
};

export const LIBRARY_CASES: EndpointCases = {
  listRepertoire: [MEMBERS_AND_GUESTS, buildGroupInput],
  listCloseWorks: [
    MANAGERS,
    ({ params }) => ({ params, query: { title: 'Harbour Sketch', composer: 'Ada Marsh' } }),
  ],
  addRepertoireWork: [MANAGERS, ({ params, work }) => ({ params, body: { workId: work.id } })],
  updateRepertoireEntry: [
    MANAGERS,
    ({ params, work }) => ({
      params: { ...params, workId: work.id },
      body: {
        name: { title: 'Tides', composer: 'Ada Marsh', catalogNo: 'Op. 1' },
        movements: [{ title: 'Ebb', durationMinutes: 4 }],
      },
    }),
  ],
  removeRepertoireEntry: [
    MANAGERS,
    ({ params, unusedWork }) => ({ params: { ...params, workId: unusedWork.id } }),
  ],

  createPastConcert: [
    MANAGERS,
    ({ params, work }) => ({
      params,
      body: { title: 'Gala', date: '2018-06-02', workIds: [work.id] },
    }),
  ],
  downloadHistoryTemplate: [SIGNED_IN],
  previewHistoryImport: [MANAGERS, ({ params }) => ({ params, file: HISTORY_CSV })],
  importHistory: [MANAGERS, ({ params }) => ({ params, file: HISTORY_CSV })],

  getMyScores: [MEMBERS_AND_GUESTS, buildGroupInput],
  listLibraryWorks: [MANAGERS, buildGroupInput],
  listPartScores: [
    MEMBERS_AND_GUESTS,
    ({ params, work }) => ({ params, query: { workId: work.id } }),
  ],
  uploadPartScore: [
    MANAGERS,
    ({ params, work }) => ({ params, body: { workId: work.id, part: 'Oboe' }, file: PDF }),
  ],
  getPartScore: [FULL_MEMBERS, ({ score }) => ({ params: { partScoreId: score.id } })],
  updatePartScore: [
    MANAGERS,
    ({ score }) => ({
      params: { partScoreId: score.id },
      body: { parts: ['Oboe'], fileRef: score.fileRef },
    }),
  ],
  removePartScore: [MANAGERS, ({ score }) => ({ params: { partScoreId: score.id } })],
  getFile: [FULL_MEMBERS, ({ score }) => ({ params: { fileRef: score.fileRef } })],

  // A removed member keeps their own ink.
  listAnnotations: [
    { ...MEMBERS_AND_GUESTS, removedMember: 200 },
    ({ score }) => ({ params: { partScoreId: score.id } }),
  ],
  saveInkEdit: [
    FULL_MEMBERS,
    ({ score }) => ({
      params: { partScoreId: score.id, page: 1 },
      body: { add: [STROKE], erase: ['stroke-0'], ...EDIT_STAMP },
    }),
  ],
  listInkRevisions: [SIGNED_IN],
  exportMarkedCopy: [FULL_MEMBERS, ({ score }) => ({ params: { partScoreId: score.id } })],
  listBookmarks: [SIGNED_IN],
  saveBookmark: [
    FULL_MEMBERS,
    ({ score }) => ({
      params: { partScoreId: score.id, page: 1 },
      body: { name: 'Coda', ...EDIT_STAMP },
    }),
  ],
};
