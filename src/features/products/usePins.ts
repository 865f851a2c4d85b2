import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { ProductId } from '../../domain/catalog';
import { getPinnedProductIds, MAX_PIN_COUNT } from '../../domain/productSettings';
import { useServices } from '../../services/ServicesContext';
import { useProductsStore } from '../../store/composition/storeHooks';

export interface PinReplacement {
  oldestProductId: ProductId;
  productId: ProductId;
  onConfirm: () => void;
  onClosed: () => void;
}

interface Pins {
  /** Oldest first. */
  pinnedProductIds: ProductId[];
  togglePin: (productId: ProductId) => void;
  /** Set while the user must decide whether a pin past the limit replaces the oldest. */
  replacement: PinReplacement | null;
}

export function usePins(): Pins {
  const { clock } = useServices();
  const pinnedProductIds = useProductsStore(
    useShallow((state) => getPinnedProductIds(state.settings)),
  );
  const pinProduct = useProductsStore((state) => state.pinProduct);
  const unpinProduct = useProductsStore((state) => state.unpinProduct);
  const [replacement, setReplacement] = useState<PinReplacement | null>(null);

  function togglePin(productId: ProductId): void {
    if (pinnedProductIds.includes(productId)) return unpinProduct(productId);
    const addPin = (): void => pinProduct(productId, clock.now());
    const [oldestProductId] = pinnedProductIds;
    if (!oldestProductId || pinnedProductIds.length < MAX_PIN_COUNT) return addPin();
    setReplacement({
      oldestProductId,
      productId,
      onConfirm: addPin,
      onClosed: () => setReplacement(null),
    });
  }

  return { pinnedProductIds, togglePin, replacement };
}
