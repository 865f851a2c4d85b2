import { useEffect, type ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { useToastStore } from '../../store/composition/storeHooks';
import { Icon } from '../ui/Icon';
import { Toast } from '../ui/Toast';

const DURATIONS_MS = { success: 2500, error: 6000 };

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const icon =
    toast.tone === 'success' ? (
      <Icon name="checkmark-circle" color="toastAccent" />
    ) : (
      <Icon name="alert-circle" color="toastDanger" />
    );
  return <Toast text={t(toast.textKey, toast.values)} accessory={icon} />;
}
