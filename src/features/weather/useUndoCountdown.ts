import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useMixerStore } from '../../store/composition/storeHooks';

export const UNDO_DURATION_MS = 5000;
const TICK_INTERVAL_MS = 100;

/** Returns the milliseconds left until `expiresAt`, and discards the Mixer's undo at zero. */
export function useUndoCountdown(expiresAt: number): number {
  const { clock } = useServices();
  const discardUndo = useMixerStore((state) => state.discardUndo);
  const [nowMs, setNowMs] = useState(() => clock.now().getTime());

  useEffect(() => {
    const timer = setInterval(() => {
      const currentMs = clock.now().getTime();
      if (currentMs >= expiresAt) discardUndo();
      else setNowMs(currentMs);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, discardUndo, expiresAt]);

  return Math.max(0, expiresAt - nowMs);
}
