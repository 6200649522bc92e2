export { toCsv, type CsvStyle } from './csv';
export type { Limits, MethodId, ParseError, ProblemInput } from './problem/model';
export { validate } from './problem/prepare';
export { solve } from './solver/driver';
export type { SolveRun } from './solver/run';
