import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PresetListStatus } from './PresetListStatus';
import { AppText } from '../../../components/ui/AppText';
import { LargeTitle } from '../../../components/ui/LargeTitle';
import { Notice } from '../../../components/ui/Notice';
import { useScreenContentStyle } from '../../../components/ui/ScrollScreen';
import type { Preset } from '../../../domain/preset';
import { useTranslation } from '../../../i18n/useTranslation';
import { usePresetsStore } from '../../../store/composition/storeHooks';
import { CARD_GAP } from '../../../theme/metrics';

interface PresetListProps {
  /** The preset whose name is being edited. Its card is kept above the keyboard. */
  editedPresetId: string | null;
  renderPreset: (preset: Preset) => ReactElement;
}

export function PresetList({ editedPresetId, renderPreset }: PresetListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Preset>>(null);
  const contentStyle = useScreenContentStyle();
  const { height } = useWindowDimensions();
  const presets = usePresetsStore((state) => state.presets);
  const unreadableCount = usePresetsStore((state) => state.unreadableCount);

  function scrollToEditedPreset(): void {
    const index = presets.findIndex((preset) => preset.id === editedPresetId);
    if (index !== -1) listRef.current?.scrollToIndex({ index, viewPosition: 0.2 });
  }

  // Android does not resize the window for the keyboard. The spacer lets the last card scroll up.
  const keyboardSpacer = (
    <View key={editedPresetId} style={{ height: height * 0.7 }} onLayout={scrollToEditedPreset} />
  );
  const hint = (
    <AppText variant="footnote" color="textSecondary" style={styles.hint}>
      {t('presets.listHint')}
    </AppText>
  );
  const footer = editedPresetId === null ? hint : keyboardSpacer;

  return (
    <FlatList
      ref={listRef}
      data={presets}
      renderItem={({ item }) => <View style={styles.item}>{renderPreset(item)}</View>}
      initialNumToRender={7}
      windowSize={7}
      // Clipping detaches a focused text input on Android.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          <LargeTitle title={t('presets.title')} />
          {unreadableCount > 0 && (
            <Notice
              icon="warning-outline"
              text={t(`presets.unreadable.${unreadableCount === 1 ? 'one' : 'other'}`, {
                count: unreadableCount,
              })}
            />
          )}
        </View>
      }
      ListEmptyComponent={PresetListStatus}
      ListFooterComponent={presets.length > 0 ? footer : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: 12 },
  item: { paddingBottom: CARD_GAP },
  hint: { textAlign: 'center', paddingTop: 6 },
});
