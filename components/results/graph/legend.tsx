import type { ReactNode } from 'react';
import { usePlots } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { ChipRow } from '../../plot/chip-row';
import { Swatch } from '../../plot/swatch';
import { Chip } from '../../ui/chip';

/** A switch for each series, and those that change what the y axis shows. */
export function Legend(): ReactNode {
  const t = useTranslate();
  const { run, choices, choose } = usePlots();
  const toggle = (variable: number): void =>
    choose(({ hidden }) => ({
      hidden: hidden.includes(variable) ? hidden.filter((i) => i !== variable) : [...hidden, variable],
    }));
  return (
    <ChipRow>
      {run.prepared.variables.map((name, i) => (
        <Chip
          key={name}
          testID={`legend-${i}`}
          role="switch"
          label={name}
          isOn={!choices.hidden.includes(i)}
          onPress={() => toggle(i)}
        >
          <Swatch variable={i} isHollow={choices.hidden.includes(i)} />
        </Chip>
      ))}
      <Chip
        testID="log-y"
        role="switch"
        label={t('graph.log')}
        isOn={choices.log}
        onPress={() => choose(({ log }) => ({ log: !log }))}
      />
      {run.exact && (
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
