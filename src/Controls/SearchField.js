import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import { RADIUS, SIZES, SPACING } from '../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT, TYPOGRAPHY } from '../Themes/typography';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchField = ({
  value,
  onChangeText,
  placeholder,
  isOnHeader = false,
  style,
}) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { palette, isDark } = useTheme();
  const textColor = isOnHeader ? 'onHeader' : 'text';
  const mutedColor = isOnHeader ? 'onHeaderMuted' : 'muted';

  return (
    <View
      style={[
        styles.box,
        isOnHeader ? styles.onHeader : styles.onSurface,
        style,
      ]}
    >
      <Icon name="magnify" size={22} color={mutedColor} />
      <TextInput
        accessibilityRole="search"
        accessibilityLabel={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={palette[mutedColor]}
        cursorColor={palette[textColor]}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={[styles.input, { color: palette[textColor] }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color={mutedColor}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.md,
      borderRadius: RADIUS.control,
    },
    onHeader: {
      marginHorizontal: SPACING.lg,
      marginBottom: SPACING.md,
      backgroundColor: palette.headerSoft,
    },
    onSurface: {
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZES.target,
      paddingHorizontal: SPACING.sm,
      fontFamily: TYPOGRAPHY.body.fontFamily,
      fontSize: TYPOGRAPHY.body.fontSize,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  });

export default SearchField;
