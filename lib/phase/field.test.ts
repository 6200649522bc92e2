import { flowRun } from '../fixtures/flows';
import { frameOf } from '../fixtures/plots';
import { runOf } from '../fixtures/problems';
import { toPixels } from '../plot/view/viewport';
import { fieldPath } from './field';
import { flowOf } from './flow';
import { sample } from './samples';

const samplesOf = (f, g, frame = frameOf([-3, 3], [-3, 3])) => sample(flowOf(flowRun(f, g), 0), frame);

describe('the field', () => {
  const shafts = (path) =>
    [...path.matchAll(/M (\S+) \S+m \S+ \S+l (\S+) (\S+)m/g)].map((match) => match.slice(1).map(Number));

  test('points along the drawn orbits under unequal scales', () => {
    const frame = frameOf([0, 1], [0, 10]);
    const [start, end] = [0, 1].map((t) => toPixels(frame, { x: -t, y: 4 * t }));
    const arrows = shafts(fieldPath(samplesOf('-1', '4', frame)));
    expect(arrows.length).toBeGreaterThan(300);
    for (const [, dx, dy] of arrows)
      expect(Math.atan2(dy, dx)).toBeCloseTo(Math.atan2(end.y - start.y, end.x - start.x), 1);
  });

  test('is absent where the right side is undefined', () => {
    expect(Math.min(...shafts(fieldPath(samplesOf('sqrt(u)', '1'))).map(([x]) => x))).toBeGreaterThanOrEqual(
      170,
    );
  });

  test('needs two equations without x', () => {
    expect(flowOf(flowRun('v', 'x'), 0)).toBe('needsAutonomous');
    expect(flowOf(runOf("a' = b\nb' = c\nc' = a"), 0)).toBe('needsTwo');
  });
});
