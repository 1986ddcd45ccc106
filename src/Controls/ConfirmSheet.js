import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useAction from '../Hooks/useAction';
import { SPACING } from '../Themes/metrics';
import Button from './Button';
import IconBadge from './IconBadge';
import Sheet from './Sheet';
import Text from './Text';

/**
 * Asks before a destructive step; the prominent button is the one that cancels.
 * `actions` are `{label, onPress}`. The sheet closes once `onPress` has succeeded.
 */
const ConfirmSheet = ({
  icon = 'alert-outline',
  tone = 'danger',
  title,
  message,
  cancelLabel,
  actions,
  onClose,
}) => {
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const isAnsweredRef = useRef(false);

  const [answerQuestion] = useAction(async action => {
    if (isAnsweredRef.current) {
      return;
    }
    await action?.onPress();
    isAnsweredRef.current = true;
    sheetRef.current?.hide();
  });

  const buttons = (
    <>
      <Button
        title={cancelLabel ?? t('common.cancel')}
        onPress={() => answerQuestion()}
      />
      {actions.map(action => (
        <Button
          key={action.label}
          variant={tone === 'danger' ? 'danger' : 'plain'}
          title={action.label}
          onPress={() => answerQuestion(action)}
        />
      ))}
    </>
  );

  return (
    <Sheet ref={sheetRef} footer={buttons} onClose={onClose}>
      <View style={styles.question}>
        <IconBadge icon={icon} tone={tone} />
        <Text
          accessibilityRole="header"
          variant="heading"
          maxFontSizeMultiplier={1.6}
        >
          {title}
        </Text>
        <Text>{message}</Text>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({ question: { gap: SPACING.sm } });

export default ConfirmSheet;
