import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { useTranslation } from '../../../i18n/useTranslation';
import { useMixerStore } from '../../../store/composition/storeHooks';
import { CHROME_MAX_FONT_SCALE, MIN_TARGET_SIZE } from '../../../theme/metrics';

export function BlendHeader({ onWeigh }: { onWeigh: () => void }): ReactElement {
  const { t } = useTranslation();
  const presetName = useMixerStore((state) => state.loadedPreset?.name);
  return (
    <View style={styles.header}>
      {presetName !== undefined && <Icon name="bookmark" size={15} color="accentText" />}
      <AppText
        accessibilityRole="header"
        aria-label={
          presetName === undefined ? undefined : t('mixer.loadedPreset', { name: presetName })
        }
        variant={presetName === undefined ? 'label' : 'bodyStrong'}
        color={presetName === undefined ? 'textSecondary' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        style={styles.title}
      >
        {presetName ?? t('mixer.yourBlend')}
      </AppText>
      <Button variant="text" icon="scale-outline" label={t('batch.title')} onPress={onWeigh} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
