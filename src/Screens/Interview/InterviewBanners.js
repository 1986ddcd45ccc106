import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Banner from '../../Controls/Banner';
import RecorderBanner from '../../Controls/Media/RecorderBanner';
import StorageBanner from '../../Controls/Media/StorageBanner';
import useControllers from '../../Hooks/useControllers';
import { SPACING } from '../../Themes/metrics';

/** Warnings that stay in view above the questions, and scroll if large text makes them tall. */
const InterviewBanners = ({ owner, recorder, isReadOnly, children }) => {
  const { t } = useTranslation();
  const { interviewEditor } = useControllers();
  const hasSaveFailed = useSelector(
    state => state.interviewEditor.saveStatus === 'failed',
  );
  const hasRefusals = useSelector(
    state => Object.keys(state.interviewEditor.refusals).length > 0,
  );

  return (
    <ScrollView style={styles.banners} contentContainerStyle={styles.content}>
      {/* With this empty first child, the gap is a top margin only while a banner shows. */}
      <View />
      {children}
      <RecorderBanner owner={owner} recorder={recorder} />
      <StorageBanner
        hasSaveFailed={hasSaveFailed}
        onRetrySave={interviewEditor.flushChanges}
      />
      {isReadOnly && (
        <Banner
          tone="info"
          icon="cloud-check-outline"
          message={
            hasRefusals
              ? t('interview.readOnlyExceptRefused')
              : t('interview.readOnly')
          }
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  banners: { flexGrow: 0, maxHeight: '36%' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});

export default InterviewBanners;
