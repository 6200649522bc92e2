import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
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
  const [chosen, choose] = useState<ResultView>('graph');
  // The switch answers at once, and the view before stands while the next is built.
  const view = useDeferredValue(chosen);
  const [spacing, setSpacing] = useState<Spacing | null>(null);
  const isSystem = result.run.points.y.length > 1;
  const body = useMemo(
    () =>
      ({
        graph: <Graph />,
        phase: <PhasePlane />,
        table: <Table spacing={spacing} onSpacing={setSpacing} />,
      })[view],
    [view, spacing],
  );
  return (
    <Screen
      bar={
        <TitleBar
          result={result}
          viewSwitch={
            <ViewSwitch
              views={isSystem ? ['graph', 'phase', 'table'] : ['graph', 'table']}
              chosen={chosen}
              isBusy={view !== chosen}
              onChoose={choose}
            />
          }
          share={<ShareButton result={result} view={view} spacing={spacing} />}
        />
      }
    >
      {body}
    </Screen>
  );
}
