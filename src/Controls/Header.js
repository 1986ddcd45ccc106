import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useFullBleedStyle from '../Hooks/useFullBleedStyle';
import useIsHeaderNarrow from '../Hooks/useIsHeaderNarrow';
import useStyles from '../Hooks/useStyles';
import { SIZES, SPACING } from '../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../Themes/typography';
import IconButton from './IconButton';
import Text from './Text';

const MAXIMUM_SHORT_TITLE_LENGTH = 20;
const LINE_PROPS = {
  isCentered: true,
  numberOfLines: 2,
  maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT,
};

/** `subtitle` is a string or a node. `children` go below the title row. */
const Header = ({ title, subtitle, onBack, right, children }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const fullBleedStyle = useFullBleedStyle();
  const isNarrow = useIsHeaderNarrow();
  const isTitleSmall = isNarrow && title.length > MAXIMUM_SHORT_TITLE_LENGTH;

  return (
    <View style={[styles.header, fullBleedStyle, { paddingTop: top }]}>
      <View style={styles.row}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              color="onHeader"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
        </View>
        <View style={styles.titles}>
          <Text
            accessibilityRole="header"
            variant={isTitleSmall ? 'smallTitle' : 'title'}
            color="onHeader"
            {...LINE_PROPS}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="onHeaderMuted" {...LINE_PROPS}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        <View style={styles.side}>{right}</View>
      </View>
      {children}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    header: { backgroundColor: palette.header },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: SIZES.control + SPACING.xs,
      padding: SPACING.xs,
    },
    side: { minWidth: SIZES.target },
    titles: { flex: 1 },
  });

export default Header;
