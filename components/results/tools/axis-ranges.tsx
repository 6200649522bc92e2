import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import type { KeptView } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import type { Axes } from '@/lib/plot/scenes/scene';
import { rangeOf, withRange } from '@/lib/plot/view/typed-range';
import type { View } from '@/lib/plot/view/viewport';
import type { PlotHandle } from '../../plot/canvas';
import { PanelFault } from './panel-parts';
import { RangeRow } from './range-row';

interface Props {
  axes: Axes;
  keptView: KeptView;
  plot: RefObject<PlotHandle | null>;
}

/** The fields follow a gesture only once it rests, so that they cost it no frame. */
const REST_MS = 120;

/** The view's ends, to read and to type. */
export function AxisRanges({ axes, keptView, plot }: Props): ReactNode {
  const t = useTranslate();
  const [view, setView] = useState<View>(axes.home);
  const [fault, setFault] = useState<string | null>(null);
  useEffect(() => {
    const read = (): void => {
      if (plot.current) setView(plot.current.view());
      else timer = setTimeout(read, REST_MS);
    };
    let timer = setTimeout(read, REST_MS);
    const stopListening = keptView.listen(() => {
      clearTimeout(timer);
      timer = setTimeout(read, REST_MS);
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [axes, keptView, plot]);

  return (
    <>
      <PanelFault message={fault} />
      {(['x', 'y'] as const).map((axis) => (
        <RangeRow
          key={axis}
          id={`axis-range-${axis}`}
          name={axes.names[axis] || t('view.value')}
          range={rangeOf(view[axis])}
          isLog={view[axis].log}
          onRange={(range) => {
            const next = withRange(plot.current?.view() ?? view, axis, range, axes.equalScales);
            setFault(null);
            setView(next);
            plot.current?.show(next);
          }}
          onFault={setFault}
        />
      ))}
    </>
  );
}
