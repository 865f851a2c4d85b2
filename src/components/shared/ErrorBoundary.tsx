import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { StatusMessage } from '../ui/StatusMessage';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={{ flex: 1, backgroundColor: usePalette().background }}>
      <StatusMessage
        illustration={<Icon name="bandage-outline" size={48} color="textSecondary" />}
        title={t('common.crashTitle')}
        detail={t('common.crashMessage')}
        action={
          <Button
            label={t('common.tryAgain')}
            onPress={onRetry}
            style={{ marginTop: 14, minWidth: 180 }}
          />
        }
      />
    </View>
  );
}

/** Replaces a tree that threw with a message. Retrying mounts the tree again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    SplashScreen.hide();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
