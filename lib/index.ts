export { check, type Check } from './analysis/check';
export { solve, type SolveRun } from './analysis/run';
export type { ParseError, ProblemInput } from './problem/input';
export { validate } from './problem/prepare';
export { toCsv, type CsvStyle } from './report/csv';
export type { Limits, MethodId } from './solver/spec';
