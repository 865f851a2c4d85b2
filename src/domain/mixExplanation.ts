import { PRODUCT_IDS, type ProductId } from './catalog';
import type { Conditions, MeasurementKey } from './conditions';
import {
  getActiveRules,
  getBaseWeights,
  MIX_RULES,
  sumRuleWeights,
  type MixRule,
  type Threshold,
} from './mixRules';

export type MixReason = MixRule['reason'] | 'thinSkin' | 'mediumSkin' | 'thickSkin';

const EVEN_BASE_WEIGHT = 50;

/** Returns the conditions that favour `productId`, in the order of the rule table. */
export function getMixReasons(productId: ProductId, conditions: Conditions): MixReason[] {
  const ruleReasons = getActiveRules(conditions)
    .filter((rule) => (rule.weights[productId] ?? 0) > 0)
    .map((rule) => rule.reason);
  const baseWeight = getBaseWeights(conditions)[productId] ?? 0;
  if (baseWeight > EVEN_BASE_WEIGHT) {
    return [productId === 'black' ? 'thinSkin' : 'thickSkin', ...ruleReasons];
  }
  return baseWeight === EVEN_BASE_WEIGHT && ruleReasons.length === 0 ? ['mediumSkin'] : ruleReasons;
}

/**
 * Returns, for each step of one parameter, the enabled products that the step adds: those to which
 * the rules give more weight there than at some other step.
 */
export function getAddedProductsByStep(
  stepConditions: readonly Conditions[],
  enabledProductIds: readonly ProductId[],
): ProductId[][] {
  const rulesByStep = stepConditions.map(getActiveRules);
  const baselines = enabledProductIds.map((productId) => ({
    productId,
    weight: Math.max(0, Math.min(...rulesByStep.map((rules) => sumRuleWeights(rules, productId)))),
  }));
  return rulesByStep.map((rules) =>
    baselines
      .filter(({ productId, weight }) => sumRuleWeights(rules, productId) > weight)
      .map(({ productId }) => productId),
  );
}

export interface ThresholdEffect extends Threshold {
  productIds: ProductId[];
}

/** Returns the threshold on `key` nearest to the current value that adds an enabled product. */
export function findNearestThreshold(
  key: MeasurementKey,
  conditions: Conditions,
  enabledProductIds: readonly ProductId[],
): ThresholdEffect | undefined {
  const effects = MIX_RULES.flatMap(({ threshold, when, weights }) => {
    if (threshold?.key !== key || when?.(conditions) === false) return [];
    const productIds = PRODUCT_IDS.filter((id) => id in weights && enabledProductIds.includes(id));
    return productIds.length > 0 ? [{ ...threshold, productIds }] : [];
  });
  const getDistance = (effect: ThresholdEffect): number => Math.abs(effect.value - conditions[key]);
  return effects.sort((a, b) => getDistance(a) - getDistance(b))[0];
}
