import { useNavigation } from '@react-navigation/native';

import type { Preset, PresetDraft } from '../../domain/preset';
import { getTppFileName, serializeTppFile } from '../../domain/tppFile';
import type { TranslationKey } from '../../i18n/translate';
import { playSaveHaptic } from '../../services/haptics';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/composition/storeHooks';
import type { PresetWriteResult } from '../../store/presetsStore';

interface PresetActions {
  /** `id` is null for a file that is loaded without saving. */
  loadIntoMixer: (preset: PresetDraft, id: string | null) => void;
  savePreset: (draft: PresetDraft) => Promise<PresetWriteResult>;
  renamePreset: (presetId: string, name: string) => Promise<PresetWriteResult>;
  deletePreset: (presetId: string) => Promise<PresetWriteResult>;
  sharePreset: (preset: Preset) => void;
}

/** The store's operations with their feedback and their effect on the Mixer's loaded preset. */
export function usePresetActions(): PresetActions {
  const { mixer, presets, toast } = useStores();
  const { presetFiles } = useServices();
  const navigation = useNavigation();

  function showSuccessToast(textKey: TranslationKey, { name }: Preset): void {
    toast.getState().showToast({ tone: 'success', textKey, values: { name } });
  }

  return {
    loadIntoMixer({ name, conditions, mix }, id) {
      mixer.getState().loadPreset(conditions, mix.items.length > 0 ? { id, name, mix } : null);
      navigation.navigate('Home', undefined, { pop: true });
    },

    async savePreset(draft) {
      const result = await presets.getState().savePreset(draft);
      if (!result.ok) return result;
      playSaveHaptic();
      showSuccessToast('presets.saved', result.preset);
      return result;
    },

    async renamePreset(presetId, name) {
      const result = await presets.getState().renamePreset(presetId, name);
      if (!result.ok) return result;
      const { conditions, loadedPreset, loadPreset } = mixer.getState();
      if (loadedPreset?.id === presetId)
        loadPreset(conditions, { ...loadedPreset, name: result.preset.name });
      showSuccessToast('presets.renamed', result.preset);
      return result;
    },

    async deletePreset(presetId) {
      const result = await presets.getState().deletePreset(presetId);
      if (!result.ok) return result;
      const { loadedPreset, unloadPreset } = mixer.getState();
      if (loadedPreset?.id === presetId) unloadPreset();
      showSuccessToast('presets.deleted', result.preset);
      return result;
    },

    sharePreset(preset) {
      presetFiles
        .shareFile(getTppFileName(preset.name), serializeTppFile(preset))
        .catch(() => toast.getState().showToast({ tone: 'error', textKey: 'presets.shareFailed' }));
    },
  };
}
