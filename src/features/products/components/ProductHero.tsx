import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { PRODUCT_PHOTOS } from '../../../components/shared/productPhotos';
import { AppText } from '../../../components/ui/AppText';
import { Segments } from '../../../components/ui/Segments';
import { PRODUCTS, type ProductId } from '../../../domain/catalog';
import { clampToRange } from '../../../domain/numbers';
import { useTranslation } from '../../../i18n/useTranslation';
import { usePalette } from '../../../theme/usePalette';
import { ProductModelViewer } from '../viewer/ProductModelViewer';

const HERO_VIEWS = ['model', 'front', 'back'] as const;

function Spotlight({ width, height }: { width: number; height: number }): ReactElement {
  const { highlight, spotlightOpacity } = usePalette();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient id="spotlight">
            <Stop offset="0" stopColor={highlight} stopOpacity={spotlightOpacity} />
            <Stop offset="1" stopColor={highlight} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse
          cx={width / 2}
          cy={height / 2}
          rx={width * 0.6}
          ry={height / 2}
          fill="url(#spotlight)"
        />
      </Svg>
    </View>
  );
}

/** The 3D model and the two photos. The front photo stands in until the model is drawn. */
export function ProductHero({ productId }: { productId: ProductId }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const [view, setView] = useState<(typeof HERO_VIEWS)[number]>('model');
  const [modelStatus, setModelStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const size = Math.round(clampToRange(height * 0.32, { min: 200, max: 300 }));
  const isModelVisible = view === 'model' && modelStatus === 'ready';
  const hint = t(modelStatus === 'failed' ? 'products.modelUnavailable' : 'products.modelHint');

  return (
    <View style={[styles.hero, { backgroundColor: palette.productTint[productId] }]}>
      <Spotlight width={width} height={size + 40} />
      <View
        accessible
        accessibilityRole="image"
        aria-label={t(`products.viewLabels.${view}`, { name: PRODUCTS[productId].name })}
        style={{ width: size, height: size }}
      >
        {modelStatus !== 'failed' && (
          <View style={view !== 'model' && styles.hidden}>
            <ProductModelViewer
              productId={productId}
              size={size}
              onReady={() => setModelStatus('ready')}
              onError={() => setModelStatus('failed')}
            />
          </View>
        )}
        {!isModelVisible && (
          <Image
            testID="product-photo"
            source={PRODUCT_PHOTOS[productId][view === 'back' ? 'back' : 'front']}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <AppText
        aria-hidden
        variant="footnote"
        color="textSecondary"
        style={[styles.hint, view !== 'model' && styles.hidden]}
      >
        {hint}
      </AppText>
      <Segments
        options={HERO_VIEWS}
        selected={view}
        getLabel={(option) => t(`products.views.${option}`)}
        onSelect={setView}
        style={styles.segments}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: 16 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  hint: { paddingBottom: 8, textAlign: 'center' },
  segments: { width: 228 },
});
