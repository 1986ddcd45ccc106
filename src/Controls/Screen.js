import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useStyles from '../Hooks/useStyles';

/** The root of a screen. In landscape it keeps content clear of the side cut-outs. */
const Screen = ({ children }) => {
  const styles = useStyles(createStyles);
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
  });

export default Screen;
