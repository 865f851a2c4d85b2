import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MixerToolbar } from './components/MixerToolbar';
import { LabView } from './lab/LabView';
import { ACTION_BAR_HEIGHT, TOOLBAR_HEIGHT } from './mixerLayout';
import { MixerView } from './MixerView';
import { ActionRow } from '../../components/ui/ActionRow';
import { Button } from '../../components/ui/Button';
import { useTranslation } from '../../i18n/useTranslation';
import {
  useMixerStore,
  usePreferencesStore,
  useProductsStore,
} from '../../store/composition/storeHooks';
import { GUTTER } from '../../theme/metrics';
import { defineStyles } from '../../theme/usePalette';

export type MixerSheet = 'weather' | 'batch' | 'savePreset';

export function MixerScreen({
  onOpenSheet,
}: {
  onOpenSheet: (sheet: MixerSheet) => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const view = usePreferencesStore((state) => state.view);
  const hasEnabledProduct = useProductsStore((state) => state.enabledProductIds.length > 0);
  const hasLoadedPreset = useMixerStore((state) => state.loadedPreset !== null);
  const BlendView = view === 'mixer' ? MixerView : LabView;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <MixerToolbar />
      <BlendView
        width={frame.width}
        height={frame.height - insets.top - insets.bottom - TOOLBAR_HEIGHT - ACTION_BAR_HEIGHT}
        onWeigh={() => onOpenSheet('batch')}
      />
      <View style={styles.actionBar}>
        <ActionRow
          secondary={
            <Button
              variant="text"
              icon="partly-sunny-outline"
              label={t('weather.button')}
              onPress={() => onOpenSheet('weather')}
            />
          }
          primary={
            <Button
              label={t('mixer.savePreset')}
              disabled={!hasEnabledProduct && !hasLoadedPreset}
              onPress={() => onOpenSheet('savePreset')}
            />
          }
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1 },
  actionBar: {
    height: ACTION_BAR_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.hairline,
  },
}));
