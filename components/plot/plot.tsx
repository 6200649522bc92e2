import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View as Box } from 'react-native';
import type { Mark } from '@/lib/plot/scenes/scene';
import type { Size } from '@/lib/plot/view/viewport';
import { size as themeSize, space } from '@/lib/theme';
import { Deferred } from '../ui/deferred';
import { useGutters } from './axes';
import { Canvas, type PlotProps } from './canvas';

/** Android takes a drag that starts near the screen's edge for Back. The left gutter is wider than that already. */
export const RIGHT_MARGIN = Platform.OS === 'android' ? themeSize.backGesture : space.l;

export const NO_MARKS: Mark[] = [];

const ignore = (): void => {};
/** A plot that is given only a scene keeps no view, and has no cursor to move. */
const BARE: Omit<PlotProps, 'scene'> = {
  ref: null,
  overlay: NO_MARKS,
  movedView: () => null,
  onMove: ignore,
  onTap: ignore,
  onHandleDrag: ignore,
};

/** Draws a scene in all the room it is given, and lets the user move around in it. */
export function Plot(props: Pick<PlotProps, 'scene'> & Partial<PlotProps>): ReactNode {
  const gutters = useGutters();
  const [size, setSize] = useState<Size | null>(null);

  function resize({ width, height }: Size): void {
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  }

  return (
    <Box
      testID="plot-area"
      style={[styles.area, { marginLeft: gutters.left, marginBottom: gutters.bottom }]}
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
    >
      {size && (
        <Deferred>
          <Canvas size={size} {...BARE} {...props} />
        </Deferred>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    marginTop: space.s,
    marginRight: RIGHT_MARGIN,
  },
});
