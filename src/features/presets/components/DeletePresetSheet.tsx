import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionRow } from '../../../components/ui/ActionRow';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { CancelButton } from '../../../components/ui/CancelButton';
import { Notice } from '../../../components/ui/Notice';
import { Sheet, useSheet } from '../../../components/ui/Sheet';
import type { Preset } from '../../../domain/preset';
import { useTranslation } from '../../../i18n/useTranslation';
import { playWarningHaptic } from '../../../services/haptics';
import { usePresetActions } from '../usePresetActions';
import { BlendDigest } from './BlendDigest';

export function DeletePresetSheet({
  preset,
  onClosed,
}: {
  preset: Preset;
  onClosed: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { sheetRef, closeSheet } = useSheet();
  const { deletePreset } = usePresetActions();
  const [status, setStatus] = useState<'asking' | 'deleting' | 'failed'>('asking');

  useEffect(() => playWarningHaptic(), []);

  async function confirmDeletion(): Promise<void> {
    setStatus('deleting');
    const result = await deletePreset(preset.id);
    if (result.ok) closeSheet();
    else setStatus('failed');
  }

  return (
    <Sheet
      sheetRef={sheetRef}
      title={t('presets.deleteTitle')}
      onClosed={onClosed}
      actions={
        <ActionRow
          secondary={<CancelButton onPress={closeSheet} />}
          primary={
            <Button
              variant="destructive"
              label={t('presets.delete')}
              disabled={status === 'deleting'}
              onPress={() => void confirmDeletion()}
            />
          }
        />
      }
    >
      <View style={{ gap: 2 }}>
        <AppText variant="bodyStrong">{preset.name}</AppText>
        <BlendDigest conditions={preset.conditions} mix={preset.mix} />
      </View>
      {status === 'failed' ? (
        <Notice tone="error" text={t('presets.deleteFailed')} />
      ) : (
        <Notice text={t('presets.deleteDetail')} />
      )}
    </Sheet>
  );
}
