import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import ActionRow from '../../Controls/ActionRow';
import Banner from '../../Controls/Banner';
import useControllers from '../../Hooks/useControllers';
import useFormat from '../../Hooks/useFormat';
import useLiveQuery from '../../Hooks/useLiveQuery';
import { SPACING } from '../../Themes/metrics';
import { joinDetails } from '../../Utils/formatters';

const describeProjects = (projects, t) => {
  const formCount = projects.reduce(
    (sum, project) => sum + project.formCount,
    0,
  );
  return `${t('counts.projects', { count: projects.length })}, ${t(
    'counts.forms',
    { count: formCount },
  )}`;
};

const RefreshFormsRow = () => {
  const { t } = useTranslation();
  const { forms } = useControllers();
  const { formatDateTime } = useFormat();
  const { isRefreshing, hasRefreshFailed, refreshedAt } = useSelector(
    state => state.forms,
  );
  const { data: projects } = useLiveQuery(() => forms.listProjects());

  return (
    <>
      <ActionRow
        icon="refresh"
        title={isRefreshing ? t('settings.refreshing') : t('settings.refresh')}
        description={joinDetails(
          projects && describeProjects(projects, t),
          refreshedAt && formatDateTime(refreshedAt, { isInSentence: true }),
        )}
        isLoading={isRefreshing}
        onPress={() => forms.refreshForms()}
      />
      {hasRefreshFailed && (
        <Banner
          icon="cloud-off-outline"
          message={t('settings.refreshFailed')}
          style={styles.banner}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});

export default RefreshFormsRow;
