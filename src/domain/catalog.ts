/** Product ids in catalog order, which also breaks rounding ties. */
export const PRODUCT_IDS = ['black', 'v3', 'zero-tt', 'super-b', 'high-garage', 'boost'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const RATING_KEYS = ['grip', 'longevity', 'adaptability', 'activation'] as const;
export type RatingKey = (typeof RATING_KEYS)[number];

export interface Product {
  id: ProductId;
  name: string;
  kind: 'base' | 'additive';
  form: 'powder' | 'liquid';
  /** Pack weight. A liquid has none and is labelled as a bottle. */
  packGrams: number | null;
  /** Model-labelled estimates from 1 to 5. */
  ratings: Record<RatingKey, number>;
}

export const PRODUCTS: Record<ProductId, Product> = {
  black: {
    id: 'black',
    name: 'Black',
    kind: 'base',
    form: 'powder',
    packGrams: 330,
    ratings: { grip: 5, longevity: 3, adaptability: 3, activation: 5 },
  },
  v3: {
    id: 'v3',
    name: 'V3',
    kind: 'base',
    form: 'powder',
    packGrams: 330,
    ratings: { grip: 4, longevity: 4, adaptability: 5, activation: 3 },
  },
  'zero-tt': {
    id: 'zero-tt',
    name: 'Zero.TT',
    kind: 'additive',
    form: 'powder',
    packGrams: 330,
    ratings: { grip: 4, longevity: 4, adaptability: 2, activation: 4 },
  },
  'super-b': {
    id: 'super-b',
    name: 'Super.B',
    kind: 'additive',
    form: 'powder',
    packGrams: 330,
    ratings: { grip: 4, longevity: 5, adaptability: 3, activation: 2 },
  },
  'high-garage': {
    id: 'high-garage',
    name: 'High Garage',
    kind: 'additive',
    form: 'liquid',
    packGrams: null,
    ratings: { grip: 3, longevity: 5, adaptability: 4, activation: 3 },
  },
  boost: {
    id: 'boost',
    name: 'BOOST',
    kind: 'additive',
    form: 'liquid',
    packGrams: null,
    ratings: { grip: 4, longevity: 2, adaptability: 3, activation: 5 },
  },
};

export function isBaseProduct(productId: ProductId): boolean {
  return PRODUCTS[productId].kind === 'base';
}

export function isProductId(text: string): text is ProductId {
  return PRODUCT_IDS.some((productId) => productId === text);
}
