import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { useToastStore } from '../../store/composition/storeHooks';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const OPEN_METEO_URL = 'https://open-meteo.com/';

/** The link that the licence of the weather data requires. */
export function WeatherAttribution(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useToastStore((state) => state.showToast);

  function openProviderSite(): void {
    system
      .openUrl(OPEN_METEO_URL)
      .catch(() => showToast({ tone: 'error', textKey: 'common.linkFailed' }));
  }

  return (
    <Touchable accessibilityRole="link" onPress={openProviderSite} style={styles.link}>
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {t('weather.attribution')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, paddingTop: 2 },
  text: { textDecorationLine: 'underline' },
});
