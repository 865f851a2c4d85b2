import { useState, type ReactElement } from 'react';

import { DeletePresetSheet } from './components/DeletePresetSheet';
import { PresetCard } from './components/PresetCard';
import { PresetList } from './components/PresetList';
import { PresetMenuSheet } from './components/PresetMenuSheet';
import { RenameCard } from './components/RenameCard';
import type { PresetCommand } from './presetCommands';
import { usePresetActions } from './usePresetActions';
import type { Preset } from '../../domain/preset';

export function PresetsScreen(): ReactElement {
  const { loadIntoMixer, sharePreset } = usePresetActions();
  const [sheet, setSheet] = useState<{ kind: 'menu' | 'delete'; preset: Preset } | null>(null);
  const [editedPresetId, setEditedPresetId] = useState<string | null>(null);

  function runCommand(preset: Preset, command: PresetCommand | 'menu' | null): void {
    setSheet(command === 'menu' || command === 'delete' ? { kind: command, preset } : null);
    if (command === 'share') sharePreset(preset);
    if (command === 'rename') setEditedPresetId(preset.id);
  }

  // A slow write can finish after the user has moved on to another preset's name.
  function finishEditing(presetId: string): void {
    setEditedPresetId((currentId) => (currentId === presetId ? null : currentId));
  }

  function renderPreset(preset: Preset): ReactElement {
    if (preset.id === editedPresetId)
      return <RenameCard preset={preset} onFinished={() => finishEditing(preset.id)} />;
    return (
      <PresetCard
        preset={preset}
        onLoad={() => loadIntoMixer(preset, preset.id)}
        onCommand={runCommand}
      />
    );
  }

  return (
    <>
      <PresetList editedPresetId={editedPresetId} renderPreset={renderPreset} />
      {sheet?.kind === 'menu' && (
        <PresetMenuSheet
          preset={sheet.preset}
          onClosed={(command) => runCommand(sheet.preset, command)}
        />
      )}
      {sheet?.kind === 'delete' && (
        <DeletePresetSheet preset={sheet.preset} onClosed={() => setSheet(null)} />
      )}
    </>
  );
}
