import type { ReactElement } from 'react';

import { Button } from './Button';
import { useTranslation } from '../../i18n/useTranslation';

export function CancelButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Button variant="text" label={t('common.cancel')} onPress={onPress} />;
}
