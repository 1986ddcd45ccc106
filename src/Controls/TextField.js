import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import { RADIUS, SIZES, SPACING } from '../Themes/metrics';
import { TYPOGRAPHY } from '../Themes/typography';
import FieldError from './FieldError';
import Text from './Text';

/** Without `label`, pass `accessibilityLabel`. `ref` and other props go to the TextInput. */
const TextField = ({
  label,
  error,
  hint,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles(createStyles);
  const { palette, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={style}>
      {label && (
        <Text variant="secondaryStrong" style={styles.label}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error || hint}
          // Corrections replace local plant names, and the keyboard would learn informants' words.
          autoCorrect={false}
          spellCheck={false}
          autoComplete="off"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={palette.muted}
          cursorColor={palette.primary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="secondary" color="muted" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    label: { marginBottom: SPACING.xs + 2 },
    // Border width and padding add up to 2 in every state, so focus moves no text.
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: 1,
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: RADIUS.control,
      backgroundColor: palette.surface,
    },
    readOnly: { borderColor: palette.border },
    focused: { padding: 0, borderWidth: 2, borderColor: palette.primary },
    invalid: { padding: 0, borderWidth: 2, borderColor: palette.danger },
    // iOS misplaces the text of a single-line input that has a `lineHeight`.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZES.control - 4,
      padding: SPACING.md,
      fontFamily: TYPOGRAPHY.body.fontFamily,
      fontSize: TYPOGRAPHY.body.fontSize,
      color: palette.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: {
      lineHeight: TYPOGRAPHY.body.lineHeight,
      textAlignVertical: 'top',
      paddingTop: SPACING.md,
    },
    hint: { marginTop: SPACING.xs + 2 },
  });

export default TextField;
