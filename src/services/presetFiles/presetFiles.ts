import { MAX_TPP_BYTES } from '../../domain/tppFile';

export const TPP_MIME_TYPE = 'application/vnd.chalkdial.tpp';
export const TPP_UTI = 'app.chalkdial.tpp';

export type OpenedFile =
  { ok: true; text: string } | { ok: false; reason: 'tooLarge' | 'unreadable' };
export type OpenedFileListener = (file: OpenedFile) => void;

export interface PresetFiles {
  /** Writes the file and opens the share sheet. Also resolves when the user cancels. */
  shareFile: (fileName: string, text: string) => Promise<void>;
  /** Opens the system picker. The chosen file reaches the listener like any opened file. */
  pickFile: () => Promise<void>;
  /** Sets the one listener and returns its removal. A file opened earlier is delivered now. */
  subscribeToOpenedFiles: (listener: OpenedFileListener) => () => void;
}

/** Checks the size before reading, then decodes UTF-8. Never rejects. */
export async function readOpenedFile(
  getFile: () => Pick<Blob, 'size' | 'bytes'>,
): Promise<OpenedFile> {
  try {
    const file = getFile();
    if (file.size > MAX_TPP_BYTES) return { ok: false, reason: 'tooLarge' };
    return { ok: true, text: new TextDecoder().decode(await file.bytes()) };
  } catch {
    return { ok: false, reason: 'unreadable' };
  }
}

/** Passes opened files to the listener, and holds the latest while there is none. */
export function createOpenedFileChannel(): Pick<PresetFiles, 'subscribeToOpenedFiles'> & {
  deliverFile: OpenedFileListener;
} {
  let listener: OpenedFileListener | null = null;
  let heldFile: OpenedFile | null = null;
  return {
    deliverFile(file) {
      if (listener) listener(file);
      else heldFile = file;
    },
    subscribeToOpenedFiles(nextListener) {
      listener = nextListener;
      if (heldFile) listener(heldFile);
      heldFile = null;
      return () => {
        listener = null;
      };
    },
  };
}
