import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../Controls/Icon';
import IconButton from '../../../Controls/IconButton';
import Text from '../../../Controls/Text';
import Touchable from '../../../Controls/Touchable';
import useFormat from '../../../Hooks/useFormat';
import { SIZES } from '../../../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../../../Themes/typography';
import { joinDetails } from '../../../Utils/formatters';

/** The shown `month` between its arrows. Its title switches to and from the choice of a year. */
const MonthBar = ({ month, isChoosing, onChange, onToggle }) => {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  const title = formatPattern(month, t('interview.date.monthPattern'));

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t('interview.date.previousMonth')}
        onPress={() => onChange(month.subtract(1, 'month'))}
      />
      <Touchable
        accessibilityLabel={joinDetails(title, t('interview.date.chooseYear'))}
        aria-expanded={isChoosing}
        onPress={onToggle}
        style={styles.toggle}
      >
        <Text
          variant="bodyStrong"
          color="primary"
          isCentered
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon name={isChoosing ? 'menu-up' : 'menu-down'} color="primary" />
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('interview.date.nextMonth')}
        onPress={() => onChange(month.add(1, 'month'))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.target,
  },
  title: { flexShrink: 1 },
});

export default MonthBar;
