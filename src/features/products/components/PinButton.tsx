import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '../../../components/ui/Touchable';
import { PRODUCTS, type ProductId } from '../../../domain/catalog';
import { useTranslation } from '../../../i18n/useTranslation';
import { ICON_TARGET_STYLE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/usePalette';

interface PinButtonProps {
  productId: ProductId;
  isPinned: boolean;
  onToggle: (productId: ProductId) => void;
  style?: StyleProp<ViewStyle>;
}

export function PinButton({ productId, isPinned, onToggle, style }: PinButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={t(isPinned ? 'products.unpin' : 'products.pin', {
        name: PRODUCTS[productId].name,
      })}
      onPress={() => onToggle(productId)}
      style={[ICON_TARGET_STYLE, style]}
    >
      <MaterialCommunityIcons
        aria-hidden
        name={isPinned ? 'pin' : 'pin-outline'}
        size={22}
        color={isPinned ? palette.accentText : palette.textSecondary}
      />
    </Touchable>
  );
}
