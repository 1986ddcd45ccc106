import { Text as ElementsText } from '@rneui/themed';
import { StyleSheet } from 'react-native';

import useTheme from '../Hooks/useTheme';
import { TYPOGRAPHY } from '../Themes/typography';

/** `variant` is a key of TYPOGRAPHY and `color` a palette token. */
const Text = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) => {
  const { palette } = useTheme();
  return (
    <ElementsText
      style={[
        TYPOGRAPHY[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

export default Text;
