import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { BATCH_RANGE, DEFAULT_BATCH_GRAMS } from '../domain/batch';
import { createClampedSchema } from '../domain/conditions';
import { roundToTenth } from '../domain/numbers';
import { TEMP_UNITS, WIND_UNITS, type Units } from '../domain/units';
import type { StoredValue, StoredValueLoader } from '../services/storage/storedValue';

export const LANGUAGE_OPTIONS = ['system', 'en', 'ja'] as const;
export const VIEWS = ['mixer', 'lab'] as const;

interface Preferences extends Units {
  language: (typeof LANGUAGE_OPTIONS)[number];
  view: (typeof VIEWS)[number];
  batchGrams: number;
}

export interface PreferencesState extends Preferences {
  setPreference: <Key extends keyof Preferences>(key: Key, value: Preferences[Key]) => void;
}

export async function loadPreferencesStore(
  loadValue: StoredValueLoader,
  defaultUnits: Units,
): Promise<StoreApi<PreferencesState>> {
  const [language, tempUnit, windUnit, view, batchGrams] = await Promise.all([
    loadValue('language.v1', z.enum(LANGUAGE_OPTIONS).catch('system')),
    loadValue('tempUnit.v1', z.enum(TEMP_UNITS).catch(defaultUnits.tempUnit)),
    loadValue('windUnit.v1', z.enum(WIND_UNITS).catch(defaultUnits.windUnit)),
    loadValue('view.v1', z.enum(VIEWS).catch('mixer')),
    loadValue(
      'batchGrams.v1',
      createClampedSchema(BATCH_RANGE).overwrite(roundToTenth).catch(DEFAULT_BATCH_GRAMS),
    ),
  ]);
  const storedValues: { [Key in keyof Preferences]: StoredValue<Preferences[Key]> } = {
    language,
    tempUnit,
    windUnit,
    view,
    batchGrams,
  };

  return createStore((set) => ({
    language: language.initialValue,
    tempUnit: tempUnit.initialValue,
    windUnit: windUnit.initialValue,
    view: view.initialValue,
    batchGrams: batchGrams.initialValue,
    setPreference(key, value) {
      set({ [key]: value });
      void storedValues[key].write(value);
    },
  }));
}
