import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { StatusMessage } from '../../../components/ui/StatusMessage';
import { useTranslation } from '../../../i18n/useTranslation';
import { usePresetsStore } from '../../../store/composition/storeHooks';
import { usePalette } from '../../../theme/usePalette';

/** A bookmarked preset card on top of another. */
function EmptyListDrawing(): ReactElement {
  const { surface, hairline, track, accent, product } = usePalette();
  return (
    <Svg width={168} height={104}>
      <Rect
        x={15}
        y={34}
        width={138}
        height={68}
        rx={14}
        fill={surface}
        stroke={hairline}
        opacity={0.6}
      />
      <Rect x={1} y={10} width={166} height={80} rx={16} fill={surface} stroke={hairline} />
      <Path d="M22 32h62M22 47h38" stroke={track} strokeWidth={8} strokeLinecap="round" />
      <Rect x={18} y={65} width={58} height={8} rx={4} fill={product.black} />
      <Rect x={79} y={65} width={48} height={8} rx={4} fill={product.v3} />
      <Rect x={130} y={65} width={20} height={8} rx={4} fill={product['super-b']} />
      <Path d="M126 5a3 3 0 0 1 3-3h18a3 3 0 0 1 3 3v35l-12-9-12 9z" fill={accent} />
    </Svg>
  );
}

function StatusContent(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const status = usePresetsStore((state) => state.status);
  const unreadableCount = usePresetsStore((state) => state.unreadableCount);
  const loadPresets = usePresetsStore((state) => state.loadPresets);

  if (status === 'loading') {
    return (
      <StatusMessage
        illustration={<ActivityIndicator aria-hidden size="large" color={palette.accentText} />}
        title={t('presets.loading')}
      />
    );
  }
  if (status === 'failed' || unreadableCount > 0) {
    return (
      <StatusMessage
        illustration={<Icon name="file-tray-full-outline" size={48} color="textSecondary" />}
        title={t('presets.loadFailed')}
        detail={t('presets.loadFailedDetail')}
        action={
          <Button variant="text" label={t('common.tryAgain')} onPress={() => void loadPresets()} />
        }
      />
    );
  }
  return (
    <StatusMessage
      illustration={<EmptyListDrawing />}
      title={t('presets.empty')}
      action={
        <Button variant="text" label={t('presets.goToMixer')} onPress={() => navigation.goBack()} />
      }
    />
  );
}

/** What the list shows while it has no preset to show. */
export function PresetListStatus(): ReactElement {
  return (
    <View style={{ minHeight: useWindowDimensions().height * 0.6 }}>
      <StatusContent />
    </View>
  );
}
