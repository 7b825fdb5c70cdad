import type { JSHandle, Page } from '@playwright/test';
import { interpolatePoint, type Point } from '@ripieno/core/ink/geometry';

export interface TestPointer {
  press(position: Point): Promise<unknown>;
  move(position: Point): Promise<unknown>;
  lift(): Promise<unknown>;
}

export interface TestPointers {
  stylus: TestPointer;
  finger: TestPointer;
  secondFinger: TestPointer;
  /** Cancels every touch, as the system does when it takes over a gesture. */
  cancelTouches: () => Promise<unknown>;
}

/** Playwright has no pen and no multi-touch, so these send Chromium's own input events. */
export async function createPointers(page: Page): Promise<TestPointers> {
  const session = await page.context().newCDPSession(page);
  const touches = new Map<number, { id: number; x: number; y: number }>();
  let stylusPosition: Point = [0, 0];

  function createFinger(id: number): TestPointer {
    const sendTouches = (type: 'touchStart' | 'touchMove', [x, y]: Point): Promise<unknown> => {
      touches.set(id, { id, x, y });
      return session.send('Input.dispatchTouchEvent', { type, touchPoints: [...touches.values()] });
    };
    return {
      press: (position) => sendTouches('touchStart', position),
      move: (position) => sendTouches('touchMove', position),
      lift() {
        const touchPoints = [...touches.values()].filter((touch) => touch.id === id);
        touches.delete(id);
        return session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
      },
    };
  }

  function sendStylusEvent(
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    [x, y]: Point,
  ): Promise<unknown> {
    stylusPosition = [x, y];
    return session.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
    });
  }

  return {
    stylus: {
      press: (position) => sendStylusEvent('mousePressed', position),
      move: (position) => sendStylusEvent('mouseMoved', position),
      lift: () => sendStylusEvent('mouseReleased', stylusPosition),
    },
    finger: createFinger(0),
    secondFinger: createFinger(1),
    cancelTouches() {
      touches.clear();
      return session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    },
  };
}

/** Moves a pressed pointer along a straight line, one step a frame. */
export async function slidePointer(
  pointer: TestPointer,
  from: Point,
  to: Point,
  stepCount = 4,
): Promise<void> {
  for (let step = 1; step <= stepCount; step++) {
    await pointer.move(interpolatePoint(from, to, step / stepCount));
  }
}

export async function dragPointer(
  pointer: TestPointer,
  from: Point,
  to: Point,
  stepCount?: number,
): Promise<void> {
  await pointer.press(from);
  await slidePointer(pointer, from, to, stepCount);
  await pointer.lift();
}

/** Sends both events at once, so that CPU load cannot turn the tap into a long press. */
export async function tapPointer(pointer: TestPointer, position: Point): Promise<void> {
  await Promise.all([pointer.press(position), pointer.lift()]);
}

/** Spreads two fingers around `center` by `scale`. */
export async function pinchFingers(
  { finger, secondFinger }: TestPointers,
  [x, y]: Point,
  scale: number,
): Promise<void> {
  const radius = 30;
  await Promise.all([finger.press([x - radius, y]), secondFinger.press([x + radius, y])]);
  await finger.move([x - radius * scale, y]);
  await secondFinger.move([x + radius * scale, y]);
  await finger.lift();
  await secondFinger.lift();
}

/** Counts every touch that the page receives, so a drag counts as a tap and nothing is left out. */
export function startTapCounter(page: Page): Promise<JSHandle<{ tapCount: number }>> {
  return page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('pointerdown', () => counter.tapCount++, true);
    return counter;
  });
}
