import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { MixBar } from '../../../components/shared/MixBar';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import type { Preset } from '../../../domain/preset';
import { useTranslation } from '../../../i18n/useTranslation';
import { useServices } from '../../../services/ServicesContext';
import { useUnits } from '../../../store/composition/derivedHooks';
import { CHROME_MAX_FONT_SCALE, GUTTER } from '../../../theme/metrics';
import { defineStyles, usePalette } from '../../../theme/usePalette';
import { PRESET_COMMANDS, type PresetCommand } from '../presetCommands';
import { formatConditionSummary, formatMixShares, formatPresetDate } from '../presetText';

const ACTION_WIDTH = 68;

function SwipeActions({ onCommand }: { onCommand: (command: PresetCommand) => void }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  return PRESET_COMMANDS.map(({ command, icon, fill }) => (
    <View key={command} style={{ backgroundColor: palette[fill] }}>
      <Touchable onPress={() => onCommand(command)} style={styles.action}>
        <Icon name={icon} color="onFill" />
        <AppText variant="footnote" color="onFill" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
          {t(`presets.${command}`)}
        </AppText>
      </Touchable>
    </View>
  ));
}

interface PresetCardProps {
  preset: Preset;
  onLoad: () => void;
  onCommand: (preset: Preset, command: PresetCommand | 'menu') => void;
}

export function PresetCard({ preset, onLoad, onCommand }: PresetCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clock } = useServices();
  // The actions are half the cost of a row, so they mount with its first swipe.
  const [wasSwiped, setWasSwiped] = useState(false);
  const date = formatPresetDate(new Date(preset.createdAt), clock.now(), t);
  const summary = formatConditionSummary(preset.conditions, useUnits(), t);
  const badges = preset.source === 'imported' ? [t('presets.imported')] : [];

  return (
    <Card testID="preset-row">
      <ReanimatedSwipeable
        onSwipeableOpenStartDrag={() => setWasSwiped(true)}
        overshootRight={false}
        childrenContainerStyle={styles.front}
        renderRightActions={(_progress, _translation, swipeable) => (
          // Screen readers get the same commands as actions of the card.
          <View aria-hidden style={styles.actions}>
            {wasSwiped && (
              <SwipeActions
                onCommand={(command) => {
                  swipeable.close();
                  onCommand(preset, command);
                }}
              />
            )}
          </View>
        )}
      >
        <Touchable
          testID="preset-card"
          aria-label={[
            preset.name,
            date,
            ...badges,
            summary,
            formatMixShares(preset.mix.items),
          ].join(', ')}
          accessibilityHint={t('presets.loadHint')}
          accessibilityActions={PRESET_COMMANDS.map(({ command }) => ({
            name: command,
            label: t(`presets.${command}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            onCommand(preset, nativeEvent.actionName as PresetCommand)
          }
          onPress={onLoad}
          onLongPress={() => onCommand(preset, 'menu')}
          style={styles.content}
        >
          <View style={styles.line}>
            <AppText variant="bodyStrong" style={styles.name}>
              {preset.name}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            >
              {date}
            </AppText>
          </View>
          <View style={[styles.line, styles.summary]}>
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
            {badges.map((text) => (
              <Badge key={text} text={text} />
            ))}
          </View>
          <MixBar items={preset.mix.items} />
        </Touchable>
      </ReanimatedSwipeable>
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  front: { backgroundColor: palette.surface },
  content: { paddingHorizontal: GUTTER, paddingVertical: 14, gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  name: { flex: 1, fontSize: 16 },
  summary: { flexWrap: 'wrap', alignItems: 'center', rowGap: 4, marginBottom: 8 },
  actions: { flexDirection: 'row', width: PRESET_COMMANDS.length * ACTION_WIDTH },
  action: { flex: 1, width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 4 },
}));
