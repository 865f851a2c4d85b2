import { useRef, useState } from 'react';

import { getPresetNameError, type PresetNameError } from '../../domain/presetName';
import type { PresetWriteError, PresetWriteResult } from '../../store/presetsStore';

export type PresetFormError = PresetNameError | PresetWriteError;

interface PresetWrite {
  error: PresetFormError | null;
  clearError: () => void;
  /** Validates `name`, then calls `write`. A call during or after a successful write is ignored. */
  submitName: (name: string) => Promise<void>;
}

/** The submit state of a form that writes one preset. */
export function usePresetWrite(
  write: (name: string) => Promise<PresetWriteResult>,
  onWritten: () => void,
): PresetWrite {
  const [error, setError] = useState<PresetFormError | null>(null);
  const isLocked = useRef(false);

  async function submitName(name: string): Promise<void> {
    if (isLocked.current) return;
    const nameError = getPresetNameError(name);
    setError(nameError);
    if (nameError) return;
    isLocked.current = true;
    const result = await write(name);
    if (result.ok) return onWritten();
    isLocked.current = false;
    setError(result.error);
  }

  return { error, clearError: () => setError(null), submitName };
}
