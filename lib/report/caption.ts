import { print } from '../expression/print';
import { formatApart, formatNumber } from '../format';
import type { Study } from '../plot/scenes/study';

const DIGITS = 10;

const equal = (name: string, value: number): string => `${name}\u00a0=\u00a0${formatNumber(value, DIGITS)}`;

/** The problem that a picture shows. It is printed from the run, whose values may have been varied since they were typed. */
export function captionOf({ model, runs: [{ spec }] }: Study): string[] {
  const { variables, rightSides, formulas, constants, constantsAsTyped } = model;
  const start = formatApart(spec.x0, spec.xEnd);
  return [
    // An equation of higher order stands for those that only name its lower derivatives.
    ...variables.flatMap((name, i) =>
      variables.includes(`${name}'`) ? [] : `${name}' = ${print(rightSides[i], model)}`,
    ),
    ...formulas.map(
      ({ name, tree }) =>
        `${name} = ${print(tree, { ...model, formulas: formulas.filter((other) => other.tree !== tree) })}`,
    ),
    constantsAsTyped.map((k) => equal(constants[k].name, spec.parameters[k])).join(', '),
    variables.map((name, i) => equal(`${name}(${start})`, spec.y0[i])).join(', '),
  ].filter(Boolean);
}
