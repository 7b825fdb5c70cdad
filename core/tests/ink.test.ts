import { describe, expect, test } from 'vitest';
import { applyInkEdits } from '../src/ink/edits';
import { findTouchedStrokes } from '../src/ink/eraser';
import { getInkSize } from '../src/ink/geometry';
import { getInkShape } from '../src/ink/shapes';
import { orderStamps, STAMP_NAMES } from '../src/ink/stamps';
import { fitTextToPage } from '../src/ink/textMarks';

const INK_SIZE = { width: 1000, height: 2000 };

const buildLine = (id, ...points) => ({ id, color: '#DC2626', width: 4, points });
const listPathPoints = (stroke) =>
  getInkShape(stroke, INK_SIZE)
    .path.match(/-?[\d.]+,-?[\d.]+/g)
    .map((pair) => pair.split(',').map(Number));

describe('applyInkEdits', () => {
  const [first, second] = [buildLine('first', [0, 0]), buildLine('second', [1, 1])];

  test('adding a stroke twice keeps one', () => {
    expect(applyInkEdits([first], [{ add: [second] }, { add: [second] }])).toEqual([first, second]);
  });

  test('a later edit restores an erased stroke', () => {
    expect(applyInkEdits([first], [{ erase: ['first'] }, { add: [first] }])).toEqual([first]);
  });

  test('within one edit, erasing prevails', () => {
    expect(applyInkEdits([], [{ add: [first], erase: ['first'] }])).toEqual([]);
  });
});

describe('getInkShape', () => {
  test('ink units follow the shorter side of a landscape page', () => {
    expect(getInkSize({ width: 800, height: 400 })).toEqual({ width: 2000, height: 1000 });
  });

  test('a dot has a segment of non-zero length', () => {
    const [start, end] = listPathPoints(buildLine('dot', [0.5, 0.5]));
    expect(end).toEqual([500, 1000]);
    expect(start).not.toEqual(end);
  });

  test('a sharp turn reaches its tip and does not overshoot it', () => {
    const points = listPathPoints(buildLine('upBow', [0.1, 0.1], [0.11, 0.2], [0.12, 0.1]));
    expect(Math.max(...points.map(([, y]) => y))).toBe(400);
  });

  test('a gentle turn has the same tangent on both sides', () => {
    const points = listPathPoints(buildLine('slur', [0.1, 0.2], [0.2, 0.19], [0.3, 0.2]));
    expect(points.slice(3, 6).map(([, y]) => y)).toEqual([380, 380, 380]);
  });

  test('repeated points give a finite path', () => {
    const stroke = buildLine('still', [0.5, 0.5], [0.5, 0.5], [0.5, 0.5]);
    expect(getInkShape(stroke, INK_SIZE).path).not.toContain('NaN');
  });

  test.each(STAMP_NAMES)('the stamp %s lies around its point', (stamp) => {
    for (const [x, y] of listPathPoints({ ...buildLine(stamp, [0.5, 0.5]), stamp, width: 20 })) {
      expect(Math.hypot(x - 500, y - 1000)).toBeLessThan(20);
    }
  });
});

test.each([
  [['voice', 'other'], 'breath'],
  [['woodwind'], 'breath'],
  [['brass'], 'breath'],
  [['strings'], 'downBow'],
  [['woodwind', 'strings'], 'downBow'],
])('a score for %j offers every stamp, %s first', (categories, firstStamp) => {
  const stamps = orderStamps(categories);
  expect(stamps[0]).toBe(firstStamp);
  expect(stamps.toSorted()).toEqual(STAMP_NAMES.toSorted());
});

describe('fitTextToPage', () => {
  const fitText = (text, point) =>
    fitTextToPage({ ...buildLine('text', point), text, width: 40 }, INK_SIZE);

  test('a text with room stays as it was placed', () => {
    expect(fitText('a tempo', [0.8, 0.5])).toMatchObject({ width: 40, points: [[0.8, 0.5]] });
  });

  test.each([
    { corner: [0, 0], center: [0.08, 0.02] },
    { corner: [1, 1], center: [0.92, 0.98] },
  ])('a text at $corner moves inside the margin', ({ corner, center }) => {
    expect(fitText('천천히', corner).points).toEqual([center]);
  });

  test('a text wider than the page shrinks to fit', () => {
    expect(fitText('W'.repeat(60), [0.9, 0.5])).toMatchObject({ width: 16, points: [[0.5, 0.5]] });
  });
});

describe('findTouchedStrokes', () => {
  const line = buildLine('line', [0.1, 0.5], [0.9, 0.5]);
  const sweepEraser = (stroke, from, to = from) =>
    findTouchedStrokes([stroke], { from, to, radius: 10 }, INK_SIZE);

  test('a fast sweep finds a line that it crosses between samples', () => {
    expect(sweepEraser(line, [0.5, 0.1], [0.5, 0.9])).toEqual([line]);
  });

  test('a sweep beside a line leaves it', () => {
    expect(sweepEraser(line, [0.1, 0.51], [0.9, 0.51])).toEqual([]);
  });

  test('a tap inside a ring leaves the ring', () => {
    const ring = buildLine('ring', [0.4, 0.4], [0.6, 0.4], [0.6, 0.6], [0.4, 0.6], [0.4, 0.4]);
    expect(sweepEraser(ring, [0.5, 0.5])).toEqual([]);
  });

  test('a text is found at its end', () => {
    const text = { ...buildLine('text', [0.5, 0.5]), text: 'watch the beat', width: 30 };
    expect(sweepEraser(text, [0.6, 0.5])).toEqual([text]);
  });
});
