import {
  createOpenedFileChannel,
  readOpenedFile,
  TPP_MIME_TYPE,
  type PresetFiles,
} from '../src/services/presetFiles/presetFiles';

/** A download stands in for the share sheet, and a file input for the picker. */
export function createPreviewPresetFiles(): PresetFiles {
  const { deliverFile, subscribeToOpenedFiles } = createOpenedFileChannel();
  return {
    subscribeToOpenedFiles,

    async pickFile() {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = async () => {
        const file = input.files?.[0];
        if (file) deliverFile(await readOpenedFile(() => file));
      };
      input.click();
    },

    async shareFile(fileName, text) {
      const link = document.createElement('a');
      link.href = `data:${TPP_MIME_TYPE},${encodeURIComponent(text)}`;
      link.download = fileName;
      link.click();
    },
  };
}
