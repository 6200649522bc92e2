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
  equations: ["y' = -λ(y - cos t) - sin t", 'λ = 50'],
  y0Exprs: ['2'],
  xEndExpr: '2',
  exactExprs: ['cos t + e^(-λt)'],
};

export const EXAMPLES: ExampleTemplate[] = [
  example('growth', {
    equations: ['dy/dt = ky', 'k = 1'],
    y0Exprs: ['1'],
    xEndExpr: '3',
    hExpr: '0.25',
    method: 'euler',
    exactExprs: ['e^(kt)'],
  }),
  example('logistic', {
    equations: ['dP/dt = rP(1 - P/K)', 'r = 1, K = 100'],
    y0Exprs: ['2'],
    hExpr: '0.5',
    method: 'midpoint',
    exactExprs: ['K/(1 + (K/2 - 1)e^(-rt))'],
  }),
  example('cooling', {
    equations: ['dT/dt = -k(T - A)', 'k = 0.1, A = 20'],
    y0Exprs: ['90'],
    xEndExpr: '60',
    hExpr: '3',
    method: 'heun',
    exactExprs: ['A + (90 - A)e^(-kt)'],
  }),
  example('harmonic', {
    equations: ['d²y/dt² = -ω²y', 'ω = 1'],
    y0Exprs: ['1', '0'],
    xEndExpr: '4pi',
    hExpr: 'pi/20',
    method: 'trapezoid',
    exactExprs: ['cos(ωt)'],
  }),
  example('damped', {
    equations: ["x'' + 2γx' + (ω² + γ²)x = 0", 'γ = 0.2, ω = 2'],
    y0Exprs: ['1', '-γ'],
    xEndExpr: '20',
    hExpr: '0.05',
    method: 'abm4',
    exactExprs: ['e^(-γt) cos(ωt)'],
  }),
  example('resonance', {
    equations: ["y'' + ω²y = F cos(ωt)", 'ω = 1, F = 1'],
    y0Exprs: ['0', '0'],
    xEndExpr: '50',
    method: 'rk4',
    exactExprs: ['F t sin(ωt)/(2ω)'],
  }),
  example('pendulum', {
    equations: ['d²θ/dt² = -(g/L) sin θ', 'g = 9.81, L = 9.81'],
    y0Exprs: ['3', '0'],
    xEndExpr: '40',
    hExpr: '0.05',
    method: 'rk4',
  }),
  example('vanDerPol', {
    equations: ["x'' - μ(1 - x²)x' + x = 0", 'μ = 1'],
    y0Exprs: ['0.1', '0'],
    xEndExpr: '40',
  }),
  example('lotkaVolterra', {
    equations: ["x' = αx - βxy", "y' = δxy - γy", 'α = 1, β = 0.5', 'γ = 0.75, δ = 0.25'],
    y0Exprs: ['6', '1'],
    xEndExpr: '30',
  }),
  example('lorenz', {
    equations: ["x' = σ(y - x)", "y' = x(ρ - z) - y", "z' = xy - βz", 'σ = 10, ρ = 28, β = 8/3'],
    y0Exprs: ['1', '1', '1'],
    xEndExpr: '40',
    hExpr: '0.01',
  }),
  example('stiff', { ...STIFF, hExpr: '0.1', method: 'implicitEuler' }),
  example('unstable', { ...STIFF, hExpr: '1/24', method: 'euler' }),
  example('blowUp', {
    equations: ['dy/dt = y²'],
    y0Exprs: ['1'],
    xEndExpr: '2',
    method: 'dopri54',
    hMinExpr: '1e-4',
    exactExprs: ['1/(1 - t)'],
  }),
];
