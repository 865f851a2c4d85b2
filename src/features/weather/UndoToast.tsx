import type { ReactElement } from 'react';

import { UndoButton } from './components/UndoButton';
import { Toast } from '../../components/ui/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useMixerStore } from '../../store/composition/storeHooks';

/** Keeps Undo available after the weather sheet has closed. */
export function UndoToast(): ReactElement | null {
  const { t } = useTranslation();
  const expiresAt = useMixerStore((state) => state.undo?.expiresAt);
  const undoWeather = useMixerStore((state) => state.undoWeather);
  if (expiresAt === undefined) return null;
  return (
    <Toast
      isInteractive
      text={t('weather.applied')}
      accessory={<UndoButton expiresAt={expiresAt} color="toastAccent" onPress={undoWeather} />}
    />
  );
}
