import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PARAMETER_KEYS } from '../../../domain/parameters';
import { useMixerStore } from '../../../store/composition/storeHooks';
import { CHROME_MAX_FONT_SCALE, GUTTER } from '../../../theme/metrics';
import { ParameterButton } from '../components/ParameterButton';

// A fixed width keeps the chips still while a value changes under the finger.
const CHIP_WIDTH = 92;
const CHIP_GAP = 6;

/** The eight inputs in a row that scrolls the selected one to the middle. */
export function ParameterChips({ width }: { width: number }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const chipWidth = CHIP_WIDTH * Math.min(useWindowDimensions().fontScale, CHROME_MAX_FONT_SCALE);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const selectedIndex = useMixerStore((state) => PARAMETER_KEYS.indexOf(state.selectedKey));
  const chipCenter = GUTTER + selectedIndex * (chipWidth + CHIP_GAP) + chipWidth / 2;

  useEffect(() => {
    if (isLaidOut)
      scrollRef.current?.scrollTo({ x: Math.max(0, chipCenter - width / 2), animated });
  }, [isLaidOut, chipCenter, width, animated]);

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => setIsLaidOut(true)}
        contentContainerStyle={styles.chips}
      >
        {PARAMETER_KEYS.map((key) => (
          <ParameterButton key={key} parameterKey={key} variant="chip" width={chipWidth} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: GUTTER, gap: CHIP_GAP } });
