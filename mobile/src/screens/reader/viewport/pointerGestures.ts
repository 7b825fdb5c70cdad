import { getDistance, interpolatePoint, type Point } from '@ripieno/core/ink/geometry';

const TAP_MAX_DURATION_MS = 500;
const SWIPE_MAX_DURATION_MS = 1000;
/** The two fingers of a pinch land within this time of each other. */
const PINCH_ONSET_MS = 200;
/**
 * Distances are in points on the screen. A pointer that moves less than `SLOP` counts as
 * stationary.
 */
const SLOP = 10;
const MIN_CANCELLED_MARK_TRAVEL = 4;
const MIN_SWIPE_DISTANCE = 48;

export interface Pointer {
  id: number;
  position: Point;
}

/** A mark in progress. Exactly one of `commit` and `discard` ends it. */
export interface MarkGesture {
  move(position: Point): void;
  commit(): void;
  discard(): void;
}

/** A pan or pinch in progress. Exactly one of `commit` and `discard` ends it. */
export interface FramingGesture {
  /**
   * Translates the content at `from` to `to`. Returns the horizontal distance that the page moved.
   */
  move(from: Point, to: Point, scale: number): number;
  commit(): void;
  discard(): void;
}

export interface GestureTargets {
  getPointerRole(isStylus: boolean): 'mark' | 'navigate' | 'none';
  /** Null when `position` is on no page. */
  startMark(position: Point): MarkGesture | null;
  startFraming(): FramingGesture;
  onTap(position: Point): void;
  onSwipe(direction: 1 | -1): void;
}

interface Contact extends Pointer {
  isStylus: boolean;
  /** It has been down together with a stylus, and is ignored until it lifts. */
  isPalm: boolean;
  origin: Point;
  startTimeMs: number;
  /** The furthest that it has been from `origin`. */
  travel: number;
}

type EndReason = 'lift' | 'cancel' | 'secondFinger' | 'stylus';

interface ActiveGesture {
  contacts: Contact[];
  update(): void;
  end(reason: EndReason): void;
}

function shouldKeepMark(contact: Contact, reason: EndReason): boolean {
  if (contact.isStylus || reason === 'lift') return true;
  // The system cancels a palm that it has recognized, and that must leave no dot.
  if (reason === 'cancel') return contact.travel >= MIN_CANCELLED_MARK_TRAVEL;
  const isDeliberate = contact.travel > SLOP && Date.now() - contact.startTimeMs > PINCH_ONSET_MS;
  return reason === 'secondFinger' && isDeliberate;
}

function startMarking(contact: Contact, targets: GestureTargets): ActiveGesture | null {
  const mark = targets.startMark(contact.position);
  if (!mark) return null;
  return {
    contacts: [contact],
    update: () => mark.move(contact.position),
    end: (reason) => (shouldKeepMark(contact, reason) ? mark.commit() : mark.discard()),
  };
}

/** One pointer taps, swipes or pans. */
function startNavigating(contact: Contact, targets: GestureTargets): ActiveGesture {
  const framing = targets.startFraming();
  let pannedX = 0;
  return {
    contacts: [contact],
    update() {
      if (contact.travel > SLOP) pannedX = framing.move(contact.origin, contact.position, 1);
    },
    end(reason) {
      if (reason === 'stylus') return framing.discard();
      const durationMs = Date.now() - contact.startTimeMs;
      const deltaX = contact.position[0] - contact.origin[0];
      const deltaY = contact.position[1] - contact.origin[1];
      // A drag that a zoomed page has mostly followed is a pan.
      const minSwipeX = Math.max(MIN_SWIPE_DISTANCE, 1.5 * Math.abs(deltaY), 4 * Math.abs(pannedX));
      const isSwipe = Math.abs(deltaX) >= minSwipeX && durationMs <= SWIPE_MAX_DURATION_MS;
      const isTap = contact.travel <= SLOP && durationMs <= TAP_MAX_DURATION_MS;
      if (reason !== 'lift' || !(isSwipe || isTap)) return framing.commit();

      framing.discard();
      if (isTap) targets.onTap(contact.position);
      else targets.onSwipe(deltaX < 0 ? 1 : -1);
    },
  };
}

function startPinching(first: Contact, second: Contact, targets: GestureTargets): ActiveGesture {
  const framing = targets.startFraming();
  const [firstStart, secondStart] = [first.position, second.position];
  let hasMoved = false;
  return {
    contacts: [first, second],
    update() {
      hasMoved ||=
        getDistance(firstStart, first.position) + getDistance(secondStart, second.position) > SLOP;
      if (!hasMoved) return;
      framing.move(
        interpolatePoint(firstStart, secondStart, 0.5),
        interpolatePoint(first.position, second.position, 0.5),
        getDistance(first.position, second.position) / (getDistance(firstStart, secondStart) || 1),
      );
    },
    end: (reason) => (reason === 'stylus' ? framing.discard() : framing.commit()),
  };
}

export interface GestureTracker {
  addPointer(pointer: Pointer, isStylusEvent: boolean, targets: GestureTargets): void;
  movePointers(pointers: Pointer[]): void;
  removePointer(pointer: Pointer): void;
  cancelPointers(): void;
}

/** Decides what the pointers on the page mean. At most one gesture runs at a time. */
export function createGestureTracker(): GestureTracker {
  const contacts = new Map<number, Contact>();
  let gesture: ActiveGesture | null = null;

  function endGesture(reason: EndReason): void {
    const endedGesture = gesture;
    gesture = null;
    endedGesture?.end(reason);
  }

  function isInGesture({ id }: Pointer): boolean {
    return gesture?.contacts.some((contact) => contact.id === id) ?? false;
  }

  function movePointers(pointers: Pointer[]): void {
    for (const { id, position } of pointers) {
      const contact = contacts.get(id);
      if (!contact) continue;
      contact.position = position;
      contact.travel = Math.max(contact.travel, getDistance(contact.origin, position));
    }
    if (pointers.some(isInGesture)) gesture?.update();
  }

  return {
    movePointers,

    addPointer(pointer, isStylusEvent, targets) {
      const otherContacts = [...contacts.values()];
      // A phone reports one pointer type for the whole event, so a palm can have the stylus's type.
      const isPalm = otherContacts.some((other) => other.isStylus);
      const isStylus = isStylusEvent && !isPalm;
      const contact: Contact = {
        ...pointer,
        isStylus,
        isPalm,
        origin: pointer.position,
        startTimeMs: Date.now(),
        travel: 0,
      };
      contacts.set(contact.id, contact);
      if (contact.isPalm) return;

      endGesture(isStylus ? 'stylus' : 'secondFinger');
      if (isStylus) for (const other of otherContacts) other.isPalm = true;
      const otherFinger = otherContacts.filter((other) => !other.isPalm).at(-1);
      const role = targets.getPointerRole(isStylus);
      if (otherFinger) gesture = startPinching(otherFinger, contact, targets);
      else if (role === 'mark') gesture = startMarking(contact, targets);
      else if (role === 'navigate') gesture = startNavigating(contact, targets);
    },

    removePointer(pointer) {
      movePointers([pointer]);
      contacts.delete(pointer.id);
      if (isInGesture(pointer)) endGesture('lift');
    },

    cancelPointers() {
      contacts.clear();
      endGesture('cancel');
    },
  };
}
