import type { Translate } from '@/lib/i18n/translate';
import { variablesOf } from '@/lib/problem/outline';
import type { Field, ProblemInput } from '@/lib/problem/input';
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

export function fieldLabel(field: Field, input: ProblemInput, t: Translate): string {
  const [name, index] = field.split('.');
  if (name === 'y0Exprs')
    return t('editor.initialValue', { name: variablesOf(input.equations)[Number(index)] || '…' });
  if (field === 'hExpr' && METHODS[input.method].control === 'tolerances') return t('editor.firstStep');
  return t(LABEL_KEYS[name as keyof typeof LABEL_KEYS]);
}
