import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../Themes/typography';
import IconButton from './IconButton';
import Text from './Text';

const SheetHeader = ({ title, subtitle, right, onClose }) => {
  const { t } = useTranslation();
  const lineProps = {
    numberOfLines: 3,
    maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT,
  };

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text accessibilityRole="header" variant="heading" {...lineProps}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="secondary" color="muted" {...lineProps}>
            {subtitle}
          </Text>
        )}
      </View>
      {right}
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  titles: { flex: 1, paddingRight: SPACING.xs },
});

export default SheetHeader;
