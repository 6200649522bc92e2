import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFirstShownVariable } from '@/contexts/plot';
import { useSettings } from '@/contexts/settings';
import { usePlanner, useStudy } from '@/contexts/study';
import { useTools } from '@/contexts/tools';
import { MOST_RUNS, withMethodToggled } from '@/lib/analysis/compare';
import { withFinerSteps } from '@/lib/analysis/vary';
import { runKeyLook } from '@/lib/plot/scenes/run-looks';
import { comparisonOf } from '@/lib/report/comparison';
import { METHODS } from '@/lib/solver/method-table';
import { METHOD_IDS } from '@/lib/solver/spec';
import { size, space } from '@/lib/theme';
import { KeyLine } from '../../plot/key-line';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { ActionChip } from '../action-chip';
import { ChipRow } from '../chip-row';

function Runs(): ReactNode {
  const { settings, t } = useSettings();
  const study = useStudy();
  const { plan, replan } = usePlanner();
  const rows = comparisonOf(study, useFirstShownVariable(), settings.sigDigits, t);
  return rows.map(({ name, end, accuracy }, k) => (
    <View key={name} testID="compare-row" style={styles.run}>
      <KeyLine look={runKeyLook(study, k)} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="label">{`${name} `}</Text>
          <Text variant="figure">{`${end} `}</Text>
        </View>
        <Text variant="note" tone="quiet">
          {accuracy}
        </Text>
      </View>
      {k > 0 && (
        <Button
          testID="compare-remove"
          kind="bare"
          iconOnly
          icon="x"
          label={t('compare.remove', { name })}
          disabled={rows.length !== plan.entries.length}
          onPress={() => replan({ ...plan, entries: plan.entries.filter((_, other) => other !== k) })}
        />
      )}
    </View>
  ));
}

/** More methods and shorter steps on the same plot, and how near each run came. */
export function ComparePanel(): ReactNode {
  const { t } = useSettings();
  const { plan, replan } = usePlanner();
  const { showsConvergence, change } = useTools();
  const halved = useMemo(() => withFinerSteps(plan), [plan]);
  const isFull = plan.entries.length === MOST_RUNS;
  const hasStep = plan.entries.some(({ method }) => METHODS[method].control === 'step');
  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.methods}>
        {METHOD_IDS.map((method) => {
          const toggled = withMethodToggled(plan, method);
          const isOn = plan.entries.some((entry) => entry.method === method);
          return (
            <Chip
              key={method}
              testID={`compare-${method}`}
              role="switch"
              label={t(`method.${method}`)}
              isOn={isOn}
              disabled={!toggled && !isOn}
              onPress={() => toggled && replan(toggled)}
            />
          );
        })}
      </ScrollView>
      <ChipRow>
        <ActionChip
          testID="halve-h"
          icon={isFull ? 'refresh-cw' : 'plus'}
          label={t('compare.halve')}
          disabled={!halved}
          onPress={() => halved && replan(halved)}
        />
        <Chip
          testID="show-convergence"
          role="switch"
          label={t('compare.plot')}
          isOn={showsConvergence}
          disabled={!hasStep && !showsConvergence}
          onPress={() => change({ showsConvergence: !showsConvergence })}
        />
      </ChipRow>
      <Runs />
      {(isFull || !halved) && (
        <Text variant="note" tone="quiet" style={styles.note}>
          {halved
            ? t('compare.full', { limit: MOST_RUNS })
            : hasStep
              ? t('compare.atLimit')
              : t('compare.hint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  methods: { gap: space.xs, paddingHorizontal: space.l },
  run: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: size.target,
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  note: { paddingHorizontal: space.l },
});
