import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { useTranslation } from '../../../i18n/useTranslation';
import { BUTTON_HEIGHT, RADIUS } from '../../../theme/metrics';
import { FONT_FAMILIES } from '../../../theme/typography';
import { defineStyles } from '../../../theme/usePalette';
import type { PresetFormError } from '../usePresetWrite';

interface PresetNameFieldProps {
  /** Only the first value is used. */
  initialName: string;
  error: PresetFormError | null;
  onChange: (name: string) => void;
  onSubmit: () => void;
}

/** Has no `value` or `maxLength`, since either breaks Japanese composition on iOS. */
export function PresetNameField({
  initialName,
  error,
  onChange,
  onSubmit,
}: PresetNameFieldProps): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const [defaultValue] = useState(initialName);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {t('presets.name')}
      </AppText>
      <TextInput
        aria-label={t('presets.name')}
        defaultValue={defaultValue}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        submitBehavior="submit"
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
        style={[
          styles.input,
          { fontFamily: FONT_FAMILIES[language].medium },
          error && styles.invalidInput,
        ]}
      />
      {error && <Notice tone="error" text={t(`presets.errors.${error}`)} />}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  field: { gap: 7 },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    fontSize: 17,
    color: palette.text,
    backgroundColor: palette.background,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: palette.accentText,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalidInput: { borderColor: palette.dangerText },
}));
