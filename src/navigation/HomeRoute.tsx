import { useState, type ReactElement } from 'react';

import { BatchSheet } from '../features/batch/BatchSheet';
import { MixerScreen, type MixerSheet } from '../features/mixer/MixerScreen';
import { SavePresetSheet } from '../features/presets/SavePresetSheet';
import { UndoToast } from '../features/weather/UndoToast';
import { WeatherSheet } from '../features/weather/WeatherSheet';

/** The Mixer, with the sheets that other features open over it. */
export function HomeRoute(): ReactElement {
  const [sheet, setSheet] = useState<MixerSheet | null>(null);
  const clearSheet = (): void => setSheet(null);
  return (
    <>
      <MixerScreen onOpenSheet={(requested) => setSheet((current) => current ?? requested)} />
      {sheet === 'weather' ? <WeatherSheet onClosed={clearSheet} /> : <UndoToast />}
      {sheet === 'batch' && <BatchSheet onClosed={clearSheet} />}
      {sheet === 'savePreset' && <SavePresetSheet onClosed={clearSheet} />}
    </>
  );
}
