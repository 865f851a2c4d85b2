import { captureScenes } from './captureScenes';
import { createTouchInput, openFileInPreview } from '../support/preview';
import {
  createPreset,
  createTppText,
  storeConditions,
  storePresets,
  storeProducts,
} from '../support/storedState';

const AUGUST = {
  name: 'August project',
  createdAt: '2026-08-14T09:00:00.000Z',
  conditions: {
    style: 'rock',
    skinType: 'sweaty',
    season: 'summer',
    temperatureC: 28,
    humidityPct: 78,
  },
};
const PRESETS = storePresets(
  {
    name: 'Mitake, after rain',
    createdAt: '2027-01-09T09:00:00.000Z',
    conditions: { style: 'rock', season: 'winter', temperatureC: 4, dampRock: true },
  },
  {
    name: '小川山 朝イチのスラブ',
    createdAt: '2027-01-05T09:00:00.000Z',
    source: 'imported',
    conditions: { style: 'rock', thickness: 0, season: 'autumn', temperatureC: 9 },
  },
  AUGUST,
  {
    name: 'Regional finals, the long slab at the end',
    createdAt: '2026-06-02T09:00:00.000Z',
    conditions: { style: 'comp', season: 'summer', temperatureC: 24 },
  },
);

const openList = ({ t, tap }) => tap(new RegExp(`^${t('presets.title')}$`));
const tapSave = ({ t, tap }) => tap(new RegExp(`^${t('presets.save')}$`));

async function openMenu(context) {
  await openList(context);
  await context.page.getByTestId('preset-card').first().click({ delay: 800 });
}

const runCommand = (command) => async (context) => {
  await openMenu(context);
  await context.tap(context.t(`presets.${command}`));
};

const openFile = (text) => async (context) => {
  await openList(context);
  await openFileInPreview(context.page, text, context.t('presets.openFile'));
};

const loaded = createPreset(AUGUST);

captureScenes({
  'presets-empty': { act: openList },
  'presets-loading': {
    async act(context) {
      // Presets load one batch for each zero-delay timer, so a slow timer holds the loading state.
      await context.page.addInitScript(
        '{ const set = setTimeout; window.setTimeout = (run, delay) => set(run, delay ?? 60000); }',
      );
      await context.page.reload();
      await openList(context);
    },
    stored: PRESETS,
  },
  'presets-list': { stored: { ...PRESETS, 'preset.v1.broken': 'not a preset' }, act: openList },
  'presets-unreadable': { stored: { 'preset.v1.broken': 'not a preset' }, act: openList },
  'presets-swipe': {
    stored: PRESETS,
    async act(context) {
      await openList(context);
      const { y } = await context.page.getByTestId('preset-card').nth(1).boundingBox();
      const touch = await createTouchInput(context.page);
      await touch.flick([300, 270, 230, 180, 130, 90].map((x) => ({ x, y: y + 40 })));
    },
  },
  'presets-menu': { stored: PRESETS, act: openMenu },
  'presets-rename': { stored: PRESETS, act: runCommand('rename') },
  'presets-delete': { stored: PRESETS, act: runCommand('delete') },
  'preset-loaded': {
    stored: {
      ...storeConditions(loaded.conditions, loaded),
      ...storeProducts({ disabled: ['boost'] }),
    },
  },
  save: {
    stored: storeConditions(AUGUST.conditions),
    act: ({ t, tap }) => tap(t('mixer.savePreset')),
  },
  'save-invalid': {
    async act(context) {
      await context.tap(context.t('mixer.savePreset'));
      await context.page.getByRole('textbox').fill(' ');
      await tapSave(context);
    },
  },
  'save-done': {
    async act(context) {
      await context.tap(context.t('mixer.savePreset'));
      await tapSave(context);
    },
  },
  import: {
    stored: storeProducts({ disabled: ['boost'] }),
    act: openFile(
      createTppText({ name: loaded.name, conditions: loaded.conditions, mix: loaded.mix.items }),
    ),
  },
  'import-adjusted': {
    act: openFile(
      createTppText({
        conditions: { temperatureC: 60 },
        mix: [{ productId: 'react', percent: 100 }],
      }),
    ),
  },
  'import-invalid': { act: openFile(createTppText({ version: 9 })) },
});
