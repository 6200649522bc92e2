import type { ReactNode } from 'react';
import type { PlotState } from '@/contexts/plot';
import { formatSpan } from '@/lib/format';
import type { GraphChoices, GraphScene } from '@/lib/plot/scenes/graph';
import { Swatch } from '../../plot/swatch';
import { Chip } from '../../ui/chip';
import { Keys } from '../keys';

interface Props extends Pick<PlotState<GraphChoices>, 'choices' | 'choose'> {
  variables: string[];
  scene: GraphScene;
}

/** A switch for each variable, and a key to the other lines. */
export function Legend({ variables, scene: { keys, ownRanges }, choices, choose }: Props): ReactNode {
  const toggle = (variable: number): void =>
    choose(({ hidden }) => ({
      hidden: hidden.includes(variable) ? hidden.filter((i) => i !== variable) : [...hidden, variable],
    }));
  return (
    <Keys keys={keys}>
      {variables.map((name, i) => (
        <Chip
          key={name}
          testID={`legend-${i}`}
          role="switch"
          label={ownRanges ? `${name}: ${formatSpan(ownRanges[i].low, ownRanges[i].high)}` : name}
          isOn={!choices.hidden.includes(i)}
          onPress={() => toggle(i)}
        >
          <Swatch paint={i} isHollow={choices.hidden.includes(i)} />
        </Chip>
      ))}
    </Keys>
  );
}
