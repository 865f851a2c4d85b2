import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { CHROME_MAX_FONT_SCALE, MIN_TARGET_SIZE } from '../../theme/metrics';
import { FONT_FAMILIES } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';

const FONT_SIZE = 14;

interface SegmentsProps<Option> {
  options: readonly Option[];
  selected: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
  /** Sets the labels in the Latin family in every language, as unit symbols need. */
  isLatin?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Option>({
  options,
  selected,
  getLabel,
  onSelect,
  isLatin = false,
  style,
}: SegmentsProps<Option>): ReactElement {
  const palette = usePalette();
  const { t, language } = useTranslation();
  const families = FONT_FAMILIES[isLatin ? 'en' : language];
  const labels = options.map(getLabel);
  const { fontScale } = useWindowDimensions();
  // The Android control scales its text without a limit and cannot grow. The iOS one never scales.
  const fontSize =
    Platform.OS === 'ios' ? FONT_SIZE : FONT_SIZE * Math.min(1, CHROME_MAX_FONT_SCALE / fontScale);
  // The weight is in the family name. Any other `fontWeight` makes Android use the system font.
  const font = { color: palette.text, fontSize, fontWeight: 'normal' } as const;
  return (
    <SegmentedControl
      values={labels}
      // On Android the library reads each segment's accessible name from its test id.
      testIDS={labels}
      accessibilityHintSeperator={t('common.segmentPosition')}
      selectedIndex={options.indexOf(selected)}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        if (option !== undefined) onSelect(option);
      }}
      backgroundColor={palette.controlTrack}
      tintColor={palette.controlThumb}
      fontStyle={{ ...font, fontFamily: families.medium }}
      activeFontStyle={{ ...font, fontFamily: families.bold }}
      tabStyle={{ height: MIN_TARGET_SIZE }}
      sliderStyle={{ borderRadius: 10, shadowOpacity: 0.08, elevation: 1 }}
      style={[{ height: MIN_TARGET_SIZE, borderRadius: 12 }, style]}
    />
  );
}
