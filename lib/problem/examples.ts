import type { StringKey } from '../i18n/translate';
import { NEW_PROBLEM, type ProblemInput } from './input';

type IdOf<Key> = Key extends `example.${infer Id}` ? Id : never;

export interface ExampleTemplate extends ProblemInput {
  id: string;
  titleKey: StringKey;
  descriptionKey: StringKey;
}

function example(id: IdOf<StringKey>, fields: Partial<ProblemInput>): ExampleTemplate {
  return { ...NEW_PROBLEM, ...fields, id, titleKey: `example.${id}`, descriptionKey: `exampleNote.${id}` };
}

const STIFF: Partial<ProblemInput> = {
  equations: ["y' = -50(y - cos(x)) - sin(x)"],
  y0Exprs: ['2'],
  xEndExpr: '2',
  exactExprs: ['cos(x) + exp(-50x)'],
};

export const EXAMPLES: ExampleTemplate[] = [
  example('growth', {
    equations: ["y' = y"],
    y0Exprs: ['1'],
    xEndExpr: '3',
    hExpr: '0.25',
    method: 'euler',
    exactExprs: ['exp(x)'],
  }),
  example('logistic', {
    equations: ["P' = P*(1 - P/100)"],
    y0Exprs: ['2'],
    hExpr: '0.5',
    method: 'midpoint',
    exactExprs: ['100/(1 + 49exp(-x))'],
  }),
  example('cooling', {
    equations: ["T' = -0.1(T - 20)"],
    y0Exprs: ['90'],
    xEndExpr: '60',
    hExpr: '3',
    method: 'heun',
    exactExprs: ['20 + 70exp(-0.1x)'],
  }),
  example('harmonic', {
    equations: ["y1' = y2", "y2' = -y1"],
    y0Exprs: ['1', '0'],
    xEndExpr: '4pi',
    hExpr: 'pi/20',
    method: 'trapezoid',
    exactExprs: ['cos(x)', '-sin(x)'],
  }),
  example('damped', {
    equations: ["y' = v", "v' = -0.4v - 4.04y"],
    y0Exprs: ['1', '-0.2'],
    xEndExpr: '20',
    hExpr: '0.05',
    method: 'abm4',
    exactExprs: ['exp(-0.2x)cos(2x)', '-exp(-0.2x)(0.2cos(2x) + 2sin(2x))'],
  }),
  example('resonance', {
    equations: ["y' = v", "v' = -y + cos(x)"],
    y0Exprs: ['0', '0'],
    xEndExpr: '50',
    method: 'rk4',
    exactExprs: ['x sin(x)/2', '(sin(x) + x cos(x))/2'],
  }),
  example('pendulum', {
    equations: ["θ' = ω", "ω' = -sin(θ)"],
    y0Exprs: ['3', '0'],
    xEndExpr: '40',
    hExpr: '0.05',
    method: 'rk4',
  }),
  example('vanDerPol', {
    equations: ["u' = v", "v' = (1 - u^2)v - u"],
    y0Exprs: ['0.1', '0'],
    xEndExpr: '40',
  }),
  example('lotkaVolterra', {
    equations: ["u' = u - 0.5u*v", "v' = 0.25u*v - 0.75v"],
    y0Exprs: ['6', '1'],
    xEndExpr: '30',
  }),
  example('lorenz', {
    equations: ["u' = 10(v - u)", "v' = u*(28 - w) - v", "w' = u*v - 8/3*w"],
    y0Exprs: ['1', '1', '1'],
    xEndExpr: '40',
    hExpr: '0.01',
  }),
  example('stiff', { ...STIFF, hExpr: '0.1', method: 'implicitEuler' }),
  example('unstable', { ...STIFF, hExpr: '1/24', method: 'euler' }),
  example('blowUp', {
    equations: ["y' = y^2"],
    y0Exprs: ['1'],
    xEndExpr: '2',
    method: 'dopri54',
    hMinExpr: '1e-4',
    exactExprs: ['1/(1 - x)'],
  }),
];
