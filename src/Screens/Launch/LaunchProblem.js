import { StyleSheet, View } from 'react-native';

import BrandLayout from '../../Controls/BrandLayout';
import Text from '../../Controls/Text';
import { SPACING } from '../../Themes/metrics';

/** Explains why the app cannot continue; `children` are the ways forward. */
const LaunchProblem = ({ title, message, children }) => (
  <BrandLayout>
    <Text
      accessibilityRole="header"
      variant="heading"
      maxFontSizeMultiplier={1.6}
    >
      {title}
    </Text>
    <Text color="muted">{message}</Text>
    <View style={styles.actions}>{children}</View>
  </BrandLayout>
);

const styles = StyleSheet.create({
  actions: {
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});

export default LaunchProblem;
