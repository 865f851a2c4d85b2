import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import {
  createOpenedFileChannel,
  readOpenedFile,
  TPP_MIME_TYPE,
  TPP_UTI,
  type PresetFiles,
} from './presetFiles';

const EXPORTS_DIRECTORY_NAME = 'exports';
// Android can deliver one opening twice. The same URL after this interval is a new opening.
const DUPLICATE_INTERVAL_MS = 2000;

function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // A leftover temporary file harms nothing.
  }
}

/** iOS copies an opened file into the app's Inbox. Any other file belongs to the user. */
function isInboxCopy(url: string): boolean {
  const inboxPath = Paths.join(Paths.document, 'Inbox/').replace(/^file:\/\/(\/private)?/, '');
  // The system reports the container both with and without its /private prefix.
  return url.startsWith('file:') && url.includes(inboxPath);
}

/** Starts listening at once, so that a file opened during launch is not missed. */
export function createDevicePresetFiles(): PresetFiles {
  const { deliverFile, subscribeToOpenedFiles } = createOpenedFileChannel();
  let lastOpening = { url: '', timeMs: 0 };
  let isSharing = false;

  async function openUrl(url: string | null): Promise<void> {
    if (url === null || !/^(file|content):/.test(url)) return;
    if (url === lastOpening.url && Date.now() - lastOpening.timeMs < DUPLICATE_INTERVAL_MS) return;
    lastOpening = { url, timeMs: Date.now() };
    deliverFile(await readOpenedFile(() => new File(url)));
    if (isInboxCopy(url)) deleteTemporaryEntry(new File(url));
  }

  Linking.addEventListener('url', ({ url }) => void openUrl(url));
  // A receiver may read a shared file late, so exports last until the next launch.
  void Linking.getInitialURL()
    .then(openUrl)
    .finally(() => deleteTemporaryEntry(new Directory(Paths.cache, EXPORTS_DIRECTORY_NAME)));

  return {
    subscribeToOpenedFiles,

    async pickFile() {
      const picked = await File.pickFileAsync();
      if (!picked.canceled) deliverFile(await readOpenedFile(() => picked.result));
    },

    async shareFile(fileName, text) {
      // Android rejects a second share while one is open.
      if (isSharing) return;
      isSharing = true;
      try {
        const file = new File(Paths.cache, EXPORTS_DIRECTORY_NAME, randomUUID(), fileName);
        file.create({ intermediates: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType: TPP_MIME_TYPE, UTI: TPP_UTI });
      } finally {
        isSharing = false;
      }
    },
  };
}
