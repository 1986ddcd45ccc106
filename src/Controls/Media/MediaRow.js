import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../Themes/metrics';
import IconBadge from '../IconBadge';
import Touchable from '../Touchable';

/** A row that starts with a round icon, which is a button when it has `onPress`. */
const MediaRow = ({ icon, tone, label, onPress, children }) => {
  const badge = <IconBadge icon={icon} tone={tone} size={SIZES.target} />;

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable accessibilityLabel={label} onPress={onPress}>
          {badge}
        </Touchable>
      ) : (
        badge
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
});

export default MediaRow;
