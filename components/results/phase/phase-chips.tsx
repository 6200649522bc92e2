import { useState, type ReactNode } from 'react';
import type { PlotState } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import type { PhaseChoices } from '@/lib/plot/scenes/phase';
import { Swatch } from '../../plot/swatch';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { ActionChip } from '../action-chip';
import { ChipRow } from '../chip-row';

interface Props extends Pick<PlotState<PhaseChoices>, 'choices' | 'choose'> {
  variables: readonly string[];
  hasFlow: boolean;
}

const LAYERS = ['field', 'nullclines', 'equilibria'] as const;

export function AxisPickers({ variables, hasFlow, choices, choose }: Props): ReactNode {
  const t = useTranslate();
  const [openAxis, setOpenAxis] = useState<number | null>(null);

  function pick(axis: number, variable: number): void {
    setOpenAxis(null);
    choose(({ axes }) => {
      const other = axes[1 - axis] === variable ? axes[axis] : axes[1 - axis];
      return { axes: axis === 0 ? [variable, other] : [other, variable] };
    });
  }

  return (
    <>
      <ChipRow>
        {choices.axes.map((variable, axis) => (
          <Chip
            key={axis}
            testID={`pick-${axis === 0 ? 'horizontal' : 'vertical'}`}
            role="button"
            label={variables[variable]}
            aria-label={t(axis === 0 ? 'phase.horizontal' : 'phase.vertical', { name: variables[variable] })}
            aria-expanded={openAxis === axis}
            isOn={openAxis === axis}
            onPress={() => setOpenAxis(openAxis === axis ? null : axis)}
          >
            <Icon name={axis === 0 ? 'arrow-right' : 'arrow-up'} scale="smallIcon" />
            {hasFlow && choices.nullclines && <Swatch paint={variable} />}
          </Chip>
        ))}
      </ChipRow>
      {openAxis !== null && (
        <ChipRow>
          {variables.map((name, i) => (
            <Chip
              key={name}
              testID={`component-${i}`}
              label={name}
              isOn={choices.axes[openAxis] === i}
              onPress={() => pick(openAxis, i)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

/** The lock, and for a flow its layers. */
export function PhaseControls({
  equalScales,
  hasFlow,
  choices,
  choose,
}: Omit<Props, 'variables'> & { equalScales: boolean }): ReactNode {
  const t = useTranslate();
  return (
    <ChipRow>
      <Chip
        testID="equal-scales"
        role="switch"
        label={t('phase.equalScale')}
        isOn={equalScales}
        onPress={() => choose(() => ({ equalScales: !equalScales }))}
      />
      {hasFlow &&
        LAYERS.map((layer) => (
          <Chip
            key={layer}
            testID={`layer-${layer}`}
            role="switch"
            label={t(`phase.${layer}`)}
            isOn={choices[layer]}
            onPress={() => choose((old) => ({ [layer]: !old[layer] }))}
          />
        ))}
      {choices.seeds.length > 0 && (
        <ActionChip
          testID="clear-orbits"
          icon="trash-2"
          label={t('phase.clearOrbits')}
          onPress={() => choose(() => ({ seeds: [] }))}
        />
      )}
    </ChipRow>
  );
}
