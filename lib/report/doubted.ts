import type { Translate } from '../i18n/translate';
import type { Study } from '../plot/scenes/study';
import { runName } from '../plot/scenes/words';
import { lastX } from './rows';
import { placeText } from './verdict';

/** A line for each run with rows that are off or unconfirmed, as are all of one that is not checked. */
export function doubtedStretches({ model, runs, checks }: Study, t: Translate): string[] {
  return runs.flatMap((run, k) => {
    const { spec } = run;
    const off = checks[k] ? checks[k].off : { from: spec.x0, to: lastX(run) };
    if (!off) return [];
    const stretch = `${model.independent} = ${placeText(off.from, spec)} … ${placeText(off.to, spec)}`;
    return runs.length > 1 ? `${stretch} (${runName(spec, t)})` : stretch;
  });
}
