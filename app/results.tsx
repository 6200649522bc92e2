import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Results } from '@/components/results/results';
import { PlotProvider } from '@/contexts/plot';
import { useLatest } from '@/contexts/run';
import { StudyProvider } from '@/contexts/study';
import { ToolsProvider } from '@/contexts/tools';

export default function ResultsScreen(): ReactNode {
  const { result } = useLatest();
  if (!result) return <Redirect href="/" />;
  return (
    <StudyProvider key={result.serial} run={result.run} text={result.problem}>
      <PlotProvider>
        <ToolsProvider>
          <Results result={result} />
        </ToolsProvider>
      </PlotProvider>
    </StudyProvider>
  );
}
