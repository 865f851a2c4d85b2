import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { CompareTable } from './components/CompareTable';
import { RatingsLegendSheet } from './components/RatingsLegendSheet';
import { usePins } from './usePins';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { PRODUCTS } from '../../domain/catalog';
import { MIN_COMPARE_COUNT } from '../../domain/productSettings';
import { useTranslation } from '../../i18n/useTranslation';
import { GUTTER } from '../../theme/metrics';

const MIN_COLUMN_WIDTH = 80;

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { pinnedProductIds, togglePin } = usePins();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const [firstProductId] = pinnedProductIds;
  // Large text makes the table wider than the screen, and it then scrolls sideways.
  const tableWidth = Math.max(
    width - 2 * GUTTER,
    pinnedProductIds.length * MIN_COLUMN_WIDTH * fontScale,
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="information-circle-outline"
          label={t('products.ratings.legendTitle')}
          onPress={() => setIsLegendOpen(true)}
        />
      ),
    });
  }, [navigation, t]);

  return (
    <>
      {pinnedProductIds.length >= MIN_COMPARE_COUNT ? (
        <ScrollScreen>
          <ScrollView
            horizontal
            alwaysBounceHorizontal={false}
            contentContainerStyle={{ width: tableWidth }}
          >
            <CompareTable productIds={pinnedProductIds} onUnpin={togglePin} />
          </ScrollView>
        </ScrollScreen>
      ) : (
        <StatusMessage
          illustration={<Icon name="git-compare-outline" size={48} color="textSecondary" />}
          title={t('products.compare.tooFew')}
          detail={
            firstProductId && t('products.compare.onlyOne', { name: PRODUCTS[firstProductId].name })
          }
          action={
            <Button
              variant="text"
              label={t('mixer.chooseProducts')}
              onPress={() => navigation.goBack()}
            />
          }
        />
      )}
      {isLegendOpen && <RatingsLegendSheet onClosed={() => setIsLegendOpen(false)} />}
    </>
  );
}
