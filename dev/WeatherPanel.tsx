import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useWeatherScenario } from './devOptions';
import { WEATHER_SCENARIOS, type WeatherScenario } from './fakeWeather';
import { DARK_PALETTE } from '../src/theme/colors';

/** A tab on the right edge that selects what the next weather lookup returns. */
export function WeatherPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedScenario = useWeatherScenario();

  function selectScenario(scenario: WeatherScenario): void {
    useWeatherScenario.setState(scenario, true);
    setIsOpen(false);
  }

  return (
    <View style={styles.panel}>
      {isOpen ? (
        WEATHER_SCENARIOS.map((scenario) => (
          <Pressable
            key={scenario}
            role="button"
            onPress={() => selectScenario(scenario)}
            style={styles.option}
          >
            <Text style={[styles.text, scenario === selectedScenario && styles.selectedText]}>
              {scenario}
            </Text>
          </Pressable>
        ))
      ) : (
        <Pressable
          role="button"
          aria-label="Fake weather"
          hitSlop={12}
          onPress={() => setIsOpen(true)}
          style={styles.tab}
        >
          <Text style={[styles.text, styles.tabText]}>{'D\nE\nV'}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: '30%',
    right: 0,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: DARK_PALETTE.toast,
  },
  tab: { paddingHorizontal: 4, paddingVertical: 8 },
  tabText: { fontSize: 9 },
  option: { paddingHorizontal: 20, paddingVertical: 13 },
  text: { color: DARK_PALETTE.text },
  selectedText: { color: DARK_PALETTE.toastAccent, fontWeight: 'bold' },
});
