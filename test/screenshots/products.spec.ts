import { captureScenes } from './captureScenes';
import { storeProducts } from '../support/storedState';

const FOUR_PINS = ['black', 'v3', 'high-garage', 'zero-tt'];

const openRange = ({ t, tap }) => tap(new RegExp(`^${t('products.title')}$`));

const openDetail = (name) => async (context) => {
  await openRange(context);
  await context.tap(new RegExp(`^${name}, \\D+$`));
  await context.page.getByTestId('product-photo').waitFor({ state: 'detached' });
};

const compareScene = (pinned) => ({
  stored: storeProducts({ pinned }),
  async act(context) {
    await openRange(context);
    await context.tap(context.t('products.compare.button', { count: pinned.length }));
  },
});

captureScenes({
  products: {
    stored: storeProducts({ disabled: ['zero-tt'], pinned: FOUR_PINS.slice(0, 3) }),
    act: openRange,
  },
  'products-replace-pin': {
    stored: storeProducts({ pinned: FOUR_PINS }),
    async act(context) {
      await openRange(context);
      await context.tap(context.t('products.pin', { name: 'Super.B' }));
    },
  },
  detail: { stored: storeProducts({ pinned: ['v3'] }), act: openDetail('V3') },
  'detail-back': {
    async act(context) {
      await openDetail('High Garage')(context);
      await context.page.getByText(context.t('products.views.back'), { exact: true }).tap();
    },
  },
  'detail-ratings': {
    async act(context) {
      await openDetail('Black')(context);
      await context.tap(context.t('products.ratings.names.grip'));
      await context.page
        .getByText(context.t('products.catalog.black.useCases').split('\n').at(-1))
        .scrollIntoViewIfNeeded();
    },
  },
  'detail-no-gl': {
    async act(context) {
      await context.page.evaluate(() => {
        HTMLCanvasElement.prototype.getContext = () => null;
      });
      await context.page.getByTestId('blend-row').first().tap();
      await context.page.getByText(context.t('products.modelUnavailable')).waitFor();
    },
  },
  legend: {
    async act(context) {
      await compareScene(FOUR_PINS).act(context);
      await context.tap(context.t('products.ratings.legendTitle'));
    },
    stored: storeProducts({ pinned: FOUR_PINS }),
  },
  'compare-two': compareScene(FOUR_PINS.slice(0, 2)),
  'compare-three': compareScene(FOUR_PINS.slice(0, 3)),
  'compare-four': compareScene(FOUR_PINS),
  'compare-one': {
    stored: storeProducts({ pinned: ['black', 'v3'] }),
    async act(context) {
      await compareScene(['black', 'v3']).act(context);
      await context.tap(context.t('products.unpin', { name: 'V3' }));
    },
  },
});
