import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { defineStyles } from '../../../theme/usePalette';

const TILE_SIZE = 28;
const ROW_PADDING = 14;
const ROW_GAP = 12;

/** Aligns a divider with the labels of the rows around it. */
export const OPTION_DIVIDER_INSET = ROW_PADDING + TILE_SIZE + ROW_GAP;

interface OptionGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function OptionGroup({ title, footnote, children }: OptionGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <AppText
          accessibilityRole="header"
          variant="label"
          color="textSecondary"
          style={styles.caption}
        >
          {title}
        </AppText>
      ) : null}
      <Card>{children}</Card>
      {footnote ? (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

interface OptionRowProps {
  icon: IconName;
  label: string;
  /** The control or mark at the end of the row. It wraps below a long label. */
  children: ReactNode;
}

export function OptionRow({ icon, label, children }: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.tile}>
          <Icon name={icon} size={17} color="onFill" />
        </View>
        <AppText variant="bodyMedium" style={styles.label}>
          {label}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  group: { gap: 8 },
  caption: { paddingHorizontal: ROW_PADDING },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 8,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 8,
  },
  heading: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: ROW_GAP },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    backgroundColor: palette.accent,
  },
  label: { flexShrink: 1 },
}));
