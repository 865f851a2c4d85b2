import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionRow } from '../../../components/ui/ActionRow';
import { Button } from '../../../components/ui/Button';
import { CancelButton } from '../../../components/ui/CancelButton';
import { Card } from '../../../components/ui/Card';
import type { Preset } from '../../../domain/preset';
import { useTranslation } from '../../../i18n/useTranslation';
import { GUTTER } from '../../../theme/metrics';
import { usePresetActions } from '../usePresetActions';
import { usePresetWrite } from '../usePresetWrite';
import { PresetNameField } from './PresetNameField';

/** Takes the place of a preset's card while its name is edited. */
export function RenameCard({
  preset,
  onFinished,
}: {
  preset: Preset;
  onFinished: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { renamePreset } = usePresetActions();
  const [name, setName] = useState(preset.name);
  const { error, clearError, submitName } = usePresetWrite(
    (validName) => renamePreset(preset.id, validName),
    onFinished,
  );
  const submitForm = (): void => void submitName(name);

  return (
    <Card style={styles.card}>
      <PresetNameField
        initialName={name}
        error={error}
        onChange={(text) => {
          setName(text);
          clearError();
        }}
        onSubmit={submitForm}
      />
      <ActionRow
        secondary={<CancelButton onPress={onFinished} />}
        primary={<Button label={t('presets.save')} onPress={submitForm} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: GUTTER, gap: 12 } });
