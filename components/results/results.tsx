import { useState, type ReactNode } from 'react';
import type { Result } from '@/contexts/run';
import { useStudy } from '@/contexts/study';
import { Screen } from '../ui/screen';
import { ExportButton } from './export-button';
import { Graph } from './graph/graph';
import { PhasePlane } from './phase/phase-plane';
import { Table } from './table/table';
import { TitleBar } from './title-bar';
import { ViewSwitch, type ResultView } from './view-switch';

export function Results({ result }: { result: Result }): ReactNode {
  const [run] = useStudy().runs;
  const [view, setView] = useState<ResultView>('graph');
  const isSystem = run.points.y.length > 1;
  return (
    <Screen
      bar={
        <TitleBar
          result={result}
          viewSwitch={
            <ViewSwitch
              views={isSystem ? ['graph', 'phase', 'table'] : ['graph', 'table']}
              chosen={view}
              onChoose={setView}
            />
          }
          share={<ExportButton result={{ ...result, run }} />}
        />
      }
    >
      {view === 'graph' && <Graph />}
      {view === 'phase' && <PhasePlane />}
      {view === 'table' && <Table run={run} />}
    </Screen>
  );
}
