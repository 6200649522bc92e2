import {
  clampRgb,
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  wcagContrast,
} from 'culori';
import { COLORS } from './theme';

const VISIONS = {
  'full colour vision': (color) => color,
  protanopia: filterDeficiencyProt(1),
  deuteranopia: filterDeficiencyDeuter(1),
  tritanopia: filterDeficiencyTrit(1),
};

describe.each(Object.entries(COLORS))('the %s theme', (_, colors) => {
  test.each([
    ...['ink', 'quiet', 'error', 'success'].flatMap((ink) =>
      ['ground', 'surface', 'fill'].map((ground) => [ink, ground]),
    ),
    ...['onBoard', 'onBoardQuiet', 'chalk'].flatMap((ink) =>
      ['board', 'boardRaised'].map((ground) => [ink, ground]),
    ),
    ['onChalk', 'chalk'],
    ['onChosen', 'chosen'],
    ['onError', 'error'],
  ])('keeps %s readable on %s', (ink, ground) => {
    expect(wcagContrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test('sets every series off from the plot', () => {
    for (const color of colors.series) expect(wcagContrast(color, colors.surface)).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.entries(VISIONS))('keeps nine series apart under %s', (__, see) => {
    const seen = colors.series.map((color) => clampRgb(see(color)));
    const gaps = seen.flatMap((color, i) =>
      seen.slice(0, i).map((other) => differenceCiede2000()(color, other)),
    );
    expect(gaps).toHaveLength(36);
    expect(Math.min(...gaps)).toBeGreaterThan(12);
  });
});
