import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { StatusMessage } from '../ui/StatusMessage';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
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
