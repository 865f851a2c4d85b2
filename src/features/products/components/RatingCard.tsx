import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RatingFigure, RatingPips } from './RatingPips';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { PRODUCTS, type ProductId, type RatingKey } from '../../../domain/catalog';
import { useTranslation } from '../../../i18n/useTranslation';
import { RADIUS } from '../../../theme/metrics';

export function RatingCard({
  productId,
  ratingKey,
}: {
  productId: ProductId;
  ratingKey: RatingKey;
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t(`products.ratings.names.${ratingKey}`);
  const score = PRODUCTS[productId].ratings[ratingKey];
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('products.ratings.score', { label, score })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.score}>
          <View style={styles.pips}>
            <RatingPips productId={productId} score={score} />
          </View>
          <RatingFigure score={score} />
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        </View>
      </Touchable>
      {isExpanded && (
        <AppText variant="caption" color="textSecondary" style={styles.definition}>
          {t(`products.ratings.definitions.${ratingKey}`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.control, paddingHorizontal: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 12 },
  label: { flexGrow: 1 },
  score: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  pips: { width: 100 },
  definition: { paddingBottom: 12 },
});
