import { useEffect, useState, type ReactElement } from 'react';

import { ImportSheet } from './ImportSheet';
import type { OpenedFile } from '../../../services/presetFiles/presetFiles';
import { useServices } from '../../../services/ServicesContext';

/** Shows the import preview over any screen when a file is opened. A newer file replaces it. */
export function ImportHost(): ReactElement | null {
  const { presetFiles } = useServices();
  const [file, setFile] = useState<OpenedFile | null>(null);

  useEffect(() => presetFiles.subscribeToOpenedFiles(setFile), [presetFiles]);

  return file && <ImportSheet openedFile={file} onClosed={() => setFile(null)} />;
}
