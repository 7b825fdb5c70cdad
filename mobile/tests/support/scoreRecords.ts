import { randomUUID } from 'node:crypto';
import { group, user } from './records';

export const PDF_CONTENT = '%PDF-1.7 nocturne %%EOF';

export const work = {
  id: randomUUID(),
  title: 'Nocturne',
  composer: 'Ada Marsh',
  composerSurname: 'Marsh',
  catalogNo: null,
};

export const buildScoreFile = () => ({
  fileRef: randomUUID(),
  fileName: 'violin 2.pdf',
  byteCount: PDF_CONTENT.length,
  pageCount: 1,
  pageSizes: [{ width: 595, height: 842 }],
  uploadedAt: user.createdAt,
});

export const score = {
  ...work,
  ...buildScoreFile(),
  id: randomUUID(),
  groupId: group.id,
  workId: work.id,
  workTitle: work.title,
  part: 'Violin II',
  parts: ['Violin II'],
  label: '',
  name: 'Violin II',
  replacedAt: null,
  isRemoved: false,
  earlierFiles: [],
};
