/** An explicit Runge–Kutta method: stage s is taken at x + c[s]·h from y + h·Σ a[s][j]·k[j]. */
export interface Tableau {
  c: number[];
  a: number[][];
  b: number[];
}

export const EULER: Tableau = { c: [0], a: [[]], b: [1] };

export const HEUN: Tableau = { c: [0, 1], a: [[], [1]], b: [1 / 2, 1 / 2] };

export const MIDPOINT: Tableau = { c: [0, 1 / 2], a: [[], [1 / 2]], b: [0, 1] };

export const RK4: Tableau = {
  c: [0, 1 / 2, 1 / 2, 1],
  a: [[], [1 / 2], [0, 1 / 2], [0, 0, 1]],
  b: [1 / 6, 1 / 3, 1 / 3, 1 / 6],
};

/** Weights of the slopes at the last four points, newest first. */
export const ADAMS_BASHFORTH = [55 / 24, -59 / 24, 37 / 24, -9 / 24];

/** Weights of the predicted slope and the slopes at the last three points. */
export const ADAMS_MOULTON = [9 / 24, 19 / 24, -5 / 24, 1 / 24];

const FIFTH_ORDER = [35 / 384, 0, 500 / 1113, 125 / 192, -2187 / 6784, 11 / 84];

/** The last stage is the slope at the new point, and so the next step's first. */
export const DORMAND_PRINCE: Tableau = {
  c: [0, 1 / 5, 3 / 10, 4 / 5, 8 / 9, 1, 1],
  a: [
    [],
    [1 / 5],
    [3 / 40, 9 / 40],
    [44 / 45, -56 / 15, 32 / 9],
    [19372 / 6561, -25360 / 2187, 64448 / 6561, -212 / 729],
    [9017 / 3168, -355 / 33, 46732 / 5247, 49 / 176, -5103 / 18656],
    FIFTH_ORDER,
  ],
  b: FIFTH_ORDER,
};

/** The fifth-order weights less the fourth-order ones. */
export const DORMAND_PRINCE_ERROR = [
  71 / 57600,
  0,
  -71 / 16695,
  71 / 1920,
  -17253 / 339200,
  22 / 525,
  -1 / 40,
];

/** Weights of the quartic term of the continuous extension. */
export const DORMAND_PRINCE_QUARTIC = [
  -12715105075 / 11282082432,
  0,
  87487479700 / 32700410799,
  -10690763975 / 1880347072,
  701980252875 / 199316789632,
  -1453857185 / 822651844,
  69997945 / 29380423,
];

/** An implicit method's weights of the slopes at the step's start and end. */
export type ImplicitWeights = [start: number, end: number];

export const IMPLICIT_EULER: ImplicitWeights = [0, 1];

export const TRAPEZOID: ImplicitWeights = [1 / 2, 1 / 2];
