import {
  createOpenedFileChannel,
  readOpenedFile,
} from '../../src/services/presetFiles/presetFiles';

/** Records shared files as bytes. `openFile` is the system passing bytes or text to the app. */
export function createFakePresetFiles() {
  const { deliverFile, subscribeToOpenedFiles } = createOpenedFileChannel();
  const sharedFiles = [];
  return {
    sharedFiles,
    subscribeToOpenedFiles,
    pickFile: jest.fn(async () => {}),
    shareFile: jest.fn(async (fileName, text) => {
      sharedFiles.push({ fileName, bytes: Buffer.from(text) });
    }),
    async openFile(content) {
      const bytes = new Uint8Array(Buffer.from(content));
      deliverFile(await readOpenedFile(() => ({ size: bytes.length, bytes: async () => bytes })));
    },
  };
}
