import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface StatusMessageProps {
  /** A 48 pt icon or a small drawing. */
  illustration: ReactNode;
  title: string;
  detail?: string;
  action?: ReactNode;
}

/** An empty, loading or error state. */
export function StatusMessage({
  illustration,
  title,
  detail,
  action,
}: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText variant="bodyStrong" style={styles.text}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 16 },
  illustration: { marginBottom: 6 },
  text: { textAlign: 'center', maxWidth: 320 },
});
