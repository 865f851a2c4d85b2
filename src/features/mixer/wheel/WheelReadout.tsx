import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WheelGeometry } from './wheelGeometry';
import { AppText } from '../../../components/ui/AppText';
import { formatNumber } from '../../../domain/numbers';
import { isMeasurementKey } from '../../../domain/parameters';
import { getDisplayUnit } from '../../../domain/units';
import { formatCondition } from '../../../i18n/formatCondition';
import { useTranslation } from '../../../i18n/useTranslation';
import { useUnits } from '../../../store/composition/derivedHooks';
import { useMixerStore } from '../../../store/composition/storeHooks';
import { useValueHint } from '../stepping/useValueHint';
import type { ValueScale } from '../stepping/useValueScale';

const MIN_HEIGHT_FOR_LARGE_FIGURE = 84;

interface WheelReadoutProps {
  geometry: WheelGeometry;
  scale: ValueScale;
}

/** The value and its effect, in the hub. The hub cannot grow, so this text does not scale. */
export function WheelReadout({ geometry, scale }: WheelReadoutProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { key } = scale;
  const value = useMixerStore((state) => state.conditions[key]);
  const hint = useValueHint(scale);
  const hubHeight = geometry.height - (geometry.outerRadius - geometry.hubRadius);
  const isLarge = hubHeight >= MIN_HEIGHT_FOR_LARGE_FIGURE;
  const unit = isMeasurementKey(key) ? getDisplayUnit(key, units) : null;

  return (
    <View style={[styles.readout, { height: hubHeight, paddingTop: isLarge ? 12 : 8 }]}>
      <View aria-hidden style={[styles.value, { height: isLarge ? 46 : 32 }]}>
        {unit ? (
          <AppText variant={isLarge ? 'figureDisplay' : 'figureLarge'} allowFontScaling={false}>
            {formatNumber(unit.toDisplay(Number(value)))}
            <AppText variant="figureBody" color="textSecondary" allowFontScaling={false}>
              {unit.separator + unit.symbol}
            </AppText>
          </AppText>
        ) : (
          <AppText variant="heading" allowFontScaling={false} style={isLarge && styles.largeChoice}>
            {formatCondition(key, value, units, t)}
          </AppText>
        )}
      </View>
      <AppText
        variant="footnote"
        color="textSecondary"
        allowFontScaling={false}
        style={[styles.hint, { width: geometry.hubRadius * 1.66, fontSize: isLarge ? 12 : 11 }]}
      >
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  value: { justifyContent: 'center' },
  largeChoice: { fontSize: 26, lineHeight: 34 },
  hint: { textAlign: 'center', lineHeight: 14 },
});
