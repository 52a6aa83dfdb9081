import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../config/spacing';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, not when `isOpen` becomes false. */
  onClose: () => void;
  title?: string;
  headerAction?: ReactNode;
}

export function Sheet({ isOpen, onClose, title, headerAction, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  const handleDismiss = () => {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // An accessible container would hide the controls inside it from VoiceOver.
      accessible={false}
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      // VoiceOver reads the default background and handle as controls with English labels.
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {title !== undefined && (
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="heading"
                align={headerAction ? 'start' : 'center'}
                style={styles.title}
              >
                {title}
              </AppText>
              {headerAction}
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** `aria-modal` hides only a view's siblings from VoiceOver, and the screen is this one's sibling. */
function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.border };
  return <View style={[style, styles.background, colorStyle]} />;
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.textSecondary }]} />;
}

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  // In the dark theme, only the border separates the sheet from the dimmed screen.
  background: {
    borderTopWidth: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    opacity: 0.4,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
