/** Writes f, ∂f/∂u, ∂f/∂v, g, ∂g/∂u and ∂g/∂v at (u, v) into `out`. */
export type Linearisation = (u: number, v: number, out: Float64Array) => void;

/** Where the four derivatives stand in `out`. */
export const SLOPES = [1, 2, 4, 5];
