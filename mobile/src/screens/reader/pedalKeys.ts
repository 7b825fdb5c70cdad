/** The direction of a page turn, by the code of the key that a pedal sends. */
export const PEDAL_DIRECTIONS: Record<string, 1 | -1> = {
  ArrowRight: 1,
  ArrowDown: 1,
  PageDown: 1,
  Space: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  PageUp: -1,
};
