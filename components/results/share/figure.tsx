import { useEffect, useMemo, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHandler } from '@/contexts/handler';
import { useGraph, usePhasePlane, type KeptView } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { useStudy } from '@/contexts/study';
import { themedStyles } from '@/contexts/theme';
import { convergenceScene } from '@/lib/plot/scenes/convergence';
import type { Key as KeyProps } from '@/lib/plot/scenes/scene';
import type { Study } from '@/lib/plot/scenes/study';
import { runName } from '@/lib/plot/scenes/words';
import type { Frame } from '@/lib/plot/view/viewport';
import { captionOf } from '@/lib/report/caption';
import { SEPARATOR, statusOf } from '@/lib/report/describe';
import { plot, size, space } from '@/lib/theme';
import type { PlotProps } from '../../plot/canvas';
import { KeyLine } from '../../plot/key-line';
import { Plot } from '../../plot/plot';
import { Text } from '../../ui/text';

export type OnDrawn = (figure: View) => void;

interface Props {
  title: string;
  onDrawn: OnDrawn;
}

interface Shown extends Pick<PlotProps, 'scene' | 'onDraw'> {
  study: Study;
  movedView?: KeptView['get'];
  /** False while a part of the scene is still being worked out. */
  isComplete?: boolean;
}

/** The UI thread places the plot's labels a frame or two after it has drawn. */
const SETTLE_MS = 250;

function Key({ label, style }: KeyProps): ReactNode {
  return (
    <View style={useStyles().key}>
      {style && <KeyLine look={style} />}
      <Text variant="note">{label}</Text>
    </View>
  );
}

/** A plot as the user has moved it, with its problem above and its legend below. It stands off the screen, to be captured. */
function Figure({
  title,
  onDrawn,
  study,
  isComplete = true,
  onDraw,
  children,
  ...shown
}: PropsWithChildren<Props & Shown>): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const page = useRef<View>(null);
  const [isDrawn, setDrawn] = useState(false);
  const noteDrawn = useHandler((frame: Frame) => {
    setDrawn(true);
    onDraw?.(frame);
  });
  useEffect(() => {
    if (!isDrawn || !isComplete) return;
    const timer = setTimeout(() => page.current && onDrawn(page.current), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isDrawn, isComplete, onDrawn]);
  const [run] = study.runs;

  return (
    <View ref={page} testID="figure" aria-hidden collapsable={false} style={styles.page}>
      <View style={styles.words}>
        {title !== '' && <Text variant="heading">{title}</Text>}
        {captionOf(study).map((line) => (
          <Text key={line} variant="figure" numberOfLines={3}>
            {line}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <Plot {...shown} onDraw={noteDrawn} />
      </View>
      <View style={[styles.words, styles.legend]}>{children}</View>
      {study.runs.length === 1 && (
        <Text variant="note" tone="quiet" style={styles.words}>
          {runName(run.spec, t) + SEPARATOR + statusOf(run, t)}
        </Text>
      )}
    </View>
  );
}

export function GraphFigure(props: Props): ReactNode {
  const { study, scene, keptView, choices } = useGraph();
  if (!scene) return null;
  const { keys, labels } = scene;
  // Colours then tell runs apart, and the axis names the variable.
  const isKeyedByRun = study.runs.length > 1 && labels.length === 1;
  return (
    <Figure {...props} study={study} scene={scene} movedView={keptView.get}>
      {labels.map(
        (name, i) =>
          !choices.hidden.includes(i) &&
          !isKeyedByRun && <Key key={name} label={name} style={{ paint: i, width: plot.curve }} />,
      )}
      {keys.map((key) => (
        <Key key={key.label} {...key} />
      ))}
    </Figure>
  );
}

export function PhaseFigure(props: Props): ReactNode {
  const { study, scene, keptView, setFrame, isComplete } = usePhasePlane();
  return (
    scene && (
      <Figure
        {...props}
        study={study}
        scene={scene}
        movedView={keptView.get}
        onDraw={setFrame}
        isComplete={isComplete}
      >
        {scene.keys.map((key) => (
          <Key key={key.label} {...key} />
        ))}
      </Figure>
    )
  );
}

export function ConvergenceFigure(props: Props): ReactNode {
  const t = useTranslate();
  const study = useStudy();
  const scene = useMemo(() => convergenceScene(study, t), [study, t]);
  return (
    <Figure {...props} study={study} scene={scene}>
      {scene.keys.map((key) => (
        <Key key={key.label} {...key} />
      ))}
    </Figure>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    position: 'absolute',
    top: 0,
    right: '100%',
    width: size.figure.width,
    gap: space.xs,
    paddingVertical: space.l,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  words: { paddingHorizontal: space.l },
  plot: { height: size.figure.plotHeight },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
