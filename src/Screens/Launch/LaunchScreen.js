import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import BrandLayout from '../../Controls/BrandLayout';
import Button from '../../Controls/Button';
import ConfirmSheet from '../../Controls/ConfirmSheet';
import Text from '../../Controls/Text';
import useControllers from '../../Hooks/useControllers';
import useTheme from '../../Hooks/useTheme';
import { SPACING } from '../../Themes/metrics';
import LaunchProblem from './LaunchProblem';

const LaunchScreen = ({ status }) => {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { launch } = useControllers();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  if (status === 'opening') {
    return (
      <BrandLayout>
        <View style={styles.opening}>
          <ActivityIndicator aria-hidden color={palette.primary} />
          <Text color="muted" style={styles.openingText}>
            {t('launch.opening')}
          </Text>
        </View>
      </BrandLayout>
    );
  }

  return (
    <>
      <LaunchProblem
        title={t(`launch.${status}.title`)}
        message={t(`launch.${status}.message`)}
      >
        <Button
          icon="refresh"
          title={t('common.retry')}
          onPress={() => launch.start()}
        />
        {status === 'keyMissing' && (
          <Button
            variant="danger"
            title={t('launch.reset.open')}
            onPress={() => setIsConfirmingReset(true)}
          />
        )}
      </LaunchProblem>
      {isConfirmingReset && (
        <ConfirmSheet
          title={t('launch.reset.title')}
          message={t('launch.reset.message')}
          cancelLabel={t('launch.reset.cancel')}
          actions={[
            {
              label: t('launch.reset.confirm'),
              onPress: () => launch.resetData(),
            },
          ]}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  opening: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
  },
  openingText: { flexShrink: 1 },
});

export default LaunchScreen;
