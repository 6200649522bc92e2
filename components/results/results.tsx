import { useState, type ReactNode } from 'react';
import type { Result } from '@/contexts/run';
import type { Spacing } from '@/lib/report/rows';
import { Screen } from '../ui/screen';
import { Graph } from './graph/graph';
import { PhasePlane } from './phase/phase-plane';
import { ShareButton } from './share/share-button';
import { Table } from './table/table';
import { TitleBar } from './title-bar';
import { ViewSwitch, type ResultView } from './view-switch';

export function Results({ result }: { result: Result }): ReactNode {
  const [view, setView] = useState<ResultView>('graph');
  const [spacing, setSpacing] = useState<Spacing | null>(null);
  const isSystem = result.run.points.y.length > 1;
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
          share={<ShareButton result={result} view={view} spacing={spacing} />}
        />
      }
    >
      {view === 'graph' && <Graph />}
      {view === 'phase' && <PhasePlane />}
      {view === 'table' && <Table spacing={spacing} onSpacing={setSpacing} />}
    </Screen>
  );
}
