import { useEffect, useRef, useState } from 'react';

import { UNDO_DURATION_MS } from './useUndoCountdown';
import { getWeatherConditions } from '../../domain/weather';
import { useServices } from '../../services/ServicesContext';
import { lookUpWeather, type WeatherResult } from '../../services/weather/lookUpWeather';
import { useMixerStore } from '../../store/composition/storeHooks';

interface WeatherLookup {
  /** Null while a lookup runs. */
  result: WeatherResult | null;
  retryLookup: () => void;
  cancelLookup: () => void;
}

/** Runs one lookup on mount and applies a successful one to the Mixer. */
export function useWeatherLookup(): WeatherLookup {
  const services = useServices();
  const applyWeather = useMixerStore((state) => state.applyWeather);
  const [result, setResult] = useState<WeatherResult | null>(null);
  const cancelRef = useRef<() => void>(null);
  const isPending = result === null;

  useEffect(() => {
    if (!isPending) return;
    const controller = new AbortController();
    let isCancelled = false;
    cancelRef.current = () => {
      isCancelled = true;
      controller.abort();
    };
    void lookUpWeather(services, controller).then((outcome) => {
      if (isCancelled) return;
      if (outcome.ok) {
        const undoExpiresAt = services.clock.now().getTime() + UNDO_DURATION_MS;
        applyWeather(getWeatherConditions(outcome.reading), undoExpiresAt);
      }
      setResult(outcome);
    });
    return cancelRef.current;
  }, [isPending, services, applyWeather]);

  return {
    result,
    retryLookup: () => setResult(null),
    cancelLookup: () => cancelRef.current?.(),
  };
}
