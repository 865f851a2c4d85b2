import { serializeEntries, TEST_TIME } from './storedState';

export const PREVIEW_PATH = `/?panel=hidden&now=${TEST_TIME}`;

/** Fills the storage of the page's next document, unless it already holds something. */
export async function seedStorage(page, stored) {
  await page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, serializeEntries(stored));
}

/** Opens the browser preview with `stored` in storage, and waits for the Mixer. */
export async function openPreview(page, { stored = {}, weather = 'clear' } = {}) {
  await seedStorage(page, stored);
  await page.goto(`${PREVIEW_PATH}&weather=${weather}`);
  await page.getByRole('slider').first().waitFor();
}

/** Returns functions that send real touch input. Each takes one point for each finger. */
export async function createTouchInput(page) {
  const session = await page.context().newCDPSession(page);
  const dispatch = (type, points, timestamp) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
      timestamp,
    });
  return {
    press: (...points) => dispatch('touchStart', points),
    move: (...points) => dispatch('touchMove', points),
    lift: () => dispatch('touchEnd', []),

    /** Moves one finger along `points` and leaves it down. */
    async drag([firstPoint, ...points]) {
      await dispatch('touchStart', [firstPoint]);
      for (const point of points) await dispatch('touchMove', [point]);
    },

    /** Moves one finger along `points`, 8 ms apart by event time, and lifts it in motion. */
    async flick(points) {
      const startSeconds = Date.now() / 1000;
      const send = (type, index) =>
        dispatch(type, type === 'touchEnd' ? [] : [points[index]], startSeconds + index * 0.008);
      const lastIndex = points.length - 1;
      await send('touchStart', 0);
      for (let index = 1; index < lastIndex; index += 1) await send('touchMove', index);
      // Queued together, so that a slow machine adds no rest before the lift.
      await Promise.all([send('touchMove', lastIndex), send('touchEnd', lastIndex + 1)]);
    },
  };
}

/** Chooses a file through the "Open file" button of the presets list. */
export async function openFileInPreview(page, content, buttonName = 'Open file') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).tap();
  const file = {
    name: 'blend.tpp',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  await (await fileChooser).setFiles(file);
}
