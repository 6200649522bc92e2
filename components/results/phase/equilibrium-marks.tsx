import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import type { Translate } from '@/lib/i18n/translate';
import { formatNumber } from '@/lib/format';
import { formatEigenvalues } from '@/lib/phase/classify';
import type { Equilibrium } from '@/lib/phase/equilibria';
import type { Portrait } from '@/lib/phase/portrait';
import { plot, space } from '@/lib/theme';
import { Callout } from '../../plot/callout';
import { centred, Pinned } from '../../plot/pinned';
import { useDrawing } from '../../plot/surface-context';
import { Text } from '../../ui/text';
import { EquilibriumGlyph } from './equilibrium-glyph';

type Names = { x: string; y: string };

function linesOf({ x, y, kind, eigenvalues }: Equilibrium, names: Names, t: Translate): string[] {
  return [
    t(`kind.${kind}`),
    `${names.x} = ${formatNumber(x)}, ${names.y} = ${formatNumber(y)}`,
    t('phase.eigenvalues', { values: formatEigenvalues(eigenvalues) }),
  ];
}

export const EquilibriumMarks = memo(function EquilibriumMarks({
  portrait,
  names,
}: {
  portrait: Portrait;
  names: Names;
}): ReactNode {
  const t = useTranslate();
  const { isolated, tooMany } = portrait.equilibria(useDrawing().frame);
  if (tooMany) {
    return (
      <Callout testID="too-many" about={{ x: NaN, y: NaN }} spoken={t('phase.tooMany')}>
        <Text variant="note">{t('phase.tooMany')}</Text>
      </Callout>
    );
  }
  return isolated.map((point) => (
    <Pinned
      key={`${point.x.toPrecision(10)} ${point.y.toPrecision(10)}`}
      testID="equilibrium"
      accessible
      role="img"
      aria-label={linesOf(point, names, t).join('. ')}
      x={point.x}
      y={point.y}
      style={centred(plot.glyph)}
    >
      <EquilibriumGlyph kind={point.kind} />
    </Pinned>
  ));
});

export function EquilibriumCallout({ point, names }: { point: Equilibrium; names: Names }): ReactNode {
  const lines = linesOf(point, names, useTranslate());
  const [kind, ...figures] = lines;
  return (
    <Callout testID="equilibrium-info" about={point} spoken={lines.join('. ')}>
      <View style={styles.heading}>
        <EquilibriumGlyph kind={point.kind} />
        <Text variant="label" style={styles.kind}>
          {kind}
        </Text>
      </View>
      <Text variant="figure">{figures.join('\n')}</Text>
    </Callout>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  kind: { flexShrink: 1 },
});
