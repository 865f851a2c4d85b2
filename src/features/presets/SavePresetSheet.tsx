import type { ReactElement } from 'react';

import { BlendDigest } from './components/BlendDigest';
import { PresetNameField } from './components/PresetNameField';
import { getDefaultPresetName } from './presetText';
import { usePresetActions } from './usePresetActions';
import { usePresetWrite } from './usePresetWrite';
import { ActionRow } from '../../components/ui/ActionRow';
import { Button } from '../../components/ui/Button';
import { CancelButton } from '../../components/ui/CancelButton';
import { Sheet, useSheet } from '../../components/ui/Sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { useCurrentMix } from '../../store/composition/derivedHooks';
import { useMixerStore, usePresetsStore } from '../../store/composition/storeHooks';

export function SavePresetSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { sheetRef, closeSheet } = useSheet();
  const { savePreset } = usePresetActions();
  const mix = useCurrentMix();
  const conditions = useMixerStore((state) => state.conditions);
  const setUnsavedName = usePresetsStore((state) => state.setUnsavedName);
  const name =
    usePresetsStore((state) => state.unsavedName) ??
    getDefaultPresetName(conditions, clock.now(), t);

  function discardNameAndClose(): void {
    setUnsavedName(null);
    closeSheet();
  }

  const { error, clearError, submitName } = usePresetWrite(
    (validName) =>
      savePreset({
        name: validName,
        conditions,
        mix,
        createdAt: clock.now().toISOString(),
        source: 'local',
      }),
    discardNameAndClose,
  );

  return (
    <Sheet
      sheetRef={sheetRef}
      title={t('mixer.savePreset')}
      onClosed={onClosed}
      actions={
        <ActionRow
          secondary={<CancelButton onPress={discardNameAndClose} />}
          primary={<Button label={t('presets.save')} onPress={() => void submitName(name)} />}
        />
      }
    >
      <BlendDigest conditions={conditions} mix={mix} />
      <PresetNameField
        initialName={name}
        error={error}
        onChange={(text) => {
          setUnsavedName(text);
          clearError();
        }}
        onSubmit={() => void submitName(name)}
      />
    </Sheet>
  );
}
