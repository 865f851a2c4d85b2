import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Divider } from '../../../components/ui/Divider';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Sheet, useSheet } from '../../../components/ui/Sheet';
import { RATING_KEYS, type RatingKey } from '../../../domain/catalog';
import { useTranslation } from '../../../i18n/useTranslation';

const RATING_ICONS: Record<RatingKey, IconName> = {
  grip: 'hand-left-outline',
  longevity: 'hourglass-outline',
  adaptability: 'partly-sunny-outline',
  activation: 'flash-outline',
};

export function RatingsLegendSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sheetRef, closeSheet } = useSheet();
  return (
    <Sheet
      sheetRef={sheetRef}
      title={t('products.ratings.legendTitle')}
      actions={<Button label={t('common.done')} onPress={closeSheet} />}
      onClosed={onClosed}
    >
      {RATING_KEYS.map((key) => (
        <View key={key} accessible style={{ flexDirection: 'row', alignItems: 'center', gap: 16 }}>
          <Icon name={RATING_ICONS[key]} size={24} color="accentText" />
          <View style={{ flex: 1 }}>
            <AppText variant="bodyStrong">{t(`products.ratings.names.${key}`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`products.ratings.definitions.${key}`)}
            </AppText>
          </View>
        </View>
      ))}
      <Divider />
      <Notice text={t('settings.about.estimates')} />
    </Sheet>
  );
}
