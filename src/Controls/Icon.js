import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import useTheme from '../Hooks/useTheme';

/** Decorative: the enclosing control carries the label for screen readers. */
const Icon = ({ name, size = 24, color = 'text', style }) => {
  const { palette } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
      style={style}
    />
  );
};

export default Icon;
