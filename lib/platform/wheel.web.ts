import type { View } from 'react-native';
import type { WheelListener } from './wheel';

const LINE_PIXELS = 16;

export function listenToWheel(view: View, listener: WheelListener): () => void {
  const element = view as unknown as HTMLElement;
  const onWheel = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : LINE_PIXELS;
    listener(event.deltaY * unit, event.clientX - left, event.clientY - top);
  };
  element.addEventListener('wheel', onWheel, { passive: false });
  return () => element.removeEventListener('wheel', onWheel);
}
