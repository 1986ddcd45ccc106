import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { displayName } from '../../app.json';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import { RADIUS, SIZES, SPACING } from '../Themes/metrics';
import BrandBackdrop from './BrandBackdrop';
import Text from './Text';

// The bright sprigs stay below the name and tagline, which keep their contrast.
const ILLUSTRATION_HEIGHT = 96;

/** The name and illustration above a panel of `children`: Launch and Sign-in. */
const BrandLayout = ({ children }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.topSpace} />
        <View style={styles.brand}>
          <Text
            accessibilityRole="header"
            variant="display"
            color="onHeader"
            maxFontSizeMultiplier={1}
          >
            {displayName}
          </Text>
          <Text
            color="onHeaderMuted"
            maxFontSizeMultiplier={1.3}
            style={styles.tagline}
          >
            {t('signIn.tagline')}
          </Text>
        </View>
        <View style={styles.illustration}>
          <BrandBackdrop />
        </View>
        {children && (
          <View
            style={[
              styles.panel,
              isDark && styles.darkPanel,
              { paddingBottom: bottom + SPACING.sm },
            ]}
          >
            {children}
          </View>
        )}
      </ScrollView>
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.header },
    content: {
      flexGrow: 1,
      width: '100%',
      maxWidth: SIZES.contentMaxWidth,
      alignSelf: 'center',
    },
    topSpace: { flexGrow: 1, minHeight: SPACING.lg, maxHeight: 56 },
    brand: {
      zIndex: 1,
      gap: SPACING.xs,
      paddingHorizontal: SPACING.xl + SPACING.xs,
    },
    tagline: { maxWidth: 270, fontSize: 17, lineHeight: 25 },
    illustration: {
      flexGrow: 5,
      minHeight: ILLUSTRATION_HEIGHT,
      marginBottom: -RADIUS.sheet,
    },
    panel: {
      gap: SPACING.md,
      padding: SPACING.lg + SPACING.xs,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
    },
    // The dark palette's surface is too close to its header to show an edge.
    darkPanel: { backgroundColor: palette.background },
  });

export default BrandLayout;
