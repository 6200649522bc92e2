import type { Job } from '../../job';
import { rawAt, reachOf } from '../../plot/curves/track';
import { UNDERFLOW } from '../../solver/automatic/floors';
import type { Region } from '../cell';
import { FAR, type Dynamics } from '../dynamics';
import { sidesOf } from '../surface';
import { firstSteps, lostFrom, STEPS_PER_CHUNK, type Half } from './half';

// Only errors across an orbit show in its picture: one that is early or late still draws the same curve.
// These loops read every step, and compare where they could call Math, whose calls are slow on Hermes.

/** How far each step of a Half may lie from the true orbit, in each of the plane's variables. */
export type Doubts = [Float64Array, Float64Array];

/** The doubt that may be drawn, in pixels, and how much more for each pixel that a step lies outside the picture. */
const ALLOWED = 2;
const ALLOWED_OUTSIDE = 0.05;
/**
 * By how much of a step one pass may fall behind the other. Passes that part faster have come to a saddle at
 * different distances, and their errors then choose the way on.
 */
const SLIP = 0.15;
/** The share of a step over which its direction is read. */
const NUDGE = 1e-3;

interface Gaps {
  gaps: Doubts;
  /** The rougher pass's step in which the comparison ended. */
  reached: number;
}

/**
 * How far a pass lies from a rougher one, as far as both go. Before time 0 they lead in from different starts, and
 * the first gap after it stands for them.
 */
export function* gapsBetween(rough: Half, fine: Half, [unitU, unitV]: number[]): Job<Gaps> {
  const { times } = rough;
  const [roughU, roughV] = rough.tracks;
  const [{ raw: us }, { raw: vs }] = fine.tracks;
  const [gapsU, gapsV] = [new Float64Array(us.length - 1), new Float64Array(us.length - 1)];
  const lastStep = times.length - 2;
  let [at, lag, step, leadIn] = [0, 0, 0, 0];

  /** The share of the rough pass's step `at` at a time, having moved `at` to it. */
  function shareAt(time: number): number {
    while (at < lastStep && time > times[at + 1]) at++;
    while (at > 0 && time < times[at]) at--;
    return (time - times[at]) / (times[at + 1] - times[at]);
  }

  for (; lastStep >= 0 && step < gapsU.length; step++) {
    const time = fine.times[step + 1];
    if (time <= 0) {
      leadIn++;
      continue;
    }
    let theta = shareAt(time + lag);
    if (theta > 1) {
      // The step in which the rough pass ends is as good as the one before it.
      gapsU[step] = gapsU[step - 1] || 0;
      gapsV[step] = gapsV[step++ - 1] || 0;
      break;
    }
    const u = rawAt(roughU, at, theta);
    const v = rawAt(roughV, at, theta);
    const alongU = (rawAt(roughU, at, theta + NUDGE) - u) / unitU;
    const alongV = (rawAt(roughV, at, theta + NUDGE) - v) / unitV;
    const ahead = (alongU * (us[step + 1] - u)) / unitU + (alongV * (vs[step + 1] - v)) / unitV;
    const slip = (ahead / (alongU * alongU + alongV * alongV)) * NUDGE * (times[at + 1] - times[at]) || 0;
    const most = SLIP * (time - fine.times[step]);
    lag += slip > most ? most : slip < -most ? -most : slip;
    theta = shareAt(time + lag);
    const gapU = us[step + 1] - rawAt(roughU, at, theta);
    const gapV = vs[step + 1] - rawAt(roughV, at, theta);
    gapsU[step] = gapU < 0 ? -gapU : gapU;
    gapsV[step] = gapV < 0 ? -gapV : gapV;
    if (step % STEPS_PER_CHUNK === 0) yield step / gapsU.length;
  }
  const [inU, inV] = [gapsU, gapsV].map((gaps) => gaps.fill(gaps[leadIn] || 0, 0, leadIn).subarray(0, step));
  return { gaps: [inU, inV], reached: at };
}

/** The errors that went into a pass. */
export interface Errors {
  tolerance: number;
  /** How large the picture was in each variable, and by what share of that the start may be off. */
  sizes: number[];
  atStart: number;
}

/**
 * What the flow makes of a pass's own errors. Two passes can agree and be wrong, where both have lost a tiny distance
 * from a curve that first attracts and then repels. An error across the orbit, times the speed, grows with the divergence.
 */
export function* magnified(dynamics: Dynamics, half: Half, errors: Errors): Job<Doubts> {
  const { direction, times, tracks } = half;
  const { tolerance, sizes, atStart } = errors;
  const [f, g] = sidesOf(dynamics).map(({ whole }) => whole);
  const [{ raw: us }, { raw: vs }] = tracks;
  const [doubtsU, doubtsV] = [new Float64Array(us.length - 1), new Float64Array(us.length - 1)];
  const [sizeU, sizeV] = sizes;
  const middle = [0, 0];

  /** A variable that has never moved is exact. */
  function errorOf(values: Float64Array, step: number, size: number): number {
    const value = values[step + 1];
    if (value === values[0]) return 0;
    const share = (value < 0 ? -value : value) / size;
    return tolerance * (share < FAR ? share : FAR) + Number.EPSILON * share + UNDERFLOW / size;
  }

  for (let step = 0, across = atStart, lastSpeed = 0; step < doubtsU.length; step++) {
    const riseU = (us[step + 1] - us[step]) / sizeU;
    const riseV = (vs[step + 1] - vs[step]) / sizeV;
    const length = Math.sqrt(riseU * riseU + riseV * riseV);
    if (length === 0) continue;
    const shareU = (riseV < 0 ? -riseV : riseV) / length;
    const shareV = (riseU < 0 ? -riseU : riseU) / length;
    const own = shareU * errorOf(us, step, sizeU) + shareV * errorOf(vs, step, sizeV);
    const time = times[step + 1] - times[step];
    middle[0] = rawAt(tracks[0], step, 1 / 2);
    middle[1] = rawAt(tracks[1], step, 1 / 2);
    const growth = Math.exp((f.at(middle)[1] + g.at(middle)[2]) * direction * time || 0);
    const slowing = (lastSpeed * time) / length || 1;
    // At a jump errors do not follow the divergence: sticking wipes them out.
    across = f.canJump || g.canJump ? atStart + own : (across * slowing + own) * growth || 0;
    lastSpeed = length / time;
    doubtsU[step] = across * shareU * sizeU;
    doubtsV[step] = across * shareV * sizeV;
    if (step % STEPS_PER_CHUNK === 0) yield step / doubtsU.length;
  }
  return [doubtsU, doubtsV];
}

/** A Half, and how well it is known. */
export class Doubted {
  /** The largest doubt in each variable. */
  readonly worst: number[];

  constructor(
    readonly half: Half,
    private readonly doubts: Doubts[],
  ) {
    this.worst = [0, 1].map((i) => Math.max(...doubts.map((each) => largestOf(each[i]))));
  }

  /** How many of its steps come before the first that may be visibly wrong in a region. */
  private soundSteps({ lows, highs, pixel }: Region): number {
    const { times, tracks } = this.half;
    const outside = (i: number, step: number): number => {
      const [from, to] = [tracks[i].raw[step], tracks[i].raw[step + 1]];
      const gap = Math.max(lows[i] - Math.max(from, to), Math.min(from, to) - highs[i]);
      return (gap - reachOf(tracks[i], step)) / pixel[i];
    };
    let sound = times.length - 1;
    for (let i = 0; i < 2; i++) {
      const allowed = ALLOWED * pixel[i];
      if (this.worst[i] <= allowed) continue;
      for (const { [i]: doubts } of this.doubts)
        for (let step = 0; step < sound; step++) {
          if (doubts[step] <= allowed) continue;
          const leeway = ALLOWED_OUTSIDE * Math.max(outside(0, step), outside(1, step));
          if (!(doubts[step] <= allowed + leeway * pixel[i])) sound = step;
        }
    }
    return sound;
  }

  holdsIn(region: Region): boolean {
    return this.soundSteps(region) === this.half.times.length - 1;
  }

  /** As much of it as can be drawn in a region. */
  *drawnIn(region: Region): Job<Half> {
    const { half } = this;
    const [sound, steps] = [this.soundSteps(region), half.times.length - 1];
    if (sound === steps) return half;
    const margins = [0, 1].map((i) => Math.min(...this.doubts.map((doubts) => doubts[i][sound])));
    return { ...(yield* firstSteps(half, sound)), lost: lostFrom(half, sound, margins) };
  }
}

function largestOf(values: Float64Array): number {
  let largest = 0;
  for (let k = 0; k < values.length; k++) if (values[k] > largest) largest = values[k];
  return largest;
}
