import type { Extent } from '../../extent';
import type { Truth } from '../../analysis/truth';
import type { Job } from '../../job';
import { extentOf } from '../curves/extent';
import type { Lens, Stretch } from '../curves/lens';
import { trackingSheet } from '../curves/run-tracks';
import { sheetOf, type Sheet } from '../curves/sheet';
import { fitAxis, valueAt, type Axis, type View } from '../view/viewport';
import { exitOf, firstGraphView, type Exit, type Framed, type Tracked } from './first-view';
import { trustedSheetOf } from './run-looks';
import type { Study } from './study';

/** What a graph is to show. */
export interface Subject {
  /** One for each run; null if its errors are not known. */
  sheets: (Sheet | null)[];
  /** The true solution, if the first view is to frame it. */
  truth: Truth | null;
  /** The ghost, if it is drawn. */
  ghost: Study['ghost'];
  shown: number[];
  showsExact: boolean;
  log: boolean;
  logX: boolean;
  ownScales: boolean;
}

export interface GraphFrame {
  home: View;
  lens: Lens;
  /** Where the first run's curves leave the first view. */
  exits: (Exit & { variable: number })[];
  /** Each variable's extremes, if each has a scale of its own. */
  ownRanges: Extent[] | null;
}

const LOG_X_MARGIN = 0.03;
/** An adaptive method's first steps can be very short, and would give most of the axis to nothing. */
const MOST_DECADES = 16;

function logAxisOver(linear: Axis, xs: Float64Array): Axis {
  const [first, last] = [xs[0], xs[xs.length - 1]];
  const high = Math.min(Math.max(first, last), valueAt(linear, 1));
  if (!(high > 0)) return fitAxis(0, 0, LOG_X_MARGIN, true);
  const low = xs.reduce((least, x) => (x > 0 && x < least ? x : least), high);
  const top = Math.log10(high);
  return fitAxis(
    Math.max(Math.log10(low), Math.min(first, last) > 0 ? -Infinity : top - MOST_DECADES),
    top,
    LOG_X_MARGIN,
    true,
  );
}

function stretchOnto(target: Axis, own: Axis): Stretch {
  const factor = target.radius / own.radius;
  return { factor, shift: target.centre - factor * own.centre };
}

function* fitted({ model, runs }: Study, subject: Subject): Job<GraphFrame> {
  const { sheets, truth, shown, showsExact, log, logX, ownScales } = subject;
  const byRun: Tracked[][] = [];
  for (const [k, sheet] of sheets.entries())
    byRun.push(sheet ? (yield* trackingSheet(sheet, log)).map((track) => ({ run: runs[k], track })) : []);
  const trueTracks = truth && (yield* trackingSheet(trustedSheetOf(truth), log));

  // Automatic has no errors to plot, and the first run that has is framed in its place.
  const [own = [], ...rivals] = byRun.filter((tracks) => tracks.length > 0);
  const run = own[0]?.run ?? runs[0];
  const framed = own.map(({ track }, i): Framed => ({
    track,
    exact: showsExact ? runs[0].exact?.[i] : undefined,
    truth: truth && trueTracks ? { run: truth, track: trueTracks[i] } : undefined,
    rivals: rivals.flatMap((tracks) => tracks[i] ?? []),
  }));
  const drawn = shown.filter((i) => framed[i]);
  const { x, y } = firstGraphView(
    run,
    drawn.map((i) => framed[i]),
    log,
  );
  const isApart = ownScales && !log && drawn.length > 1;
  const ownAxes = isApart ? model.variables.map((_, i) => firstGraphView(run, [framed[i]], log).y) : null;
  const home = { x: logX ? logAxisOver(x, run.points.x) : x, y: ownAxes?.[drawn[0]] ?? y };
  return {
    home,
    lens: { log, logX, stretches: ownAxes?.map((axis) => stretchOnto(home.y, axis)) ?? null },
    exits: (run === runs[0] ? drawn : []).flatMap((variable) => {
      const exit = exitOf(framed[variable].track, ownAxes?.[variable] ?? y);
      return exit ? { ...exit, variable } : [];
    }),
    ownRanges: ownAxes && own.map(({ track }) => extentOf(track)),
  };
}

/** While a slider moves, each variable keeps the scale that it had: stretched anew, it would seem not to change. */
export function* framing(study: Study, subject: Subject): Job<GraphFrame> {
  const frame = yield* fitted(study, subject);
  const { ghost } = subject;
  if (!study.isDraft || !ghost || !frame.ownRanges) return frame;
  const { lens } = yield* fitted({ ...study, runs: [ghost] }, { ...subject, sheets: [sheetOf(ghost)] });
  return { ...frame, lens };
}
