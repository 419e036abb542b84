import { MAX_MARKUP_PATH_LENGTH } from '@rondel/domain';

export interface Point {
  x: number;
  y: number;
}

const ARROWHEAD_ANGLE_RADIANS = Math.PI / 6;

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/**
 * Returns SVG path data that curves through the midpoints of `points`, or null when there are none.
 * One point is a dot. A stroke over `MAX_MARKUP_PATH_LENGTH` is downsampled, not cut.
 */
export function buildFreehandPath(points: Point[]): string | null {
  const [start, ...followingPoints] = points;
  if (!start) {
    return null;
  }
  let path = `M${formatPoint(start)}`;
  let previous = start;
  for (const point of followingPoints) {
    const midpoint = { x: (previous.x + point.x) / 2, y: (previous.y + point.y) / 2 };
    path += `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
    previous = point;
  }
  path += `L${formatPoint(previous)}`;
  return path.length <= MAX_MARKUP_PATH_LENGTH
    ? path
    : buildFreehandPath(points.filter((point, index) => index % 2 === 0 || point === previous));
}

export function isDot(freehandPath: string): boolean {
  return !freehandPath.includes('Q');
}

/** Returns an arrow from the first point to the last, or null when it is shorter than `headLength`. */
export function buildArrowPath(points: Point[], headLength: number): string | null {
  const tail = points.at(0);
  const tip = points.at(-1);
  if (!tail || !tip || getDistance(tail, tip) < headLength) {
    return null;
  }
  const shaftAngle = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const [leftEnd, rightEnd] = [ARROWHEAD_ANGLE_RADIANS, -ARROWHEAD_ANGLE_RADIANS].map(angle =>
    formatPoint({
      x: tip.x - headLength * Math.cos(shaftAngle + angle),
      y: tip.y - headLength * Math.sin(shaftAngle + angle),
    }),
  );
  return `M${formatPoint(tail)}L${formatPoint(tip)}M${leftEnd}L${formatPoint(tip)}L${rightEnd}`;
}
