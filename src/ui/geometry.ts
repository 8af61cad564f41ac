export interface Point {
  x: number;
  y: number;
}

/** The offset from a circle's center at `turn` (0 to 1), clockwise from the top. */
export function getCirclePoint(turn: number, radius: number): Point {
  const angle = 2 * Math.PI * turn;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}
