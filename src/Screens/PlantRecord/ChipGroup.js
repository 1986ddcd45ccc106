import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../Themes/metrics';

const ChipGroup = ({ children }) => (
  <View style={styles.group}>{children}</View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

export default ChipGroup;
