import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from './components/shared/CrashScreen';
import { ToastHost } from './components/shared/ToastHost';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { resolveLanguage } from './i18n/translate';
import { LanguageContext } from './i18n/useTranslation';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { StoresContext, usePreferencesStore } from './store/composition/storeHooks';
import { IsDarkContext } from './theme/usePalette';
import { useAppStores } from './useAppStores';

void SplashScreen.preventAutoHideAsync();

function AppContent(): ReactElement {
  const preference = usePreferencesStore((state) => state.language);
  return (
    <LanguageContext value={resolveLanguage(preference, useLocales())}>
      <IsDarkContext value={useColorScheme() === 'dark'}>
        <ErrorBoundary
          onError={SplashScreen.hide}
          renderFallback={(retry) => <CrashScreen onRetry={retry} />}
        >
          <TrueSheetProvider>
            <RootNavigator onReady={SplashScreen.hide} />
            <ToastHost />
          </TrueSheetProvider>
        </ErrorBoundary>
      </IsDarkContext>
    </LanguageContext>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const stores = useAppStores(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        {stores && (
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <AppContent />
            </StoresContext>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
