import { createGestureTracker } from '../src/screens/reader/viewport/pointerGestures';

const [FINGER, SECOND_FINGER, PALM, STYLUS] = [0, 1, 2, 3];

let tracker, targets, role, marks, framing;

const createGestureSpy = () => ({ move: jest.fn(() => 0), commit: jest.fn(), discard: jest.fn() });
const pressPointer = (id, x) =>
  tracker.addPointer({ id, position: [x, 100] }, id === STYLUS, targets);
const movePointer = (id, x) => tracker.movePointers([{ id, position: [x, 100] }]);
const liftPointer = (id, x) => tracker.removePointer({ id, position: [x, 100] });

beforeEach(() => {
  jest.useFakeTimers();
  tracker = createGestureTracker();
  marks = [];
  framing = createGestureSpy();
  targets = {
    getPointerRole: () => role,
    startMark() {
      marks.push(createGestureSpy());
      return marks.at(-1);
    },
    startFraming: () => framing,
    onTap: jest.fn(),
    onSwipe: jest.fn(),
  };
});

describe('while marking', () => {
  beforeEach(() => {
    role = 'mark';
  });

  test('the start of a pinch leaves no mark', () => {
    pressPointer(FINGER, 100);
    movePointer(FINGER, 80);
    pressPointer(SECOND_FINGER, 200);
    expect(marks[0].discard).toHaveBeenCalled();
  });

  test('a second finger keeps a line that was well under way', () => {
    pressPointer(FINGER, 100);
    movePointer(FINGER, 160);
    jest.advanceTimersByTime(400);
    pressPointer(SECOND_FINGER, 300);
    expect(marks[0].commit).toHaveBeenCalled();
  });

  test('the finger that remains after a pinch does not draw', () => {
    pressPointer(FINGER, 100);
    pressPointer(SECOND_FINGER, 200);
    liftPointer(SECOND_FINGER, 260);
    liftPointer(FINGER, 20);
    expect(marks).toHaveLength(1);
    expect(marks[0].commit).not.toHaveBeenCalled();
  });

  test('a palm that the system cancels leaves no dot', () => {
    pressPointer(PALM, 300);
    tracker.cancelPointers();
    expect(marks[0].discard).toHaveBeenCalled();
  });

  test('a palm that comes and goes does not interrupt the stylus', () => {
    pressPointer(STYLUS, 100);
    pressPointer(PALM, 300);
    liftPointer(PALM, 340);
    liftPointer(STYLUS, 120);
    expect(marks).toHaveLength(1);
    expect(marks[0].move.mock.calls).toEqual([[[120, 100]]]);
  });

  test('a palm that is reported with the pointer type of the stylus does not draw', () => {
    pressPointer(STYLUS, 100);
    tracker.addPointer({ id: PALM, position: [300, 100] }, true, targets);
    expect(marks).toHaveLength(1);
    expect(marks[0].commit).not.toHaveBeenCalled();
  });

  test('a palm with two wavering contacts does not move the page', () => {
    pressPointer(FINGER, 300);
    pressPointer(SECOND_FINGER, 330);
    movePointer(SECOND_FINGER, 336);
    expect(framing.move).not.toHaveBeenCalled();
  });

  test('two fingers zoom while a palm rests', () => {
    pressPointer(PALM, 350);
    pressPointer(STYLUS, 100);
    liftPointer(STYLUS, 100);
    pressPointer(FINGER, 100);
    pressPointer(SECOND_FINGER, 200);
    movePointer(SECOND_FINGER, 300);
    expect(framing.move).toHaveBeenCalledWith([150, 100], [200, 100], 2);
  });
});

describe('while reading', () => {
  beforeEach(() => {
    role = 'navigate';
  });

  test('a hand that has rested on the page is no tap', () => {
    pressPointer(PALM, 350);
    jest.advanceTimersByTime(2000);
    liftPointer(PALM, 352);
    expect(targets.onTap).not.toHaveBeenCalled();
  });

  test('a drag that a zoomed page follows is no swipe', () => {
    framing.move.mockReturnValue(-150);
    pressPointer(FINGER, 300);
    liftPointer(FINGER, 100);
    expect(targets.onSwipe).not.toHaveBeenCalled();
  });

  test('a swipe on a slightly zoomed page turns it and restores the framing', () => {
    framing.move.mockReturnValue(-20);
    pressPointer(FINGER, 300);
    liftPointer(FINGER, 100);
    expect(targets.onSwipe).toHaveBeenCalledWith(1);
    expect(framing.discard).toHaveBeenCalled();
  });

  test('a cancelled swipe turns nothing', () => {
    pressPointer(FINGER, 300);
    movePointer(FINGER, 100);
    tracker.cancelPointers();
    expect(targets.onSwipe).not.toHaveBeenCalled();
  });
});
