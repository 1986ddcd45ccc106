import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../Themes/metrics';

/** A scroll view with the screen margins, whose content fills at least its height. */
const ScrollContent = ({ contentStyle, children }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, contentStyle]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
});

export default ScrollContent;
