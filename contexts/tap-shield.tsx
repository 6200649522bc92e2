import { useMemo, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useExpiring } from './expiring';
import { requiredContext } from './required-context';

export interface Spot {
  pageX: number;
  pageY: number;
}

interface TapShield {
  noteTouch: (spot: Spot) => void;
  /** Call it when a tap changes what lies under the finger, so that the second half of a double tap hits nothing. */
  shield: () => void;
}

const SHIELDED_MS = 500;
/** A change that comes later than this after a touch finds the finger gone. */
const LINGER_MS = 1000;

const [ShieldContext, useTapShield] = requiredContext<TapShield>('TapShield');
const [SpotContext, useShieldedSpot] = requiredContext<{ spot: Spot | null }>('TapShield');
export { useShieldedSpot, useTapShield };

export function TapShieldProvider({ children }: PropsWithChildren): ReactNode {
  const [spot, setSpot] = useExpiring<Spot>(() => SHIELDED_MS);
  const touch = useRef<(Spot & { time: number }) | null>(null);
  const actions = useMemo(
    (): TapShield => ({
      noteTouch: ({ pageX, pageY }) => (touch.current = { pageX, pageY, time: Date.now() }),
      shield() {
        if (touch.current && Date.now() - touch.current.time < LINGER_MS) setSpot(touch.current);
      },
    }),
    [setSpot],
  );
  return (
    <ShieldContext value={actions}>
      <SpotContext value={{ spot }}>{children}</SpotContext>
    </ShieldContext>
  );
}
