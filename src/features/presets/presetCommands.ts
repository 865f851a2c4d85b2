import type { IconName } from '../../components/ui/Icon';
import type { ColorRole } from '../../theme/colors';

export type PresetCommand = 'share' | 'rename' | 'delete';

/** What a swipe, a long press and a screen reader each offer on a preset. */
export const PRESET_COMMANDS: { command: PresetCommand; icon: IconName; fill: ColorRole }[] = [
  { command: 'share', icon: 'share-outline', fill: 'accent' },
  { command: 'rename', icon: 'pencil', fill: 'neutral' },
  { command: 'delete', icon: 'trash-outline', fill: 'danger' },
];
