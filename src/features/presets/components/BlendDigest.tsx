import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MixBar } from '../../../components/shared/MixBar';
import { AppText } from '../../../components/ui/AppText';
import type { Preset } from '../../../domain/preset';
import { useTranslation } from '../../../i18n/useTranslation';
import { useUnits } from '../../../store/composition/derivedHooks';
import { formatConditionSummary, formatMixShares } from '../presetText';

/** Reminds the user, inside a sheet, which blend the sheet acts on. */
export function BlendDigest({ conditions, mix }: Pick<Preset, 'conditions' | 'mix'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={{ gap: 8 }}>
      <AppText variant="caption" color="textSecondary">
        {formatConditionSummary(conditions, useUnits(), t)}
      </AppText>
      <MixBar items={mix.items} />
      <AppText variant="caption">{formatMixShares(mix.items)}</AppText>
    </View>
  );
}
