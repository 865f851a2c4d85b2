import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import { createDevicePresetFiles } from './devicePresetFiles';
import { File, files, readUris } from '../../../test/support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/support/fakeFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT_URI = 'content://com.messenger.provider/item/4711';
const OPENED = { ok: true, text: '御岳' };

async function launchAdapter({ initialUrl = null, isSubscribed = true } = {}) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const adapter = createDevicePresetFiles();
  const openedFiles = [];
  const subscribe = () => adapter.subscribeToOpenedFiles((file) => openedFiles.push(file));
  if (isSubscribed) subscribe();
  await jest.advanceTimersByTimeAsync(0);
  return { adapter, openedFiles, subscribe };
}

async function sendUrl(url) {
  Linking.addEventListener.mock.lastCall[1]({ url });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  readUris.length = 0;
  files.clear();
  files.set(CONTENT_URI, Buffer.from('御岳'));
});

describe('opening', () => {
  test('an opaque content URI is read', async () => {
    const { openedFiles } = await launchAdapter();
    await sendUrl(CONTENT_URI);

    expect(openedFiles).toEqual([OPENED]);
  });

  test('a byte order mark is removed', async () => {
    files.set(CONTENT_URI, Buffer.from('\ufeff御岳'));

    expect((await launchAdapter({ initialUrl: CONTENT_URI })).openedFiles).toEqual([OPENED]);
  });

  test('a 50 MB file is refused before it is read', async () => {
    files.set(CONTENT_URI, Buffer.alloc(50_000_000));
    const { openedFiles } = await launchAdapter({ initialUrl: CONTENT_URI });

    expect(openedFiles).toEqual([{ ok: false, reason: 'tooLarge' }]);
    expect(readUris).toEqual([]);
  });

  test('a file that cannot be read is reported', async () => {
    const { openedFiles } = await launchAdapter({ initialUrl: 'content://revoked/1' });

    expect(openedFiles).toEqual([{ ok: false, reason: 'unreadable' }]);
  });

  test('a URL that arrives before the app is ready is held', async () => {
    const { openedFiles, subscribe } = await launchAdapter({
      initialUrl: CONTENT_URI,
      isSubscribed: false,
    });
    await jest.advanceTimersByTimeAsync(10_000);
    subscribe();

    expect(openedFiles).toEqual([OPENED]);
  });

  test('a duplicate delivery opens the file once', async () => {
    const { openedFiles } = await launchAdapter({ initialUrl: CONTENT_URI });
    await sendUrl(CONTENT_URI);

    expect(openedFiles).toHaveLength(1);
  });

  test('the same file can be opened again later', async () => {
    const { openedFiles } = await launchAdapter({ initialUrl: CONTENT_URI });
    await jest.advanceTimersByTimeAsync(5000);
    await sendUrl(CONTENT_URI);

    expect(openedFiles).toHaveLength(2);
  });

  test('an unrelated URL is ignored', async () => {
    const { openedFiles } = await launchAdapter({
      initialUrl: 'exp+chalkdial://development-client/x.tpp',
    });

    expect(openedFiles).toEqual([]);
  });

  test.each([
    ['the Inbox copy is deleted', 'file:///private/var/app/Documents/Inbox/a.tpp', false],
    ['a file in another Inbox is kept', 'file:///storage/Documents/Inbox/a.tpp', true],
  ])('after reading, %s', async (_title, url, isKept) => {
    files.set(url, Buffer.from('{}'));
    await launchAdapter({ initialUrl: url });

    expect(files.has(url)).toBe(isKept);
  });

  test.each([
    [
      'a picked file is opened',
      () => ({ canceled: false, result: new File(CONTENT_URI) }),
      [OPENED],
    ],
    ['a cancelled picker opens nothing', () => ({ canceled: true, result: null }), []],
  ])('%s', async (_title, pickFile, expected) => {
    File.pickFileAsync.mockImplementation(pickFile);
    const { adapter, openedFiles } = await launchAdapter();
    await adapter.pickFile();

    expect(openedFiles).toEqual(expected);
  });
});

describe('sharing', () => {
  test('the written file is shared with the type of the app', async () => {
    await (await launchAdapter()).adapter.shareFile('Crag A.tpp', '{}');
    const [uri, options] = shareAsync.mock.lastCall;

    expect([uri.split('/').at(-1), String(files.get(uri))]).toEqual(['Crag A.tpp', '{}']);
    expect(options).toEqual({
      mimeType: 'application/vnd.chalkdial.tpp',
      UTI: 'app.chalkdial.tpp',
    });
  });

  test('a second share while the sheet is open is ignored', async () => {
    const { adapter } = await launchAdapter();
    await Promise.all([adapter.shareFile('a.tpp', '{}'), adapter.shareFile('a.tpp', '{}')]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('an export is deleted at the next launch', async () => {
    await (await launchAdapter()).adapter.shareFile('a.tpp', '{}');
    await launchAdapter();

    expect([...files.keys()]).toEqual([CONTENT_URI]);
  });
});
