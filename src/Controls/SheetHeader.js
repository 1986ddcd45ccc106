import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useIsHeaderNarrow from '../Hooks/useIsHeaderNarrow';
import { SPACING } from '../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../Themes/typography';
import IconButton from './IconButton';
import Text from './Text';

const LINE_PROPS = {
  numberOfLines: 3,
  maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT,
};

/** In a narrow header, `subtitle` moves below `right` and takes the full width. */
const SheetHeader = ({ title, subtitle, right, onClose }) => {
  const { t } = useTranslation();
  const isStacked = useIsHeaderNarrow() && Boolean(right);
  const subtitleText = subtitle && (
    <Text variant="secondary" color="muted" {...LINE_PROPS}>
      {subtitle}
    </Text>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text accessibilityRole="header" variant="heading" {...LINE_PROPS}>
            {title}
          </Text>
          {!isStacked && subtitleText}
        </View>
        {right}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {isStacked && <View style={styles.stackedSubtitle}>{subtitleText}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingRight: SPACING.xs },
  // Overlaps the empty part of the close button's target, which must stay pressable.
  stackedSubtitle: { marginTop: -SPACING.sm, pointerEvents: 'none' },
});

export default SheetHeader;
