import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WeatherAttribution } from '../../../components/shared/WeatherAttribution';
import { AppText } from '../../../components/ui/AppText';
import { Divider } from '../../../components/ui/Divider';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import type { MeasurementKey } from '../../../domain/conditions';
import { formatNumber } from '../../../domain/numbers';
import { formatMeasurement, getDisplayUnit } from '../../../domain/units';
import {
  computeDewPointC,
  getClampedKeys,
  getWeatherConditions,
  isCondensationLikely,
  type WeatherReading,
} from '../../../domain/weather';
import { useTranslation } from '../../../i18n/useTranslation';
import { useUnits } from '../../../store/composition/derivedHooks';
import { CHROME_MAX_FONT_SCALE } from '../../../theme/metrics';

const MEASUREMENT_TILES: { key: MeasurementKey; icon: IconName }[] = [
  { key: 'temperatureC', icon: 'thermometer-outline' },
  { key: 'humidityPct', icon: 'water-outline' },
  { key: 'windKmh', icon: 'flag-outline' },
];

interface ReadingTileProps {
  icon: IconName;
  label: string;
  value: number;
  symbol: string;
}

function ReadingTile({ icon, label, value, symbol }: ReadingTileProps): ReactElement {
  const isLargeText = useWindowDimensions().fontScale > CHROME_MAX_FONT_SCALE;
  const figure = formatNumber(value);
  return (
    <View
      accessible
      aria-label={`${label} ${figure} ${symbol}`}
      style={[styles.tile, { width: isLargeText ? '50%' : '25%' }]}
    >
      <Icon name={icon} size={24} color="accentText" />
      <View style={styles.measurement}>
        <AppText variant="figureLarge">{figure}</AppText>
        <AppText variant="figureSmall" color="textSecondary">
          {symbol}
        </AppText>
      </View>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function WeatherReport({ reading }: { reading: WeatherReading }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const applied = getWeatherConditions(reading);
  const dewPointC = computeDewPointC(reading);
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {t('weather.updated', { time: format(reading.observedAt, 'H:mm') })}
      </AppText>
      <View style={styles.tiles}>
        {MEASUREMENT_TILES.map(({ key, icon }) => {
          const { toDisplay, symbol } = getDisplayUnit(key, units);
          const label = t(`conditions.shortNames.${key}`);
          return (
            <ReadingTile
              key={key}
              icon={icon}
              label={label}
              value={toDisplay(reading[key])}
              symbol={symbol}
            />
          );
        })}
        <ReadingTile
          icon="rainy-outline"
          label={t('weather.rain')}
          value={reading.precipitationMmH}
          symbol="mm/h"
        />
      </View>
      {applied.dampRock && <Notice icon="rainy-outline" text={t('weather.dampRockSet')} />}
      {getClampedKeys(reading).map((key) => (
        <Notice
          key={key}
          text={t('weather.clamped', {
            name: t(`conditions.names.${key}`),
            value: formatMeasurement(key, applied[key], units),
          })}
        />
      ))}
      <View>
        <Divider />
        <View style={styles.dewPoint}>
          <View style={styles.splitRow}>
            <AppText variant="bodyMedium">{t('weather.dewPoint')}</AppText>
            <AppText variant="figureBody">
              {dewPointC === null ? '–' : formatMeasurement('temperatureC', dewPointC, units)}
            </AppText>
          </View>
          {isCondensationLikely(reading) && (
            <Notice icon="water-outline" text={t('weather.condensation')} />
          )}
        </View>
        <Divider />
        <View style={styles.credits}>
          <AppText variant="footnote" color="textSecondary">
            {t('weather.notStored')}
          </AppText>
          <WeatherAttribution />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14, paddingVertical: 4 },
  tile: { alignItems: 'center', gap: 6 },
  measurement: { alignItems: 'center' },
  credits: { paddingTop: 14, marginBottom: -12 },
  dewPoint: { gap: 8, paddingVertical: 13 },
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
