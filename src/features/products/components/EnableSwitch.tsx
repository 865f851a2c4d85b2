import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { PRODUCTS, type ProductId } from '../../../domain/catalog';
import { useTranslation } from '../../../i18n/useTranslation';
import { useProductsStore } from '../../../store/composition/storeHooks';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { SETTLE_DURATION_MS, useTransformTransition } from '../../../theme/motion';
import { defineStyles } from '../../../theme/usePalette';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 2;

interface EnableSwitchProps {
  productId: ProductId;
  isCompact?: boolean;
}

/** "Use in Mixer". The whole row is the switch, so its target is full size inside a narrow card. */
export function EnableSwitch({ productId, isCompact = false }: EnableSwitchProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isEnabled = useProductsStore((state) => state.settings[productId].enabled);
  const setProductEnabled = useProductsStore((state) => state.setProductEnabled);
  const transition = useTransformTransition(SETTLE_DURATION_MS);
  return (
    <Touchable
      accessibilityRole="switch"
      aria-label={t('products.useProductInMixer', { name: PRODUCTS[productId].name })}
      aria-checked={isEnabled}
      onPress={() => setProductEnabled(productId, !isEnabled)}
      style={styles.row}
    >
      <AppText
        variant={isCompact ? 'footnote' : 'bodyMedium'}
        color={isCompact ? 'textSecondary' : 'text'}
        style={styles.label}
      >
        {t('products.useInMixer')}
      </AppText>
      <View style={[styles.track, isEnabled && styles.enabledTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            transition,
            { transform: [{ translateX: isEnabled ? THUMB_TRAVEL : 0 }] },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
    backgroundColor: palette.dialTick,
  },
  enabledTrack: { backgroundColor: palette.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: palette.onFill,
  },
}));
