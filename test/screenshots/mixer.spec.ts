import { captureScenes } from './captureScenes';
import { PRODUCT_IDS } from '../../src/domain/catalog';
import { storeConditions, storeProducts } from '../support/storedState';

const HUMID_DAY = {
  style: 'rock',
  skinType: 'sweaty',
  thickness: 1,
  season: 'summer',
  humidityPct: 78,
  temperatureC: 28,
  windKmh: 12,
};
const FIVE_ROWS = storeConditions(HUMID_DAY);
const SIX_ROWS = storeConditions({
  ...HUMID_DAY,
  thickness: 4,
  season: 'winter',
  windKmh: 30.5,
  dampRock: true,
});
const LAB = { 'view.v1': 'lab' };

const selectParameter =
  (key) =>
  ({ t, tap }) =>
    tap(`${t(`conditions.names.${key}`)}:`);
const openWeather = ({ t, tap }) => tap(t('weather.button'));
const openBatch = ({ t, tap }) => tap(t('batch.title'));

const blendScenes = {
  default: {},
  'five-rows': { stored: FIVE_ROWS, act: selectParameter('humidityPct') },
  'six-rows': { stored: SIX_ROWS, act: selectParameter('temperatureC') },
  'damp-in-gym': {
    stored: storeConditions({ season: 'winter', dampRock: true }),
    act: selectParameter('dampRock'),
  },
  'no-base': {
    stored: storeProducts({ disabled: ['black', 'v3'] }),
    act: selectParameter('season'),
  },
  'no-product': { stored: storeProducts({ disabled: PRODUCT_IDS }), act: selectParameter('style') },
};

for (const [name, scene] of Object.entries(blendScenes)) {
  captureScenes({
    [`mixer-${name}`]: scene,
    [`lab-${name}`]: { ...scene, stored: { ...scene.stored, ...LAB } },
  });
}

captureScenes({
  'weather-locating': { weather: 'hang', act: openWeather },
  'weather-result': { act: openWeather },
  'weather-rain': { weather: 'rain', act: openWeather },
  'weather-clamped': { weather: 'outOfRange', act: openWeather },
  'weather-denied': { weather: 'denied', act: openWeather },
  'weather-offline': { weather: 'offline', act: openWeather },
  'weather-unavailable': { weather: 'refuse', act: openWeather },
  'weather-undo-toast': {
    async act({ t, tap }) {
      await tap(t('weather.button'));
      await tap(t('common.done'));
    },
  },
  batch: { stored: FIVE_ROWS, act: openBatch },
  'batch-invalid': {
    stored: { ...SIX_ROWS, 'batchGrams.v1': 1000 },
    async act({ page, t, tap }) {
      await tap(t('batch.title'));
      await page.getByRole('textbox').fill('5');
    },
  },
  'batch-no-powder': {
    stored: storeProducts({ disabled: ['black', 'v3', 'zero-tt', 'super-b'] }),
    act: openBatch,
  },
  crash: {
    async act({ page, t, tap }) {
      // The save sheet reads the year while it renders.
      await page.evaluate('Date.prototype.getFullYear = undefined');
      await tap(t('mixer.savePreset'));
    },
  },
  settings: { act: ({ t, tap }) => tap(t('settings.title')) },
  about: {
    async act({ t, tap }) {
      await tap(t('settings.title'));
      await tap(t('settings.about.link'));
    },
  },
});
