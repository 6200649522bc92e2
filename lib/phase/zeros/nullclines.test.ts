import { FUNCTION_NAMES, takesTwoArguments } from '../../expression/builtins';
import { flowRun, gapTo, nullclineOf, regionOf, SQUARE } from '../../fixtures/flows';
import { holds } from '../cell';
import { sidesOf } from '../surface';

const zerosOf = (f, region) => nullclineOf(flowRun(f, '1'), 0, region);

test.each([
  ...FUNCTION_NAMES.map((name) => `${name}(u v${takesTwoArguments(name) ? ', v' : ''})`).filter(
    (text) => !text.startsWith('acosh'),
  ),
  'acosh(1 + u v)',
  '-u/v - u^v',
])('the rates of %s agree with differences', (text) => {
  const [{ whole }] = sidesOf(flowRun(text, '0'));
  const f = (u, v) => whole.at([u, v])[0];
  const differences = [f(0.6 + 1e-6, 0.7) - f(0.6 - 1e-6, 0.7), f(0.6, 0.7 + 1e-6) - f(0.6, 0.7 - 1e-6)];
  expect([...whole.at([0.6, 0.7]).slice(1, 3)]).toEqual(
    differences.map((difference) => expect.closeTo(difference / 2e-6, 6)),
  );
});

test('a nullcline follows its curve to half a pixel', () => {
  const { segments } = zerosOf('v - sin(u)');
  for (let u = -3; u < 3; u += 0.01) expect(gapTo(segments, [u, Math.sin(u)], SQUARE)).toBeLessThan(1 / 2);
});

test.each(['(u - 0.4)(1 - v)', 'u - 0.4 + 0.4v - u v'])('%s is drawn through its crossing', (f) => {
  const { segments } = zerosOf(f);
  for (let t = -0.5; t < 0.5; t += 0.01) {
    expect(gapTo(segments, [0.4 + t, 1], SQUARE)).toBeLessThan(1);
    expect(gapTo(segments, [0.4, 1 + t], SQUARE)).toBeLessThan(1);
  }
});

test.each([
  '(v - 1)^2',
  'v^2 - 2v + 1',
  'abs(v - 1)',
  '1 - cos(v - 1)',
  'sqrt(v - 1)',
  'sqrt(v - 1) + (v - 1)u^2',
  'if(v > 1, 1, v - 1)',
])('%s is drawn although it does not change sign at its zero', (f) => {
  const { segments } = zerosOf(f);
  for (let u = -3; u < 3; u += 0.1) expect(gapTo(segments, [u, 1], SQUARE)).toBeLessThan(1);
  expect(segments.flat().filter(([, v]) => Math.abs(v - 1) > 0.01)).toEqual([]);
});

test.each([
  '(v - 1)/(u - 0.5)',
  '(v - 1)tan(u + 1)/sin(u + 1)',
  '(v - 1)sign(u)',
  '(v - 1)/sqrt(u)',
  '(v - 1)sign(u + v)',
  '(v - 1)sin(u/2)/u',
])('%s has no line along a pole, a jump or a gap', (f) => {
  const { segments } = zerosOf(f);
  expect(gapTo(segments, [2, 1], SQUARE)).toBeLessThan(0.1);
  expect(segments.flat().filter(([, v]) => Math.abs(v - 1) > 0.02)).toEqual([]);
});

test('a factor is drawn only where the whole right side is defined', () => {
  const { segments } = zerosOf('(v - 1)(2 + sqrt(u))');
  expect(Math.min(...segments.flat().map(([u]) => u))).toBeCloseTo(0, 3);
});

test.each(['v^2 - 2v + 1.000001', 'exp(-400u^2)', 'exp(-400u^2) + exp(-400v^2)'])(
  '%s comes near 0, and has no zero',
  (f) => {
    expect(zerosOf(f)).toEqual({ segments: [], areas: [] });
  },
);

test('a lone zero is a dot', () => {
  const { segments } = zerosOf('u^2 - 2u + 1 + v^2');
  expect(Math.max(...segments.flat().map(([u, v]) => Math.hypot(u - 1, v)))).toBeCloseTo(0, 3);
});

test.each(['max(u - 1, 0) + min(u + 1, 0)', '(abs(u + 1) - abs(u - 1))/2 - u'])(
  'the dead zone of %s is an area',
  (f) => {
    const { areas } = zerosOf(f);
    const isStill = (u) => areas.some((area) => holds(area, [u, 0.3]));
    expect([-1.05, -0.95, 0, 0.95, 1.05].map(isStill)).toEqual([false, true, true, true, false]);
  },
);

test.each([
  ['sin(u)', regionOf([-1000, 1000], [-1, 1])],
  ['v + 10sin(u)', regionOf([-5000, 5000], [-12, 12])],
  ['1 - tanh(10u)', SQUARE],
  ['sin(u)^2 + cos(u)^2 - 1', SQUARE],
])('%s gets the note where it cannot be drawn', (f, region) => {
  expect(zerosOf(f, region)).toBeNull();
});
