import { PDFDocument } from '@cantoo/pdf-lib';
import { endpoints } from '@ripieno/core';
import { MAX_PAGE_STROKES } from '@ripieno/core/contracts/annotations';
import { applyInkEdits } from '@ripieno/core/ink/edits';
import {
  createEditStamp,
  createGroup,
  createMember,
  createUser,
} from '@ripieno/test/support/factories';
import { buildStroke, listStrokes, saveInkEdit } from '@ripieno/test/support/ink';
import { removeMember } from '@ripieno/test/support/members';
import { getDocument } from '@ripieno/test/support/pdfjs';
import { uploadScore } from '@ripieno/test/support/scores';
import { openSocket } from '@ripieno/test/support/socketClient';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createReplayArbitrary } from './replay';
import { server } from './server';

const stroke = buildStroke();

let group, member, scorePage;
beforeAll(async () => {
  server.clock.setTime('2027-01-11T12:00:00Z');
  group = await createGroup(server);
  scorePage = { partScoreId: (await uploadScore(group)).id, page: 2 };
});
beforeEach(async () => {
  member = await createMember(server, group);
});

const saveEdit = (edit, params = scorePage) => saveInkEdit(server, member, params, edit);
const patchPage = (body, user = member) =>
  user.call(endpoints.saveInkEdit, { params: scorePage, body });
const listAnnotations = ({ partScoreId } = scorePage, query = {}) =>
  member.call(endpoints.listAnnotations, { params: { partScoreId }, query });

describe('edits', () => {
  test('strokes come back in the order in which they were drawn', async () => {
    const strokes = Array.from({ length: 6 }, () => buildStroke());
    await saveEdit({ add: strokes.slice(0, 4) });
    await saveEdit({ add: strokes.slice(4) });
    expect(await listStrokes(member, scorePage)).toEqual(strokes);
  });

  test('a repeated clientId succeeds and changes nothing', async () => {
    const stamp = createEditStamp(server);
    await patchPage({ add: [stroke], ...stamp });
    expect(await patchPage({ erase: [stroke.id], ...stamp })).toEqual({ revision: null });
    expect((await listAnnotations()).items).toMatchObject([{ revision: 1, strokes: [stroke] }]);
  });

  test('an edit that a later one overrules reports no revision', async () => {
    const earlierStamp = createEditStamp(server);
    await saveEdit({ erase: [stroke.id] });
    expect(await patchPage({ add: [stroke], ...earlierStamp })).toEqual({ revision: null });
    expect(await listStrokes(member, scorePage)).toEqual([]);
  });

  test('an empty edit stores no page', async () => {
    await saveEdit({});
    expect((await listAnnotations()).items).toEqual([]);
  });

  test('strokes replayed in any order and any number of times end in the same state', async () => {
    const strokeId = fc.constantFrom('a', 'b', 'c', 'd');
    const strokeFields = fc.record({ id: strokeId, width: fc.integer({ min: 1, max: 9 }) });
    const replays = createReplayArbitrary(
      fc.record({
        add: fc.array(strokeFields.map(buildStroke), { maxLength: 3 }),
        erase: fc.array(strokeId, { maxLength: 2 }),
      }),
    );
    const property = fc.asyncProperty(replays, async ({ edits, deliveries }) => {
      const user = await createMember(server, group);
      await Promise.all(deliveries.map((edit) => patchPage(edit, user)));
      expect(new Set(await listStrokes(user, scorePage))).toEqual(
        new Set(applyInkEdits([], edits)),
      );
    });
    await fc.assert(property, { numRuns: 25 });
  });

  test.each([
    ['a point off the page', { points: [[1.2, 0]] }],
    ['no points', { points: [] }],
    ['a colour that is not hexadecimal', { color: 'url(#x)' }],
    ['a width of zero', { width: 0 }],
    ['an unknown stamp', { stamp: 'trebleClef' }],
    ['a text over the limit', { text: 'x'.repeat(61) }],
  ])('a stroke with %s is refused', async (_name, fields) => {
    await expect(saveEdit({ add: [buildStroke(fields)] })).rejects.toMatchObject({ status: 422 });
  });

  test('a full page takes a stroke only after one is erased', async () => {
    const strokes = Array.from({ length: MAX_PAGE_STROKES }, () => buildStroke());
    await saveEdit({ add: strokes });
    await expect(saveEdit({ add: [stroke] })).rejects.toMatchObject({ code: 'page_full' });
    await saveEdit({ erase: [strokes[0].id] });
    expect(await saveEdit({ add: [stroke] })).toEqual({ revision: 3 });
  });

  test('the author’s sockets learn the page’s new revision', async () => {
    const socket = await openSocket(server.url, member.token);
    await saveEdit({ add: [stroke] });
    await expect
      .poll(() => socket.messages)
      .toContainEqual(expect.objectContaining({ type: 'ink', ...scorePage, revision: 1 }));
  });
});

describe('reads', () => {
  test('a part’s revision is the sum over its pages', async () => {
    for (const page of [1, 1, 3]) await saveEdit({ add: [stroke] }, { ...scorePage, page });
    expect((await member.call(endpoints.listInkRevisions, {})).items).toEqual([
      { partScoreId: scorePage.partScoreId, revision: 3 },
    ]);
  });

  test('a cursor continues after the last page listed', async () => {
    for (const page of [3, 1, 2]) await saveEdit({ add: [stroke] }, { ...scorePage, page });
    const { nextCursor } = await listAnnotations(scorePage, { limit: 2 });
    expect(await listAnnotations(scorePage, { cursor: nextCursor })).toMatchObject({
      items: [{ page: 3 }],
      nextCursor: null,
    });
  });
});

describe('changes by a manager', () => {
  test('ink past the end of a shorter file is kept and flagged', async () => {
    const score = await uploadScore(group, { pageCount: 3 });
    const lastPage = { partScoreId: score.id, page: 3 };
    await saveEdit({ add: [stroke] }, lastPage);
    await uploadScore(group, { workId: score.workId, pageCount: 2 });
    expect((await listAnnotations(lastPage)).items).toMatchObject([
      { page: 3, strokes: [stroke], isOrphaned: true },
    ]);
  });

  test('a removed score still takes ink that was waiting on a device', async () => {
    const params = { partScoreId: (await uploadScore(group)).id };
    await group.manager.call(endpoints.removePartScore, { params });
    expect(await saveEdit({ add: [stroke] }, { ...params, page: 1 })).toEqual({ revision: 1 });
  });

  test('a removed member cannot add ink', async () => {
    await saveEdit({ add: [stroke] });
    await removeMember(group, member);
    await expect(saveEdit({ add: [buildStroke()] })).rejects.toMatchObject({ status: 403 });
    expect(await listStrokes(member, scorePage)).toHaveLength(1);
  });

  test('a removed member can read their ink', async () => {
    await saveEdit({ add: [stroke] });
    await removeMember(group, member);
    expect(await listStrokes(member, scorePage)).toEqual([stroke]);
  });
});

describe('privacy', () => {
  test('a manager does not see a member’s ink', async () => {
    await saveEdit({ add: [stroke] });
    expect(await listStrokes(group.manager, scorePage)).toEqual([]);
  });

  test('erasing another member’s stroke id leaves their stroke', async () => {
    await saveEdit({ add: [stroke] });
    await saveInkEdit(server, group.manager, scorePage, { erase: [stroke.id] });
    expect(await listStrokes(member, scorePage)).toEqual([stroke]);
  });

  test('someone who was never a member is refused', async () => {
    const outsider = await createUser(server);
    await expect(listStrokes(outsider, scorePage)).rejects.toMatchObject({ status: 403 });
  });
});

describe('the marked copy', () => {
  async function exportCopy(user) {
    const response = await user.request(endpoints.exportMarkedCopy, { params: scorePage });
    return new Uint8Array(await response.arrayBuffer());
  }

  async function readExportedText(user) {
    const document = await getDocument({ data: await exportCopy(user), verbosity: 0 }).promise;
    const { items } = await (await document.getPage(scorePage.page)).getTextContent();
    return items.map((item) => item.str).join('');
  }

  test('has every page, also without any ink', async () => {
    expect((await PDFDocument.load(await exportCopy(member))).getPageCount()).toBe(3);
  });

  test('holds accented, Cyrillic and Korean text', async () => {
    await saveEdit({ add: [buildStroke({ text: 'più тихо 천천히' })] });
    expect(await readExportedText(member)).toMatch(/più тихо\s*천천히/);
  });

  test('holds nobody else’s marks', async () => {
    await saveEdit({ add: [buildStroke({ text: 'private' })] });
    expect(await readExportedText(group.manager)).toBe('Page 2');
  });
});

describe('bookmarks', () => {
  const putBookmark = (name, stamp = createEditStamp(server)) =>
    member.call(endpoints.saveBookmark, { params: scorePage, body: { name, ...stamp } });
  const listBookmarks = async (user) => (await user.call(endpoints.listBookmarks, {})).items;

  test('only their author lists them', async () => {
    await putBookmark('Coda');
    expect(await listBookmarks(member)).toEqual([{ ...scorePage, name: 'Coda' }]);
    expect(await listBookmarks(group.manager)).toEqual([]);
  });

  test('an older edit cannot restore a removed one', async () => {
    const earlierStamp = createEditStamp(server);
    await putBookmark(null);
    await putBookmark('Coda', earlierStamp);
    expect(await listBookmarks(member)).toEqual([]);
  });
});
