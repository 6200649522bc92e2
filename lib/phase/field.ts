import { coordinate } from '../plot/curves/path';
import { plot } from '../theme';
import type { Samples } from './samples';

const DIRECTIONS = 180;

/** An arrow about the current point as relative path data, printed once for each direction. */
function arrowShape(direction: number): string {
  const angle = (2 * Math.PI * direction) / DIRECTIONS;
  const offset = (along: number, aside: number): string =>
    coordinate(plot.fieldArrow * (along * Math.cos(angle) - aside * Math.sin(angle))) +
    coordinate(plot.fieldArrow * (along * Math.sin(angle) + aside * Math.cos(angle)));
  return `m${offset(-0.5, 0)}l${offset(1, 0)}m${offset(-0.28, 0.18)}l${offset(0.28, -0.18)}${offset(-0.28, -0.18)}`;
}

const shapes: string[] = Array(DIRECTIONS).fill('');

/** Path data for the direction field. Arrows follow the picture's scales, and are left out where there is no direction. */
export function fieldPath({ frame, xs, ys, slopes: [f, g] }: Samples): string {
  const { view, width, height } = frame;
  const aspect = (view.x.radius / view.y.radius) * (height / width);
  const columns = xs.length;
  let path = '';
  for (let row = 0; row < ys.length; row += 2) {
    const y = coordinate(ys[row]);
    for (let column = 0; column < columns; column += 2) {
      const right = f[row * columns + column];
      const up = g[row * columns + column];
      if (right * 0 * up !== 0 || (right === 0 && up === 0)) continue;
      const turns = Math.atan2(up === 0 ? 0 : -up * aspect, right) / (2 * Math.PI) + 1;
      const direction = ((turns * DIRECTIONS + 1 / 2) | 0) % DIRECTIONS;
      path += 'M' + coordinate(xs[column]) + y + (shapes[direction] ||= arrowShape(direction));
    }
  }
  return path;
}
