export type { Limits, MethodId, ParseError, ProblemInput } from './problem/model';
export { validate } from './problem/prepare';
export { toCsv, type CsvStyle } from './report/csv';
export { solve } from './solver/driver';
export type { SolveRun } from './solver/run';
