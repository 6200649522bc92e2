import type { Translate } from '../../i18n/translate';
import type { Job } from '../../job';
import { plot } from '../../theme';
import { trackingSheet } from '../curves/run-tracks';
import { sheetBetween, sheetOf, type Sheet } from '../curves/sheet';
import type { Curve } from '../curves/track';
import { ghostLook, runLook, shownTruth, TRUE_LOOK, trustedSheetOf } from './run-looks';
import type { Key, Layer, Orbit, Style } from './scene';
import { stillLayer } from './still-layer';
import type { Study } from './study';
import { ghostKeys, offWord, runKeys } from './words';

/** What a Study puts on the phase plane: its runs, and over them the stretch that is off, the truth and the ghost. */
export function* runOrbits(
  study: Study,
  axes: number[],
  t: Translate,
): Job<{ orbits: Orbit[]; over: Layer[]; keys: Key[] }> {
  const { model, runs, checks, ghost } = study;
  const look: Style = { paint: 'ink', width: model.variables.length > 2 ? plot.thinCurve : plot.curve };
  const { x0, xEnd } = runs[0].spec;

  function* curveOf(sheet: Sheet): Job<Curve> {
    const tracks = yield* trackingSheet(sheet);
    return { across: tracks[axes[0]], up: tracks[axes[1]] };
  }
  function* layerOf(id: string, sheet: Sheet, style: Style): Job<Layer> {
    return stillLayer(id, yield* curveOf(sheet), style);
  }

  const orbits: Orbit[] = [];
  for (const [k, run] of runs.entries()) {
    const pieces = [{ ...(yield* curveOf(sheetOf(run))), direction: Math.sign(xEnd - x0) }];
    orbits.push({ id: 'orbit', style: runLook(look, k, model.variables.length), pieces });
  }

  const over: Layer[] = [];
  const off = checks[0]?.off;
  const truth = shownTruth(checks[0], null);
  // It is a little wider, so that no fringe of the ink below shows.
  const offLook: Style = { paint: 'off', width: look.width + plot.hairline / 2 };
  if (off)
    over.push(yield* layerOf('off-stretch', sheetBetween(sheetOf(runs[0]), off.from, off.to), offLook));
  if (truth) over.push(yield* layerOf('true-orbit', trustedSheetOf(truth), TRUE_LOOK));
  if (ghost) over.push(yield* layerOf('ghost-orbit', sheetOf(ghost), ghostLook(look)));
  const keys = [
    ...runKeys(study, t),
    ...(off ? [{ label: offWord(checks[0], t), style: offLook }] : []),
    ...(truth ? [{ label: t('plot.true'), style: TRUE_LOOK }] : []),
    ...ghostKeys(study, look, t),
  ];
  return { orbits, over, keys };
}
