import type { ProductId } from './catalog';
import type { Conditions, MeasurementKey } from './conditions';

/** Raw weights in hundredths, so that the whole formula runs on integers. */
export type Weights = Partial<Record<ProductId, number>>;

export interface Threshold {
  key: MeasurementKey;
  side: 'above' | 'below';
  value: number;
}

/** A rule adds its `weights` when both its `threshold` and its `when` hold; each is optional. */
export interface MixRule {
  reason: 'sweaty' | 'humid' | 'hot' | 'windy' | 'winter' | 'cold' | 'damp';
  threshold?: Threshold;
  when?: (conditions: Conditions) => boolean;
  weights: Weights;
}

export const ADDITIVE_CAP = 40;

/** Black = 0.2 + 0.6 × (4 − thickness) / 4, and V3 = 1 − Black. */
export function getBaseWeights({ thickness }: Conditions): Weights {
  const black = 20 + (60 * (4 - thickness)) / 4;
  return { black, v3: 100 - black };
}

export const MIX_RULES: readonly MixRule[] = [
  {
    reason: 'sweaty',
    when: ({ skinType, style }) => skinType === 'sweaty' && style !== 'comp',
    weights: { v3: 15, 'super-b': 10 },
  },
  {
    reason: 'humid',
    threshold: { key: 'humidityPct', side: 'above', value: 70 },
    weights: { 'high-garage': 10 },
  },
  {
    reason: 'hot',
    threshold: { key: 'temperatureC', side: 'above', value: 25 },
    weights: { 'high-garage': 5, boost: 5 },
  },
  {
    reason: 'windy',
    threshold: { key: 'windKmh', side: 'above', value: 25 },
    weights: { 'super-b': 5 },
  },
  // "Winter or below 5 °C" adds Zero.TT once: the next two rules exclude each other.
  {
    reason: 'winter',
    when: ({ season }) => season === 'winter',
    weights: { 'zero-tt': 10 },
  },
  {
    reason: 'cold',
    threshold: { key: 'temperatureC', side: 'below', value: 5 },
    when: ({ season }) => season !== 'winter',
    weights: { 'zero-tt': 10 },
  },
  {
    reason: 'damp',
    when: (conditions) => isOnDampRock(conditions) && conditions.season !== 'winter',
    weights: { black: -15, v3: 15 },
  },
  {
    reason: 'damp',
    when: (conditions) => isOnDampRock(conditions) && conditions.season === 'winter',
    weights: { black: -15, 'zero-tt': 15 },
  },
];

export function isOnDampRock({ style, dampRock }: Conditions): boolean {
  return style === 'rock' && dampRock;
}

function isPastThreshold({ key, side, value }: Threshold, conditions: Conditions): boolean {
  return side === 'above' ? conditions[key] > value : conditions[key] < value;
}

export function getActiveRules(conditions: Conditions): MixRule[] {
  return MIX_RULES.filter(
    ({ threshold, when }) =>
      (!threshold || isPastThreshold(threshold, conditions)) && (!when || when(conditions)),
  );
}

export function sumRuleWeights(rules: readonly MixRule[], productId: ProductId): number {
  return rules.reduce((total, rule) => total + (rule.weights[productId] ?? 0), 0);
}
