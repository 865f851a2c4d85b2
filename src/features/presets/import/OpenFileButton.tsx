import type { ReactElement } from 'react';

import { IconButton } from '../../../components/ui/IconButton';
import { useTranslation } from '../../../i18n/useTranslation';
import { useServices } from '../../../services/ServicesContext';

export function OpenFileButton(): ReactElement {
  const { t } = useTranslation();
  const { presetFiles } = useServices();
  return (
    <IconButton
      icon="folder-open-outline"
      label={t('presets.openFile')}
      onPress={() => void presetFiles.pickFile()}
    />
  );
}
