import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/brand/about-icon.png';
import { WeatherAttribution } from '../../components/shared/WeatherAttribution';
import { AppText } from '../../components/ui/AppText';
import { Divider } from '../../components/ui/Divider';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import type { TranslationKey } from '../../i18n/translate';
import { useTranslation } from '../../i18n/useTranslation';

interface AboutSectionProps {
  titleKey: TranslationKey;
  paragraphKeys: TranslationKey[];
  children?: ReactNode;
}

function AboutSection({ titleKey, paragraphKeys, children }: AboutSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <View style={styles.section}>
        <AppText accessibilityRole="header" variant="heading">
          {t(titleKey)}
        </AppText>
        {paragraphKeys.map((key) => (
          <AppText key={key} color="textSecondary">
            {t(key)}
          </AppText>
        ))}
        {children}
      </View>
    </>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <View style={styles.hero}>
        <Image source={appIcon} style={styles.icon} />
        <AppText variant="title">Chalkdial</AppText>
        <AppText color="textSecondary" style={styles.tagline}>
          {t('settings.about.tagline')}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </View>
      <AboutSection
        titleKey="settings.about.privacyTitle"
        paragraphKeys={['settings.about.privacy', 'settings.about.privacyWeather']}
      />
      <AboutSection
        titleKey="settings.about.estimatesTitle"
        paragraphKeys={['settings.about.estimates']}
      />
      <AboutSection
        titleKey="settings.about.trademarksTitle"
        paragraphKeys={['settings.about.trademarks']}
      />
      <AboutSection
        titleKey="settings.about.creditsTitle"
        paragraphKeys={['settings.about.fonts', 'settings.about.weatherLicence']}
      >
        <WeatherAttribution />
      </AboutSection>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 6, paddingTop: 8 },
  icon: { width: 84, height: 84, borderRadius: 20, marginBottom: 4 },
  tagline: { textAlign: 'center' },
  section: { gap: 8 },
});
