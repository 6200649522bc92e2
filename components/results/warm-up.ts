import { useEffect } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { createAnimatedComponent, makeMutable, useAnimatedStyle } from 'react-native-reanimated';
import { Svg } from 'react-native-svg';
import { startJob } from '@/contexts/job';
import { useServices } from '@/contexts/services';
import { checking } from '@/lib/analysis/check';
import type { Job } from '@/lib/job';
import { graphScene } from '@/lib/plot/scenes/graph';

/** Naming an import evaluates its module (see metro.config.js). These are the slowest that the first picture needs. */
const FIRST_USES: (() => unknown)[] = [
  () => makeMutable,
  () => useAnimatedStyle,
  () => createAnimatedComponent,
  () => GestureDetector,
  () => Svg,
  () => checking,
  () => graphScene,
];

function* warmingUp(): Job<void> {
  for (const [done, evaluate] of FIRST_USES.entries()) {
    evaluate();
    yield done / FIRST_USES.length;
  }
}

/** Loads what Results needs in slices, once the first screen is up, so that neither start-up nor Solve waits for it. */
export function useWarmUp(): void {
  const { yieldToUi } = useServices();
  useEffect(() => startJob(warmingUp(), yieldToUi, () => {}), [yieldToUi]);
}
