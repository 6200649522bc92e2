import type { ReactNode } from 'react';
import type { PlotState } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import type { PhaseScene } from '@/lib/plot/scenes/phase';
import type { PhaseChoices } from '@/lib/plot/scenes/phase-choices';
import { Chip } from '../../ui/chip';
import { ActionChip } from '../action-chip';
import { ChipRow } from '../chip-row';

interface Props extends Pick<PlotState<PhaseChoices>, 'choices' | 'choose'> {
  scene: PhaseScene;
  onFill: () => void;
}

const LAYERS = ['field', 'nullclines', 'equilibria', 'separatrices'] as const;

/** The layers that the equations have, the lock, and the added orbits. */
export function PhaseControls({ scene, choices, choose, onFill }: Props): ReactNode {
  const t = useTranslate();
  const { hasFlow, hasEquilibria } = scene;
  const { equalScales } = scene.axes;
  return (
    <ChipRow>
      {LAYERS.filter((layer) => (layer === 'equilibria' ? hasEquilibria : hasFlow)).map((layer) => (
        <Chip
          key={layer}
          testID={`layer-${layer}`}
          role="switch"
          label={t(`phase.${layer}`)}
          isOn={choices[layer]}
          onPress={() => choose((old) => ({ [layer]: !old[layer] }))}
        />
      ))}
      <Chip
        testID="equal-scales"
        role="switch"
        label={t('phase.equalScale')}
        isOn={equalScales}
        onPress={() => choose(() => ({ equalScales: !equalScales }))}
      />
      {hasFlow && <ActionChip testID="fill" icon="wind" label={t('phase.fill')} onPress={onFill} />}
      {(choices.seeds.length > 0 || choices.fill) && (
        <ActionChip
          testID="clear-orbits"
          icon="trash-2"
          label={t('phase.clearOrbits')}
          onPress={() => choose(() => ({ seeds: [], fill: null }))}
        />
      )}
    </ChipRow>
  );
}
