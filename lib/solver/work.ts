import type { System } from '../codegen/system';

/** Operations between two looks at the clock: about a millisecond on a phone. */
export const WORK_PER_CHUNK = 70_000;
const WORK_PER_VARIABLE = 7;

/** The operations in one evaluation of the right sides, with the sums that lead up to it. */
export function workOf({ work, size }: System): number {
  return work + WORK_PER_VARIABLE * size;
}
