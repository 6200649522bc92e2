import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Results } from '@/components/results/results';
import { PlotProvider } from '@/contexts/plot';
import { useLatest } from '@/contexts/run';

export default function ResultsScreen(): ReactNode {
  const { result } = useLatest();
  if (!result) return <Redirect href="/" />;
  return (
    <PlotProvider key={result.serial} run={result.run}>
      <Results result={result} />
    </PlotProvider>
  );
}
