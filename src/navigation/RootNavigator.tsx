import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactElement } from 'react';

import { HomeRoute } from './HomeRoute';
import type { RootStackParams } from './routes';
import { getLargeTitleOptions } from '../components/ui/LargeTitle';
import { PRODUCTS } from '../domain/catalog';
import { ImportHost } from '../features/presets/import/ImportHost';
import { OpenFileButton } from '../features/presets/import/OpenFileButton';
import { PresetsScreen } from '../features/presets/PresetsScreen';
import { CompareScreen } from '../features/products/CompareScreen';
import { ProductDetailScreen } from '../features/products/ProductDetailScreen';
import { ProductsScreen } from '../features/products/ProductsScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useTranslation } from '../i18n/useTranslation';
import { FONT_FAMILIES } from '../theme/typography';
import { IsDarkContext, usePalette } from '../theme/usePalette';

const Stack = createNativeStackNavigator<RootStackParams>();

function useNavigationTheme(): Theme {
  const palette = usePalette();
  const baseTheme = use(IsDarkContext) ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: palette.accentText,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.hairline,
    },
  };
}

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const { t, language } = useTranslation();
  const palette = usePalette();
  const fonts = FONT_FAMILIES[language];
  return (
    <NavigationContainer theme={useNavigationTheme()} onReady={onReady}>
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerTintColor: palette.text,
          headerTitleAlign: 'center',
          headerBackButtonDisplayMode: 'minimal',
          headerTitleStyle: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 17 },
          headerLargeTitleStyle: { fontFamily: fonts.black, fontWeight: 'normal', fontSize: 33 },
          // From iOS 26 any horizontal drag would pop the screen, swipe rows and the model included.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen
          name="Home"
          component={HomeRoute}
          options={{ title: 'Chalkdial', headerShown: false }}
        />
        <Stack.Screen
          name="Presets"
          getComponent={() => PresetsScreen}
          options={{
            ...getLargeTitleOptions(t('presets.title')),
            headerRight: () => <OpenFileButton />,
          }}
        />
        <Stack.Screen
          name="Products"
          getComponent={() => ProductsScreen}
          options={getLargeTitleOptions(t('products.title'))}
        />
        <Stack.Screen
          name="ProductDetail"
          getComponent={() => ProductDetailScreen}
          options={({ route: { params } }) => ({
            title: PRODUCTS[params.productId].name,
            headerTitle: '',
            headerStyle: { backgroundColor: palette.productTint[params.productId] },
          })}
        />
        <Stack.Screen
          name="Compare"
          getComponent={() => CompareScreen}
          options={{ title: t('products.compare.title') }}
        />
        <Stack.Screen
          name="Settings"
          getComponent={() => SettingsScreen}
          options={getLargeTitleOptions(t('settings.title'))}
        />
        <Stack.Screen
          name="About"
          getComponent={() => AboutScreen}
          options={{ title: t('settings.about.title') }}
        />
      </Stack.Navigator>
      <ImportHost />
    </NavigationContainer>
  );
}
