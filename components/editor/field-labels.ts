import type { Translate } from '@/lib/i18n/translate';
import type { Field, ParseError, ProblemInput } from '@/lib/problem/input';
import type { Preparation } from '@/lib/problem/prepare';
import { METHODS } from '@/lib/solver/method-table';

const LABEL_KEYS = {
  equations: 'editor.equations',
  x0Expr: 'editor.x0',
  xEndExpr: 'editor.xEnd',
  hExpr: 'editor.step',
  method: 'editor.method',
  rtolExpr: 'editor.rtol',
  atolExpr: 'editor.atol',
  hMinExpr: 'editor.hMin',
  exactExprs: 'editor.exact',
} as const;

/** A longer start would crowd the labels y(0), y′(0), … */
const LONGEST_START = 6;

/** A field's name in the problem's own letters. */
export function fieldLabel(
  field: Field,
  { input, outline, stated }: Preparation & { input: ProblemInput },
  t: Translate,
): string {
  const { independent: letter, variables } = outline;
  const [name, index] = field.split('.');
  if (name === 'y0Exprs') {
    const start = (stated.get('x0Expr') ?? input.x0Expr).trim();
    const variable = variables[Number(index)].replace(/'/g, '′') || '…';
    return `${variable}(${start !== '' && start.length <= LONGEST_START ? start : `${letter}₀`})`;
  }
  if (field === 'hExpr' && METHODS[input.method].control === 'tolerances') return t('editor.firstStep');
  return t(LABEL_KEYS[name as keyof typeof LABEL_KEYS], { letter });
}

/** A message after its place: a line and column, or a one-line field's `label` and column. */
export function placedMessage(
  { line, column, messageKey, params }: ParseError,
  t: Translate,
  label?: string,
): string {
  return t(label ? 'editor.atColumn' : 'editor.atLine', {
    field: label ?? '',
    line,
    column,
    message: t(messageKey, params),
  });
}
