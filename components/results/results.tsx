import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { usePlots } from '@/contexts/plot';
import type { Result } from '@/contexts/run';
import { useTranslate } from '@/contexts/settings';
import { Graph } from './graph/graph';
import { PhasePlane } from './phase/phase-plane';
import { Preparing } from '../plot/preparing';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { ExportButton } from './export-button';
import { Table } from './table/table';
import { ViewSwitch, type ResultView } from './view-switch';

function ChosenView({ view }: { view: ResultView }): ReactNode {
  const { run, tracks } = usePlots();
  if (view === 'table') return <Table run={run} />;
  if (!tracks) return <Preparing />;
  return view === 'graph' ? <Graph tracks={tracks} /> : <PhasePlane tracks={tracks} />;
}

export function Results({ result }: { result: Result }): ReactNode {
  const t = useTranslate();
  const [view, setView] = useState<ResultView>('graph');
  const isSystem = result.run.points.y.length > 1;
  return (
    <Screen
      bar={
        <>
          <Button
            testID="back"
            kind="onBoard"
            iconOnly
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => router.dismissTo('/')}
          />
          <ViewSwitch
            views={isSystem ? ['graph', 'phase', 'table'] : ['graph', 'table']}
            chosen={view}
            onChoose={setView}
          />
          <ExportButton result={result} />
        </>
      }
    >
      <ChosenView view={view} />
    </Screen>
  );
}
