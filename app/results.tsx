import { Redirect } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { Results } from '@/components/results/results';
import { PlotProvider } from '@/contexts/plot';
import { useLatest } from '@/contexts/run';
import { studyOf } from '@/lib/plot/scenes/study';

export default function ResultsScreen(): ReactNode {
  const { result } = useLatest();
  const study = useMemo(() => result && studyOf(result.run), [result]);
  if (!result || !study) return <Redirect href="/" />;
  return (
    <PlotProvider key={result.serial} study={study}>
      <Results result={result} />
    </PlotProvider>
  );
}
