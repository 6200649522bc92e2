import type { ReactNode } from 'react';
import type { PlotState } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { hasErrors, type GraphChoices } from '@/lib/plot/scenes/graph';
import { shownTruth } from '@/lib/plot/scenes/run-looks';
import type { Study } from '@/lib/plot/scenes/study';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { ActionChip } from '../action-chip';
import { ChipRow } from '../chip-row';

interface Props extends Pick<PlotState<GraphChoices>, 'choices' | 'choose'> {
  study: Study;
  hasSlopes: boolean;
}

/** The graph's part of the View panel. It offers only what this Study can show. */
export function GraphControls({ study, hasSlopes, choices, choose }: Props): ReactNode {
  const t = useTranslate();
  const { model, runs, checks } = study;
  const chip = (
    testID: string,
    label: string,
    choice: keyof GraphChoices,
    isOn = !!choices[choice],
  ): ReactNode => (
    <Chip
      testID={testID}
      role="switch"
      label={label}
      isOn={isOn}
      onPress={() => choose(() => ({ [choice]: !isOn }))}
    />
  );
  const hasTruth = !runs[0].selfCheck && runs[0].status !== 'cancelled' && !choices.errors;
  return (
    <ChipRow>
      {chip('log-x', t('graph.logX', { letter: model.independent }), 'logX')}
      {chip('log-y', t('graph.log'), 'log')}
      {hasErrors(study) && chip('show-errors', t('graph.errors'), 'errors')}
      {hasTruth &&
        chip('show-truth', t('graph.truth'), 'truth', choices.truth ?? shownTruth(checks[0], null) !== null)}
      {model.variables.length > 1 && !choices.log && chip('own-scales', t('graph.ownScales'), 'ownScales')}
      {hasSlopes && chip('layer-field', t('graph.field'), 'field')}
      {hasSlopes && choices.starts.length > 0 && (
        <ActionChip
          testID="clear-orbits"
          icon="trash-2"
          label={t('graph.clear')}
          onPress={() => choose(() => ({ starts: [] }))}
        />
      )}
      {hasSlopes && choices.starts.length === 0 && (
        <Text variant="note" tone="quiet">
          {t('graph.hint')}
        </Text>
      )}
    </ChipRow>
  );
}
