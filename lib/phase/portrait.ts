import type { Frame } from '../plot/view/viewport';
import { findEquilibria, type Equilibria } from './equilibria';
import type { Flow } from './flow';
import { sample, type Samples } from './samples';

/** A flow's samples and equilibria in any frame. The picture and its marks both ask, and the work is done once. */
export interface Portrait {
  samples: (frame: Frame) => Samples;
  equilibria: (frame: Frame) => Equilibria;
}

function perFrame<Result>(compute: (frame: Frame) => Result): (frame: Frame) => Result {
  const known = new WeakMap<Frame, Result>();
  return (frame) => {
    const result = known.get(frame) ?? compute(frame);
    known.set(frame, result);
    return result;
  };
}

export function portraitOf(flow: Flow): Portrait {
  const samples = perFrame((frame) => sample(flow, frame));
  return { samples, equilibria: perFrame((frame) => findEquilibria(samples(frame))) };
}
