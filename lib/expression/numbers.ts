import { matchAt, plainDigits } from './characters';
import { ExpressionError } from './error';

/** Most numbers are short and whole, and need none of the checks below. */
const SIMPLE = /\d{1,15}(?![\d.,eE]|\s*[×·⋅])/y;
const POINT_MANTISSA = /\d[\d.]*|\.\d[\d.]*/y;
const COMMA_MANTISSA = /\.?\d(?:[\d.]|,\d)*/y;
const EXPONENT = /[eE][+\-−–]?\d+/y;
/** 2·10⁻³ as it is written with a point for the product, or as a PDF gives it up without its raised exponent. */
const POWER_OF_TEN = /(?:(\d+)\.10(?:\s*\^\s*\(?[-−–]|⁻)|(\d[\d.,]*)\s*[×·⋅]\s*10[-−–])([\d⁰¹²³⁴⁵⁶⁷⁸⁹]+)/y;

function checkPowerOfTen(line: string, index: number): void {
  POWER_OF_TEN.lastIndex = index;
  const match = POWER_OF_TEN.exec(line);
  if (!match) return;
  const [text, beforePoint, beforeTimes, digits] = match;
  const exponent = plainDigits(digits);
  const other = beforePoint ? `${beforePoint}.1^-${exponent}` : `${beforeTimes}*10 - ${exponent}`;
  throw new ExpressionError('error.twoReadings', index, {
    text,
    one: `${beforePoint ?? beforeTimes}*10^-${exponent}`,
    other,
  });
}

/** The number that starts at `index`, with a point for its decimal mark and as long as it was typed, or nothing. */
export function numberAt(line: string, index: number, commaSeparates: boolean): string {
  const simple = matchAt(SIMPLE, line, index);
  if (simple) return simple;
  const mantissa = matchAt(commaSeparates ? POINT_MANTISSA : COMMA_MANTISSA, line, index);
  if (!mantissa) return '';
  checkPowerOfTen(line, index);
  if (/^[1-9]\d{0,2},\d{3}(?!\d)/.test(mantissa)) {
    const params = { text: mantissa, whole: mantissa.replace(/,/g, ''), decimal: mantissa.replace(',', '.') };
    throw new ExpressionError('error.thousandOrOne', index, params);
  }
  if (/[.,].*[.,]/.test(mantissa)) throw new ExpressionError('error.badNumber', index, { text: mantissa });

  const exponent = matchAt(EXPONENT, line, index + mantissa.length);
  const text = mantissa.replace(',', '.') + exponent.replace(/[−–]/, '-');
  if (!Number.isFinite(Number(text))) throw new ExpressionError('error.numberTooLarge', index);
  return text;
}
