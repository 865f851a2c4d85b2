import type { ReactElement } from 'react';

import { LiquidTable, PowderTable } from './components/BatchTable';
import { BatchWeightField } from './components/BatchWeightField';
import { MixBar } from '../../components/shared/MixBar';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Sheet, useSheet } from '../../components/ui/Sheet';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { computeBatch } from '../../domain/batch';
import { useTranslation } from '../../i18n/useTranslation';
import { useCurrentMix } from '../../store/composition/derivedHooks';
import { usePreferencesStore } from '../../store/composition/storeHooks';

export function BatchSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sheetRef, closeSheet } = useSheet();
  const { items } = useCurrentMix();
  const batchGrams = usePreferencesStore((state) => state.batchGrams);
  const setPreference = usePreferencesStore((state) => state.setPreference);
  const { powders, liquidProductIds } = computeBatch(items, batchGrams);

  return (
    <Sheet
      sheetRef={sheetRef}
      title={t('batch.title')}
      actions={<Button label={t('common.done')} onPress={closeSheet} />}
      onClosed={onClosed}
    >
      {powders.length > 0 ? (
        <>
          <BatchWeightField
            grams={batchGrams}
            onChange={(grams) => setPreference('batchGrams', grams)}
          />
          <MixBar items={items.filter((item) => !liquidProductIds.includes(item.productId))} />
          <PowderTable portions={powders} />
        </>
      ) : (
        <StatusMessage
          illustration={<Icon name="hand-left-outline" size={48} color="textSecondary" />}
          title={t('batch.noPowder')}
        />
      )}
      {liquidProductIds.length > 0 && <LiquidTable productIds={liquidProductIds} />}
    </Sheet>
  );
}
