import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductTile } from '../../../components/shared/ProductTile';
import { ActionRow } from '../../../components/ui/ActionRow';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { CancelButton } from '../../../components/ui/CancelButton';
import { Icon } from '../../../components/ui/Icon';
import { Sheet, useSheet } from '../../../components/ui/Sheet';
import { PRODUCTS } from '../../../domain/catalog';
import { useTranslation } from '../../../i18n/useTranslation';
import { RADIUS } from '../../../theme/metrics';
import type { PinReplacement } from '../usePins';

export function ReplacePinSheet({
  oldestProductId,
  productId,
  onConfirm,
  onClosed,
}: PinReplacement): ReactElement {
  const { t } = useTranslation();
  const { sheetRef, closeSheet } = useSheet();

  function confirmAndClose(): void {
    onConfirm();
    closeSheet();
  }

  return (
    <Sheet
      sheetRef={sheetRef}
      title={t('products.replacePin.title')}
      onClosed={onClosed}
      actions={
        <ActionRow
          secondary={<CancelButton onPress={closeSheet} />}
          primary={<Button label={t('products.replacePin.confirm')} onPress={confirmAndClose} />}
        />
      }
    >
      <View style={styles.tiles}>
        <ProductTile productId={oldestProductId} isDimmed style={styles.tile} />
        <Icon name="arrow-forward" color="textSecondary" />
        <ProductTile productId={productId} style={styles.tile} />
      </View>
      <AppText color="textSecondary">
        {t('products.replacePin.message', {
          oldest: PRODUCTS[oldestProductId].name,
          name: PRODUCTS[productId].name,
        })}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingTop: 4 },
  tile: { flex: 1, height: 124, borderRadius: RADIUS.control },
});
