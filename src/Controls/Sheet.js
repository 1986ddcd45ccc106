import { useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';

import useAction from '../Hooks/useAction';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import { RADIUS, SIZES, SPACING } from '../Themes/metrics';
import SheetHeader from './SheetHeader';
import SheetScrollView from './SheetScrollView';
import ToastHost from './ToastHost';

const SCRIM_OPACITY = 0.6;

/**
 * A bottom sheet that is open while mounted. `onClose` fires once it has slid
 * out, after a dismissal or `ref.current.hide()`. With `isScrollable` false it
 * takes the full height and `children` scroll through a SheetScrollView.
 */
const Sheet = ({
  ref,
  title,
  subtitle,
  headerRight,
  footer,
  isScrollable = true,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { palette } = useTheme();
  const sheetRef = useRef(null);
  const [handleClose] = useAction(onClose);
  const hideSheet = () => sheetRef.current?.hide();

  useImperativeHandle(ref, () => ({ hide: hideSheet }), []);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.show();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      enableGesturesInScrollView={false}
      overlayColor={palette.scrim}
      defaultOverlayOpacity={SCRIM_OPACITY}
      backdropProps={{ accessibilityLabel: t('common.dismiss') }}
      containerStyle={[styles.sheet, !isScrollable && styles.fullHeight]}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={<ToastHost />}
      onClose={() => handleClose()}
    >
      {title && (
        <SheetHeader
          title={title}
          subtitle={subtitle}
          right={headerRight}
          onClose={hideSheet}
        />
      )}
      {isScrollable ? (
        <SheetScrollView
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </SheetScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, !isScrollable && styles.dividedFooter]}>
          {footer}
        </View>
      )}
    </ActionSheet>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    sheet: {
      maxWidth: SIZES.contentMaxWidth,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
    },
    fullHeight: { height: '94%' },
    indicator: {
      width: 40,
      height: 4,
      marginVertical: SPACING.sm,
      backgroundColor: palette.border,
    },
    scrollView: { flexGrow: 0 },
    content: {
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.md,
    },
    body: {
      flex: 1,
      marginTop: SPACING.xs,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
    footer: {
      gap: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.md,
    },
    dividedFooter: {
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
  });

export default Sheet;
