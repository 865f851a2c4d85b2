import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/ui/IconButton';
import { Segments } from '../../../components/ui/Segments';
import { useTranslation } from '../../../i18n/useTranslation';
import { usePreferencesStore } from '../../../store/composition/storeHooks';
import { VIEWS } from '../../../store/preferencesStore';
import { GUTTER } from '../../../theme/metrics';
import { TOOLBAR_HEIGHT } from '../mixerLayout';

export function MixerToolbar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = usePreferencesStore((state) => state.view);
  const setPreference = usePreferencesStore((state) => state.setPreference);
  return (
    <View style={styles.toolbar}>
      <View style={styles.views}>
        <Segments
          options={VIEWS}
          selected={view}
          getLabel={(option) => t(`mixer.views.${option}`)}
          onSelect={(option) => setPreference('view', option)}
          style={styles.segments}
        />
      </View>
      <IconButton
        icon="bookmark-outline"
        label={t('presets.title')}
        onPress={() => navigation.navigate('Presets')}
      />
      <IconButton
        icon="cube-outline"
        label={t('products.title')}
        onPress={() => navigation.navigate('Products')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: GUTTER / 2,
  },
  views: { flex: 1 },
  segments: { maxWidth: 184 },
});
