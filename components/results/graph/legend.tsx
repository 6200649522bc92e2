import type { ReactNode } from 'react';
import type { PlotState } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import type { GraphChoices } from '@/lib/plot/scenes/graph';
import type { Study } from '@/lib/plot/scenes/study';
import { Swatch } from '../../plot/swatch';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../chip-row';

interface Props extends Pick<PlotState<GraphChoices>, 'choices' | 'choose'> {
  study: Study;
}

/** A switch for each series, and those that change what the y axis shows. */
export function Legend({ study, choices, choose }: Props): ReactNode {
  const t = useTranslate();
  const toggle = (variable: number): void =>
    choose(({ hidden }) => ({
      hidden: hidden.includes(variable) ? hidden.filter((i) => i !== variable) : [...hidden, variable],
    }));
  return (
    <ChipRow>
      {study.model.variables.map((name, i) => (
        <Chip
          key={name}
          testID={`legend-${i}`}
          role="switch"
          label={name}
          isOn={!choices.hidden.includes(i)}
          onPress={() => toggle(i)}
        >
          <Swatch paint={i} isHollow={choices.hidden.includes(i)} />
        </Chip>
      ))}
      <Chip
        testID="log-y"
        role="switch"
        label={t('graph.log')}
        isOn={choices.log}
        onPress={() => choose(({ log }) => ({ log: !log }))}
      />
      {study.runs[0].exact && (
        <Chip
          testID="show-errors"
          role="switch"
          label={t('graph.errors')}
          isOn={choices.errors}
          onPress={() => choose(({ errors }) => ({ errors: !errors }))}
        />
      )}
    </ChipRow>
  );
}
