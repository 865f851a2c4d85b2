import type { ProductId } from '../domain/catalog';

export interface Palette {
  background: string;
  surface: string;
  /** The unfilled part of a bar, and the ground of a chip or a field. */
  track: string;
  /** A track that sits directly on the background. */
  controlTrack: string;
  controlThumb: string;
  hairline: string;
  text: string;
  textSecondary: string;
  accent: string;
  accentText: string;
  accentSoft: string;
  /** Text and icons on `accent`, `danger` and `neutral`. */
  onFill: string;
  primary: string;
  onPrimary: string;
  danger: string;
  dangerText: string;
  neutral: string;
  toast: string;
  toastAccent: string;
  toastDanger: string;
  shadow: string;
  highlight: string;
  /** The strength of the `highlight` glow behind a product. */
  spotlightOpacity: number;
  dialBezel: string;
  dialBezelText: string;
  dialKnurl: string;
  dialTick: string;
  product: Record<ProductId, string>;
  /** The ground behind a product's image. */
  productTint: Record<ProductId, string>;
}

export const LIGHT_PALETTE: Palette = {
  background: '#F4F3F2',
  surface: '#FFFFFF',
  track: '#ECEBEA',
  controlTrack: '#E4E3E1',
  controlThumb: '#FFFFFF',
  hairline: '#E0DFDD',
  text: '#111111',
  textSecondary: '#666666',
  accent: '#306E6F',
  accentText: '#306E6F',
  accentSoft: '#E2EAE9',
  onFill: '#FFFFFF',
  primary: '#1C1C1E',
  onPrimary: '#FFFFFF',
  danger: '#C5362F',
  dangerText: '#B62F28',
  neutral: '#5F5E5A',
  toast: '#1C1C1E',
  toastAccent: '#7CC4BD',
  toastDanger: '#FF9189',
  shadow: '#000000',
  highlight: '#FFFFFF',
  spotlightOpacity: 0.9,
  dialBezel: '#1C1C1E',
  dialBezelText: '#B8B8BD',
  dialKnurl: '#505055',
  dialTick: '#A3A3A6',
  product: {
    black: '#2B2B2E',
    v3: '#306E6F',
    'zero-tt': '#4F8DB8',
    'super-b': '#C27C40',
    'high-garage': '#7F9145',
    boost: '#B5635E',
  },
  productTint: {
    black: '#E7E7E8',
    v3: '#E3EDED',
    'zero-tt': '#E8F0F7',
    'super-b': '#F8EFE7',
    'high-garage': '#EFF2E7',
    boost: '#F7ECEB',
  },
};

export const DARK_PALETTE: Palette = {
  background: '#161618',
  surface: '#242426',
  track: '#343437',
  controlTrack: '#2C2C2E',
  controlThumb: '#57575C',
  hairline: '#353538',
  text: '#FFFFFF',
  textSecondary: '#A0A0A5',
  accent: '#306E6F',
  accentText: '#6DB5AE',
  accentSoft: '#1E3031',
  onFill: '#FFFFFF',
  primary: '#FFFFFF',
  onPrimary: '#1C1C1E',
  danger: '#C5362F',
  dangerText: '#FF9189',
  neutral: '#5F5E5A',
  toast: '#3A3A3D',
  toastAccent: '#7CC4BD',
  toastDanger: '#FF9189',
  shadow: '#000000',
  highlight: '#FFFFFF',
  spotlightOpacity: 0.16,
  dialBezel: '#343437',
  dialBezelText: '#C2C2C7',
  dialKnurl: '#606066',
  dialTick: '#707076',
  product: {
    black: '#C9C9CF',
    v3: '#5BA39C',
    'zero-tt': '#74ABD2',
    'super-b': '#D9965C',
    'high-garage': '#A3B565',
    boost: '#D58580',
  },
  productTint: {
    black: '#353539',
    v3: '#263838',
    'zero-tt': '#283541',
    'super-b': '#3D3128',
    'high-garage': '#313527',
    boost: '#3D2D2D',
  },
};

/** The palette roles that are a single colour. */
export type ColorRole = Exclude<keyof Palette, 'product' | 'productTint' | 'spotlightOpacity'>;
