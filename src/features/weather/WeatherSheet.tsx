import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { UndoButton } from './components/UndoButton';
import { WeatherReport } from './components/WeatherReport';
import { useWeatherLookup } from './useWeatherLookup';
import { ActionRow } from '../../components/ui/ActionRow';
import { Button } from '../../components/ui/Button';
import { CancelButton } from '../../components/ui/CancelButton';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Sheet, useSheet } from '../../components/ui/Sheet';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import type { WeatherFailure, WeatherResult } from '../../services/weather/lookUpWeather';
import { useMixerStore, useToastStore } from '../../store/composition/storeHooks';
import { usePalette } from '../../theme/usePalette';

const FAILURE_ICONS: Record<WeatherFailure, IconName> = {
  locationOff: 'location-outline',
  offline: 'cloud-offline-outline',
  unavailable: 'hourglass-outline',
};

function WeatherContent({ result }: { result: WeatherResult | null }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  if (result?.ok) return <WeatherReport reading={result.reading} />;
  return (
    <View style={styles.status}>
      {result ? (
        <StatusMessage
          illustration={
            <Icon name={FAILURE_ICONS[result.failure]} size={48} color="textSecondary" />
          }
          title={t(`weather.failures.${result.failure}`)}
          detail={t('weather.unchanged')}
        />
      ) : (
        <StatusMessage
          illustration={<ActivityIndicator aria-hidden size="large" color={palette.accentText} />}
          title={t('weather.locating')}
          detail={t('weather.notStored')}
        />
      )}
    </View>
  );
}

interface WeatherActionsProps {
  result: WeatherResult | null;
  onRetry: () => void;
  onClose: () => void;
}

function WeatherActions({ result, onRetry, onClose }: WeatherActionsProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const undoExpiresAt = useMixerStore((state) => state.undo?.expiresAt);
  const undoWeather = useMixerStore((state) => state.undoWeather);
  const showToast = useToastStore((state) => state.showToast);

  function undoAndClose(): void {
    undoWeather();
    onClose();
  }

  function openSettingsAndClose(): void {
    system.openSettings().catch(() => showToast({ tone: 'error', textKey: 'common.linkFailed' }));
    onClose();
  }

  if (!result) return <CancelButton onPress={onClose} />;
  if (result.ok) {
    return (
      <ActionRow
        secondary={
          undoExpiresAt !== undefined && (
            <UndoButton expiresAt={undoExpiresAt} color="accentText" onPress={undoAndClose} />
          )
        }
        primary={<Button label={t('common.done')} onPress={onClose} />}
      />
    );
  }
  if (result.failure === 'locationOff') {
    return <Button label={t('weather.openSettings')} onPress={openSettingsAndClose} />;
  }
  return <Button label={t('common.tryAgain')} onPress={onRetry} />;
}

export function WeatherSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sheetRef, closeSheet } = useSheet();
  const { result, retryLookup, cancelLookup } = useWeatherLookup();

  useEffect(() => {
    if (!result) return;
    AccessibilityInfo.announceForAccessibility(
      t(result.ok ? 'weather.applied' : `weather.failures.${result.failure}`),
    );
  }, [result, t]);

  return (
    <Sheet
      sheetRef={sheetRef}
      title={t('weather.title')}
      actions={<WeatherActions result={result} onRetry={retryLookup} onClose={closeSheet} />}
      onClosing={cancelLookup}
      onClosed={onClosed}
    >
      <WeatherContent result={result} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ status: { minHeight: 190 } });
