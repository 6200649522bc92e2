import { memo, type ReactNode } from 'react';
import type { PlotState } from '@/contexts/plot';
import type { GraphChoices, GraphScene } from '@/lib/plot/scenes/graph';
import { Swatch } from '../../plot/swatch';
import { Chip } from '../../ui/chip';
import { Keys } from '../keys';

type Props = Pick<GraphScene, 'labels' | 'keys'> & Pick<PlotState<GraphChoices>, 'choices' | 'choose'>;

/** Each frame of a slider brings a new scene, and nearly always the same legend. */
const isSame = (a: Props, b: Props): boolean =>
  a.choices === b.choices && JSON.stringify([a.labels, a.keys]) === JSON.stringify([b.labels, b.keys]);

/** A switch for each variable, and a key to the other lines. */
export const Legend = memo(function Legend({ labels, keys, choices, choose }: Props): ReactNode {
  const toggle = (variable: number): void =>
    choose(({ hidden }) => ({
      hidden: hidden.includes(variable) ? hidden.filter((i) => i !== variable) : [...hidden, variable],
    }));
  return (
    <Keys keys={keys}>
      {labels.map((label, i) => (
        <Chip
          key={i}
          testID={`legend-${i}`}
          role="switch"
          label={label}
          isOn={!choices.hidden.includes(i)}
          onPress={() => toggle(i)}
        >
          <Swatch paint={i} isHollow={choices.hidden.includes(i)} />
        </Chip>
      ))}
    </Keys>
  );
}, isSame);
