import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const scaleTextStyle = (props, fontScale) => {
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = props;
  const scale = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  if (!allowFontScaling) {
    return style;
  }
  return [
    style,
    fontSize && { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
};

/** Emulates the system font size, which react-native-web lacks. */
export const applyFontScale = fontScale => {
  if (fontScale === 1) {
    return;
  }
  const updateDimensions = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: scaleTextStyle(props, fontScale) }, ref);
  }
};
