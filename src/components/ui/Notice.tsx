import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  text: string;
  icon?: IconName;
  tone?: 'quiet' | 'error';
}

/** One line of context with an icon. An error is also announced to screen readers. */
export function Notice({ text, icon, tone = 'quiet' }: NoticeProps): ReactElement {
  const isError = tone === 'error';
  const color = isError ? 'dangerText' : 'textSecondary';
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(text);
  }, [isError, text]);

  return (
    <View style={styles.row}>
      <Icon name={icon ?? defaultIcon} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  text: { flex: 1 },
});
