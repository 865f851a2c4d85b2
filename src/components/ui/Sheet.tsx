import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { CHROME_MAX_FONT_SCALE } from '../../theme/metrics';
import { defineStyles, usePalette } from '../../theme/usePalette';

const SHEET_PADDING = 20;

interface SheetHandle {
  sheetRef: RefObject<TrueSheet | null>;
  closeSheet: () => void;
}

export function useSheet(): SheetHandle {
  const sheetRef = useRef<TrueSheet>(null);
  return { sheetRef, closeSheet: () => void sheetRef.current?.dismiss() };
}

interface SheetProps {
  sheetRef: SheetHandle['sheetRef'];
  title: string;
  actions: ReactElement;
  children: ReactNode;
  /** Called as the sheet starts to close, by any means. */
  onClosing?: () => void;
  /** Called once the sheet is off screen. The owner unmounts it then. */
  onClosed: () => void;
}

/** A native sheet that opens on mount, fits its content and keeps `actions` above the keyboard. */
export function Sheet({
  sheetRef,
  title,
  actions,
  children,
  onClosing,
  onClosed,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <TrueSheet
      ref={sheetRef}
      detents={['auto']}
      initialDetentIndex={0}
      initialDetentAnimated={!useReducedMotion()}
      cornerRadius={28}
      backgroundColor={palette.surface}
      backgroundStyle={styles.background}
      accessibilityOptions={{
        grabberLabel: t('common.sheetGrabber'),
        paneTitle: title,
      }}
      scrollableRef={scrollRef}
      onWillDismiss={onClosing}
      onDidDismiss={onClosed}
      header={
        <View style={styles.header}>
          <AppText
            accessibilityRole="header"
            variant="heading"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.close')}
            onPress={() => void sheetRef.current?.dismiss()}
          />
        </View>
      }
      footer={<View style={styles.footer}>{actions}</View>}
      footerStyle={styles.background}
      footerOptions={{ position: 'absolute' }}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </TrueSheet>
  );
}

const useStyles = defineStyles((palette) => ({
  background: { backgroundColor: palette.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 18,
    paddingLeft: SHEET_PADDING,
    paddingRight: 10,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SHEET_PADDING, paddingBottom: 6, gap: 14 },
  footer: { paddingHorizontal: SHEET_PADDING, paddingTop: 10, paddingBottom: 12 },
}));
