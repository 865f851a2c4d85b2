import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { PARAMETER_KEYS } from '../../../domain/parameters';
import { useTranslation } from '../../../i18n/useTranslation';
import { useMixerStore } from '../../../store/composition/storeHooks';
import { FONT_FAMILIES } from '../../../theme/typography';
import { usePalette } from '../../../theme/usePalette';
import { drawRadialLine } from '../polar';
import { ArcLabel } from './RotatingRing';
import { getBezelMidRadius, PARAMETER_STEP_DEGREES, type WheelGeometry } from './wheelGeometry';

const KNURL_COUNT = 300;

export function ParameterRingFace({ geometry }: { geometry: WheelGeometry }): ReactElement {
  const palette = usePalette();
  const { t, language } = useTranslation();
  const selectedKey = useMixerStore((state) => state.selectedKey);
  const { outerRadius, valueRadius } = geometry;
  const fonts = FONT_FAMILIES[language];
  const fontSize = valueRadius < 190 ? 13.5 : 15;
  const knurl = Array.from({ length: KNURL_COUNT }, (_, index) =>
    drawRadialLine(outerRadius - 6, outerRadius - 1, (index * 360) / KNURL_COUNT),
  ).join('');

  return (
    <>
      <Path d={knurl} stroke={palette.dialKnurl} strokeWidth={1.6} />
      {PARAMETER_KEYS.map((key, index) => (
        <ArcLabel
          key={key}
          id={`parameter-${key}`}
          text={t(`conditions.names.${key}`)}
          baselineRadius={getBezelMidRadius(geometry) - fontSize * 0.35}
          degrees={index * PARAMETER_STEP_DEGREES}
          color={key === selectedKey ? palette.onFill : palette.dialBezelText}
          fontFamily={key === selectedKey ? fonts.bold : fonts.medium}
          fontSize={fontSize}
        />
      ))}
    </>
  );
}
