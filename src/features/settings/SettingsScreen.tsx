import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { OPTION_DIVIDER_INSET, OptionGroup, OptionRow } from './components/OptionGroup';
import { Divider } from '../../components/ui/Divider';
import { Icon, type IconName } from '../../components/ui/Icon';
import { LargeTitle } from '../../components/ui/LargeTitle';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Segments } from '../../components/ui/Segments';
import { Touchable } from '../../components/ui/Touchable';
import { clampToRange } from '../../domain/numbers';
import { DISPLAY_UNITS, TEMP_UNITS, WIND_UNITS } from '../../domain/units';
import { useTranslation } from '../../i18n/useTranslation';
import { useUnits } from '../../store/composition/derivedHooks';
import { usePreferencesStore } from '../../store/composition/storeHooks';
import { LANGUAGE_OPTIONS } from '../../store/preferencesStore';
import { CHROME_MAX_FONT_SCALE } from '../../theme/metrics';

const LANGUAGE_ICONS: Record<(typeof LANGUAGE_OPTIONS)[number], IconName> = {
  system: 'phone-portrait-outline',
  en: 'text',
  ja: 'language',
};
const SEGMENT_WIDTH = 56;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = usePreferencesStore((state) => state.language);
  const setPreference = usePreferencesStore((state) => state.setPreference);
  const { tempUnit, windUnit } = useUnits();
  const segmentWidth =
    SEGMENT_WIDTH *
    clampToRange(useWindowDimensions().fontScale, { min: 1, max: CHROME_MAX_FONT_SCALE });

  return (
    <ScrollScreen>
      <LargeTitle title={t('settings.title')} />
      <OptionGroup title={t('settings.language')}>
        {LANGUAGE_OPTIONS.map((option, index) => (
          <Fragment key={option}>
            {index > 0 && <Divider inset={OPTION_DIVIDER_INSET} />}
            <Touchable
              accessibilityRole="radio"
              aria-checked={option === language}
              onPress={() => setPreference('language', option)}
            >
              <OptionRow icon={LANGUAGE_ICONS[option]} label={t(`settings.languages.${option}`)}>
                {option === language && <Icon name="checkmark" color="accentText" />}
              </OptionRow>
            </Touchable>
          </Fragment>
        ))}
      </OptionGroup>
      <OptionGroup title={t('settings.units')} footnote={t('settings.unitsNote')}>
        <OptionRow icon="thermometer-outline" label={t('conditions.names.temperatureC')}>
          <Segments
            options={TEMP_UNITS}
            selected={tempUnit}
            isLatin
            getLabel={(unit) => DISPLAY_UNITS[unit].symbol}
            onSelect={(unit) => setPreference('tempUnit', unit)}
            style={{ width: segmentWidth * TEMP_UNITS.length }}
          />
        </OptionRow>
        <Divider inset={OPTION_DIVIDER_INSET} />
        <OptionRow icon="flag-outline" label={t('conditions.names.windKmh')}>
          <Segments
            options={WIND_UNITS}
            selected={windUnit}
            isLatin
            getLabel={(unit) => DISPLAY_UNITS[unit].symbol}
            onSelect={(unit) => setPreference('windUnit', unit)}
            style={{ width: segmentWidth * WIND_UNITS.length }}
          />
        </OptionRow>
      </OptionGroup>
      <OptionGroup>
        <Touchable onPress={() => navigation.navigate('About')}>
          <OptionRow icon="information" label={t('settings.about.link')}>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </OptionRow>
        </Touchable>
      </OptionGroup>
    </ScrollScreen>
  );
}
