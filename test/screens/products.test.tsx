import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, restartApp } from '../support/launchApp';
import { readBlend } from '../support/mixerActions';
import { storeProducts } from '../support/storedState';
import { pressControl, readLabel, selectSegment } from '../support/userActions';

const FOUR_PINS = ['v3', 'boost', 'black', 'zero-tt'];

async function openRange(pinned = []) {
  const services = await launchApp({ stored: storeProducts({ pinned }) });
  await pressControl('Products');
  return services;
}

async function openDetail(pinned) {
  await openRange(pinned);
  await pressControl('High Garage, Additive');
}

const readPinnedNames = () =>
  screen.queryAllByLabelText(/^Unpin /).map((button) => readLabel(button).slice('Unpin '.length));

describe('the range', () => {
  test.each([
    ['Base', 2],
    ['Additive', 4],
    ['All', 6],
  ])('filtered by "%s" has %d products', async (filter, productCount) => {
    await openRange();
    await selectSegment(filter);

    expect(screen.getAllByRole('switch')).toHaveLength(productCount);
  });

  test('has no Compare button with one pin', async () => {
    await openRange(['v3']);

    expect(screen.queryByRole('button', { name: /Compare/ })).toBeNull();
  });

  test('keeps a disabled product after a restart', async () => {
    const services = await openRange();
    await pressControl('Use in Mixer: Black', 'switch');
    await restartApp(services);

    expect(readBlend()).toEqual({ V3: 100 });
  });

  test('keeps a pin after a restart', async () => {
    const services = await openRange();
    await pressControl('Pin BOOST');
    await restartApp(services);
    await pressControl('Products');

    expect(readPinnedNames()).toEqual(['BOOST']);
  });
});

describe('a fifth pin', () => {
  beforeEach(async () => {
    await openRange(FOUR_PINS);
    await pressControl('Pin Super.B');
  });

  test('asks to replace the oldest by name', () => {
    expect(screen.getByText(/Replace V3, your oldest pin, with Super\.B\?/)).toBeOnTheScreen();
  });

  test('replaces the oldest when accepted', async () => {
    await pressControl('Replace');

    expect(readPinnedNames()).toEqual(['Black', 'Zero.TT', 'Super.B', 'BOOST']);
  });

  test('changes nothing when declined', async () => {
    await pressControl('Cancel');

    expect(readPinnedNames()).toEqual(['Black', 'V3', 'Zero.TT', 'BOOST']);
  });
});

describe('the detail page', () => {
  test('shows the photo until the model is ready', async () => {
    await openDetail();
    expect(screen.getByTestId('product-photo')).toBeOnTheScreen();

    fireEvent(screen.getByTestId('product-model'), 'ready');
    expect(screen.queryByTestId('product-photo')).toBeNull();
  });

  test('keeps the photo when GL fails', async () => {
    await openDetail();
    fireEvent(screen.getByTestId('product-model'), 'error');

    expect(screen.getByTestId('product-photo')).toBeOnTheScreen();
  });

  test('switches from the front photo to the back', async () => {
    await openDetail();
    await selectSegment('Front');
    const frontSource = screen.getByTestId('product-photo').props.source;
    await selectSegment('Back');

    expect(screen.getByRole('image', { name: 'Back of High Garage' })).toBeOnTheScreen();
    expect(screen.getByTestId('product-photo').props.source).not.toEqual(frontSource);
  });

  test('expands a rating card to its definition', async () => {
    await openDetail();
    await pressControl('Longevity: 5 out of 5');

    expect(screen.getByText('How long one application lasts.')).toBeOnTheScreen();
  });

  test('links to the legend, which says whose ratings they are', async () => {
    await openDetail();
    await pressControl('What they mean');

    expect(screen.getByText(/Chalkdial’s own estimates/)).toBeOnTheScreen();
  });

  test('pins its product', async () => {
    await openDetail();
    await pressControl('Pin High Garage');

    expect(readPinnedNames()).toEqual(['High Garage']);
  });
});

describe('Compare', () => {
  test('drops the column of an unpinned product', async () => {
    await openRange(FOUR_PINS);
    await pressControl('Compare 4');
    await pressControl('Unpin Black');

    expect(readPinnedNames()).toEqual(['V3', 'BOOST', 'Zero.TT']);
  });

  test('says what to do when fewer than two pins are left', async () => {
    await openRange(['v3', 'black']);
    await pressControl('Compare 2');
    await pressControl('Unpin Black');

    expect(screen.getByText('Pin at least two products to compare them.')).toBeOnTheScreen();
  });
});
