import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ActionRowProps {
  primary: ReactNode;
  secondary?: ReactNode;
}

/** The bottom actions of a screen or sheet: a text action, then the capsule button. */
export function ActionRow({ primary, secondary }: ActionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary ? <View style={styles.secondary}>{secondary}</View> : null}
      <View style={styles.primary}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  secondary: { flex: 9 },
  primary: { flex: 11 },
});
