import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import BottomBar from '../../Controls/BottomBar';
import Button from '../../Controls/Button';
import Header from '../../Controls/Header';
import RecordingBar from '../../Controls/Media/RecordingBar';
import PickerList from '../../Controls/PickerList';
import Screen from '../../Controls/Screen';
import useLiveQuery from '../../Hooks/useLiveQuery';
import useSelection from '../../Hooks/useSelection';

const ProjectPickerScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useLiveQuery(({ forms }) => forms.listProjects());
  const lastProjectId = useSelector(state => state.settings.lastProjectId);
  const [project, selectProjectId] = useSelection(query.data, lastProjectId);
  const projectCount = query.data?.length ?? 0;

  return (
    <Screen>
      <Header title={t('pickers.projectTitle')} onBack={navigation.goBack} />
      <PickerList
        query={query}
        icon="account-group-outline"
        countLabel={t('counts.projects', { count: projectCount })}
        describeItem={({ name, formCount }) => ({
          title: name,
          detail: t('counts.forms', { count: formCount }),
        })}
        selectedId={project?.id}
        onSelect={selectProjectId}
        emptyTitle={t('pickers.noProjectsTitle')}
        emptyMessage={t('pickers.noProjectsMessage')}
      />
      <RecordingBar />
      <BottomBar>
        {projectCount > 0 && (
          <Button
            title={t('pickers.continue')}
            disabled={!project}
            onPress={() =>
              navigation.navigate('FormPicker', { projectId: project.id })
            }
          />
        )}
      </BottomBar>
    </Screen>
  );
};

export default ProjectPickerScreen;
