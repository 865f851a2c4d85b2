import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { CancelButton } from '../../../components/ui/CancelButton';
import { Divider } from '../../../components/ui/Divider';
import { Icon } from '../../../components/ui/Icon';
import { Sheet, useSheet } from '../../../components/ui/Sheet';
import { Touchable } from '../../../components/ui/Touchable';
import type { Preset } from '../../../domain/preset';
import { useTranslation } from '../../../i18n/useTranslation';
import { PRESET_COMMANDS, type PresetCommand } from '../presetCommands';
import { BlendDigest } from './BlendDigest';

interface PresetMenuSheetProps {
  preset: Preset;
  /** Reports the choice once the sheet is gone, when iOS can present the next one. */
  onClosed: (command: PresetCommand | null) => void;
}

export function PresetMenuSheet({ preset, onClosed }: PresetMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sheetRef, closeSheet } = useSheet();
  const chosenCommand = useRef<PresetCommand>(null);

  function chooseCommand(command: PresetCommand): void {
    chosenCommand.current = command;
    closeSheet();
  }

  return (
    <Sheet
      sheetRef={sheetRef}
      title={preset.name}
      actions={<CancelButton onPress={closeSheet} />}
      onClosed={() => onClosed(chosenCommand.current)}
    >
      <BlendDigest conditions={preset.conditions} mix={preset.mix} />
      <View>
        {PRESET_COMMANDS.map(({ command, icon }) => {
          const color = command === 'delete' ? 'dangerText' : 'text';
          return (
            <View key={command}>
              <Divider />
              <Touchable onPress={() => chooseCommand(command)} style={styles.row}>
                <Icon name={icon} color={color} />
                <AppText variant="bodyMedium" color={color}>
                  {t(`presets.${command}`)}
                </AppText>
              </Touchable>
            </View>
          );
        })}
        <Divider />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 14 },
});
