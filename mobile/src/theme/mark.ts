export const MARK_ACCENT_COLOR = '#F59E0B';

/** Seat centres on concentric half circles above the origin, where the conductor stands. */
export function listArcSeats(
  arcs: [radius: number, seatCount: number][],
): { x: number; y: number }[] {
  return arcs.flatMap(([radius, seatCount]) =>
    Array.from({ length: seatCount }, (_unused, index) => {
      const angle = (Math.PI * index) / (seatCount - 1);
      return { x: radius * Math.cos(angle), y: -radius * Math.sin(angle) };
    }),
  );
}

export const MARK = {
  seats: listArcSeats([
    [22, 4],
    [37, 6],
    [52, 8],
  ]),
  seatRadius: 5.5,
  conductorRadius: 7,
};
