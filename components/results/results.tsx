import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Result } from '@/contexts/run';
import { useTranslate } from '@/contexts/settings';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { ExportButton } from './export-button';
import { Graph } from './graph/graph';
import { PhasePlane } from './phase/phase-plane';
import { Table } from './table/table';
import { ViewSwitch, type ResultView } from './view-switch';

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
      {view === 'graph' && <Graph />}
      {view === 'phase' && <PhasePlane />}
      {view === 'table' && <Table run={result.run} />}
    </Screen>
  );
}
