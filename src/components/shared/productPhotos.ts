import blackBack from '../../../assets/products/black-back.webp';
import blackFront from '../../../assets/products/black-front.webp';
import boostBack from '../../../assets/products/boost-back.webp';
import boostFront from '../../../assets/products/boost-front.webp';
import highGarageBack from '../../../assets/products/high-garage-back.webp';
import highGarageFront from '../../../assets/products/high-garage-front.webp';
import superBBack from '../../../assets/products/super-b-back.webp';
import superBFront from '../../../assets/products/super-b-front.webp';
import v3Back from '../../../assets/products/v3-back.webp';
import v3Front from '../../../assets/products/v3-front.webp';
import zeroTtBack from '../../../assets/products/zero-tt-back.webp';
import zeroTtFront from '../../../assets/products/zero-tt-front.webp';
import type { ProductId } from '../../domain/catalog';

/** Square photos on a transparent ground, rendered by `npm run assets:products`. */
export const PRODUCT_PHOTOS: Record<ProductId, { front: number; back: number }> = {
  black: { front: blackFront, back: blackBack },
  v3: { front: v3Front, back: v3Back },
  'zero-tt': { front: zeroTtFront, back: zeroTtBack },
  'super-b': { front: superBFront, back: superBBack },
  'high-garage': { front: highGarageFront, back: highGarageBack },
  boost: { front: boostFront, back: boostBack },
};
