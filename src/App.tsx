import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/shared/ErrorBoundary';
import { ToastHost } from './components/shared/ToastHost';
import { resolveLanguage } from './i18n/translate';
import { LanguageContext } from './i18n/useTranslation';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { StoresContext, usePreferencesStore } from './store/composition/storeHooks';
import { useAppStores } from './useAppStores';

void SplashScreen.preventAutoHideAsync();

function LocalizedApp(): ReactElement {
  const preference = usePreferencesStore((state) => state.language);
  return (
    <LanguageContext value={resolveLanguage(preference, useLocales())}>
      <ErrorBoundary>
        <TrueSheetProvider>
          <RootNavigator onReady={SplashScreen.hide} />
          <ToastHost />
        </TrueSheetProvider>
      </ErrorBoundary>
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
              <LocalizedApp />
            </StoresContext>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
