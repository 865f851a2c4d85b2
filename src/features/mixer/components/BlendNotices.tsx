import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { StatusMessage } from '../../../components/ui/StatusMessage';
import { Touchable } from '../../../components/ui/Touchable';
import { isBaseProduct } from '../../../domain/catalog';
import { NO_BASE_WARNING, type Mix } from '../../../domain/mix';
import { isOnDampRock } from '../../../domain/mixRules';
import { formatProductNames } from '../../../i18n/formatProductNames';
import { useTranslation } from '../../../i18n/useTranslation';
import { useMixerStore, useProductsStore } from '../../../store/composition/storeHooks';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';

const NOTICE_HEIGHT = 26;

interface BlendNoticeState {
  /** A message whose remedy is on the Products screen. */
  productWarning: string | null;
  isRockDamp: boolean;
  /** The height that the notices take at the default font size. */
  height: number;
}

export function useBlendNotices(mix: Mix): BlendNoticeState {
  const { t } = useTranslation();
  const enabledProductIds = useProductsStore((state) => state.enabledProductIds);
  const isRockDamp = useMixerStore((state) => isOnDampRock(state.conditions));
  const disabledProductIds = mix.items
    .map((item) => item.productId)
    .filter((productId) => !enabledProductIds.includes(productId));

  let productWarning = null;
  if (disabledProductIds.length > 0) {
    productWarning = t('mixer.disabledInPreset', {
      products: formatProductNames(disabledProductIds, t),
    });
  } else if (mix.warnings.includes(NO_BASE_WARNING) && !enabledProductIds.some(isBaseProduct)) {
    productWarning = t('mixer.noBase');
  }
  const height = (productWarning ? MIN_TARGET_SIZE : 0) + (isRockDamp ? NOTICE_HEIGHT : 0);
  return { productWarning, isRockDamp, height };
}

export function BlendNotices({ notices }: { notices: BlendNoticeState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {notices.productWarning && (
        <Touchable
          accessibilityRole="link"
          accessibilityHint={t('mixer.chooseProducts')}
          onPress={() => navigation.navigate('Products')}
          style={styles.warning}
        >
          <Icon name="warning-outline" size={16} color="dangerText" />
          <AppText variant="captionStrong" color="dangerText" style={styles.warningText}>
            {notices.productWarning}
          </AppText>
          <Icon name="chevron-forward" size={16} color="dangerText" />
        </Touchable>
      )}
      {notices.isRockDamp && (
        <View style={styles.notice}>
          <Notice icon="rainy-outline" text={t('mixer.wetSandstone')} />
        </View>
      )}
    </>
  );
}

export function EmptyBlend(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusMessage
      illustration={<Icon name="flask-outline" size={48} color="textSecondary" />}
      title={t('mixer.noProduct')}
      action={
        <Button
          variant="text"
          label={t('mixer.chooseProducts')}
          onPress={() => navigation.navigate('Products')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  warning: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  warningText: { flex: 1 },
  notice: { minHeight: NOTICE_HEIGHT, justifyContent: 'center' },
});
