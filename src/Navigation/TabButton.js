import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import Icon from '../Controls/Icon';
import Text from '../Controls/Text';
import Touchable from '../Controls/Touchable';
import useStyles from '../Hooks/useStyles';
import { RADIUS, SPACING } from '../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../Themes/typography';

const ICONS = {
  Interviews: { selected: 'forum', unselected: 'forum-outline' },
  Records: { selected: 'leaf', unselected: 'leaf' },
  ToSend: { selected: 'tray-arrow-up', unselected: 'tray-arrow-up' },
};
const MAXIMUM_BADGE_COUNT = 99;

// iOS has no trait for the "tab" role.
const ROLE = Platform.select({ ios: 'button', default: 'tab' });

const TabButton = ({ routeName, isSelected, badgeCount = 0, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t(`tabs.${routeName}`);
  const color = isSelected ? 'primary' : 'muted';
  const icons = ICONS[routeName];
  const hasBadge = badgeCount > 0;

  return (
    <Touchable
      accessibilityRole={ROLE}
      accessibilityLabel={
        hasBadge ? t('tabs.unsent', { label, count: badgeCount }) : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon
          name={isSelected ? icons.selected : icons.unselected}
          color={color}
        />
        {hasBadge && (
          <View style={styles.badge}>
            <Text variant="tag" color="onAccent" maxFontSizeMultiplier={1}>
              {badgeCount > MAXIMUM_BADGE_COUNT
                ? `${MAXIMUM_BADGE_COUNT}+`
                : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="tag"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: SPACING.xs,
      paddingVertical: SPACING.sm,
    },
    indicator: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 60,
      height: 32,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.surface,
    },
    selectedIndicator: { backgroundColor: palette.primarySoft },
    badge: {
      position: 'absolute',
      top: -SPACING.xs,
      right: 0,
      alignItems: 'center',
      minWidth: 20,
      paddingHorizontal: SPACING.xs,
      paddingVertical: 2,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.accent,
    },
  });

export default TabButton;
