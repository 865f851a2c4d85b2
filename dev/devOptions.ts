import { Platform } from 'react-native';
import { create } from 'zustand';

import { WEATHER_SCENARIOS, type WeatherScenario } from './fakeWeather';

export const IS_PREVIEW = Platform.OS === 'web';

const query = new URLSearchParams(IS_PREVIEW ? window.location.search : '');
const startTime = query.get('now');

export const CLOCK_OFFSET_MS = startTime ? Date.parse(startTime) - Date.now() : 0;
export const IS_PANEL_VISIBLE = query.get('panel') !== 'hidden';

export const useWeatherScenario = create<WeatherScenario>(
  () => WEATHER_SCENARIOS.find((scenario) => scenario === query.get('weather')) ?? 'clear',
);
