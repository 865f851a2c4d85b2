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
    const tickTimer = setInterval(() => setNowMs(clock.now().getTime()), TICK_INTERVAL_MS);
    const expiryTimer = setTimeout(discardUndo, expiresAt - clock.now().getTime());
    return () => {
      clearInterval(tickTimer);
      clearTimeout(expiryTimer);
    };
  }, [clock, discardUndo, expiresAt]);

  return Math.max(0, expiresAt - nowMs);
}
