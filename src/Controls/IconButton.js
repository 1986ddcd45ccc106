import { StyleSheet } from 'react-native';

import { SIZES } from '../Themes/metrics';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  onPress,
  color = 'text',
  disabled = false,
  style,
}) => (
  <Touchable
    accessibilityLabel={label}
    onPress={onPress}
    disabled={disabled}
    style={[styles.button, style]}
  >
    <Icon name={icon} color={disabled ? 'outline' : color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
