import type { View } from 'react-native';

/** Told how far the wheel turned, in pixels, and where the pointer is within the view. */
export type WheelListener = (delta: number, x: number, y: number) => void;

/** Phones have no wheel. Returns the way to stop listening. */
export function listenToWheel(_view: View, _listener: WheelListener): () => void {
  return () => {};
}
