import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useBackButton } from '@/hooks/navigation/useBackButton';

import { SHEET_HANDLE_HEIGHT, SheetHandle } from './SheetHandle';

interface SheetProps extends PropsWithChildren {
  /** Called after the user has closed the sheet. The caller then unmounts it. */
  onClose(): void;
  title?: string;
  /** False leaves the screen behind visible and interactive, as for a card over a map. */
  hasBackdrop?: boolean;
  /** The largest share of the window's height. Taller content scrolls. */
  maxHeightRatio?: number;
  /** Reports the height that the sheet covers, whenever its content changes. */
  onHeightChange?(height: number): void;
}

/**
 * A bottom sheet that opens when mounted and closes when unmounted. It renders above the
 * navigator, so `children` see the app's providers but not those of the calling screen.
 */
export function Sheet({
  onClose,
  title,
  hasBackdrop = true,
  maxHeightRatio = 0.88,
  onHeightChange,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * maxHeightRatio;
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useBackButton(() => modalRef.current?.dismiss());

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    modal?.present();
    return () => {
      isMountedRef.current = false;
      // The library leaves a sheet on screen if it is unmounted before it has started to open.
      modal?.dismiss();
    };
  }, []);

  // The library also reports the end of the animation that follows unmounting. By then the
  // caller may have opened another sheet, which `onClose` would close.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  function handleContentSize(_contentWidth: number, contentHeight: number): void {
    onHeightChange?.(Math.min(contentHeight + SHEET_HANDLE_HEIGHT, maxHeight));
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      maxDynamicContentSize={maxHeight}
      topInset={insets.top}
      backdropComponent={hasBackdrop ? SheetBackdrop : undefined}
      handleComponent={SheetHandle}
      backgroundStyle={[
        styles.background,
        {
          backgroundColor: colors.floating,
          borderColor: colors.separator,
          boxShadow: floatingShadow,
        },
      ]}
    >
      <BottomSheetScrollView
        onContentSizeChange={handleContentSize}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      >
        <View aria-modal={hasBackdrop} style={styles.content}>
          {title !== undefined && (
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
          )}
          {children}
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => modalRef.current?.dismiss()}
            style={styles.closeButton}
          />
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

/** The width that the first row of a sheet without a title must leave free for the close button. */
export const SHEET_CLOSE_BUTTON_CLEARANCE = 52;

const styles = StyleSheet.create({
  background: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    borderRadius: 0,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  title: { paddingVertical: 7, paddingRight: SHEET_CLOSE_BUTTON_CLEARANCE },
  closeButton: { position: 'absolute', top: 0, right: SPACING.lg },
});
