import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { CancelButton } from '../../../components/ui/CancelButton';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Sheet, useSheet } from '../../../components/ui/Sheet';
import { StatusMessage } from '../../../components/ui/StatusMessage';
import type { PresetDraft } from '../../../domain/preset';
import { parseTppFile } from '../../../domain/tppFile';
import { useTranslation } from '../../../i18n/useTranslation';
import type { OpenedFile } from '../../../services/presetFiles/presetFiles';
import { useServices } from '../../../services/ServicesContext';
import { useProductsStore } from '../../../store/composition/storeHooks';
import { usePresetActions } from '../usePresetActions';
import { usePresetWrite } from '../usePresetWrite';
import { createImportDraft } from './createImportDraft';
import { ImportPreview } from './ImportPreview';

function ImportActions({
  draft,
  onClose,
}: {
  draft: PresetDraft;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { savePreset, loadIntoMixer } = usePresetActions();

  function closeAndShowList(): void {
    onClose();
    navigation.navigate('Presets', undefined, { pop: true });
  }

  function closeAndLoad(): void {
    onClose();
    loadIntoMixer(draft, null);
  }

  const { error, submitName } = usePresetWrite(() => savePreset(draft), closeAndShowList);

  return (
    <View style={styles.actions}>
      {error && <Notice tone="error" text={t(`presets.errors.${error}`)} />}
      <Button
        label={t('presets.save')}
        disabled={draft.mix.items.length === 0}
        onPress={() => void submitName(draft.name)}
      />
      <View style={styles.textActions}>
        <CancelButton onPress={onClose} />
        <Button
          variant="text"
          label={t('presets.import.loadWithoutSaving')}
          onPress={closeAndLoad}
        />
      </View>
    </View>
  );
}

interface ImportSheetProps {
  openedFile: OpenedFile;
  onClosed: () => void;
}

export function ImportSheet({ openedFile, onClosed }: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { sheetRef, closeSheet } = useSheet();
  const enabledProductIds = useProductsStore((state) => state.enabledProductIds);
  const result = openedFile.ok ? parseTppFile(openedFile.text, enabledProductIds) : openedFile;
  const sheetProps = { sheetRef, title: t('presets.import.title'), onClosed };

  if (!result.ok) {
    return (
      <Sheet {...sheetProps} actions={<Button label={t('common.done')} onPress={closeSheet} />}>
        <StatusMessage
          illustration={<Icon name="document-outline" size={48} color="textSecondary" />}
          title={t('presets.import.invalid')}
          detail={t(`presets.import.reasons.${result.reason}`)}
        />
      </Sheet>
    );
  }
  const draft = createImportDraft(result.file, clock.now(), t);
  return (
    <Sheet {...sheetProps} actions={<ImportActions draft={draft} onClose={closeSheet} />}>
      <ImportPreview draft={draft} adjustments={result.adjustments} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 6 },
  textActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
