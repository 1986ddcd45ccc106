import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import BottomBar from '../../Controls/BottomBar';
import Button from '../../Controls/Button';
import Header from '../../Controls/Header';
import RecordingBar from '../../Controls/Media/RecordingBar';
import PickerList from '../../Controls/PickerList';
import Screen from '../../Controls/Screen';
import useAction from '../../Hooks/useAction';
import useControllers from '../../Hooks/useControllers';
import useInterviewNavigation from '../../Hooks/useInterviewNavigation';
import useLabel from '../../Hooks/useLabel';
import useLiveQuery from '../../Hooks/useLiveQuery';
import useSelection from '../../Hooks/useSelection';
import { joinDetails } from '../../Utils/formatters';

const FormPickerScreen = ({ navigation, route }) => {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { interviews, settings } = useControllers();
  const { showInterview } = useInterviewNavigation();
  const getLabel = useLabel();
  const { data: projects } = useLiveQuery(({ forms }) => forms.listProjects());
  const query = useLiveQuery(
    ({ forms }) => forms.listForms(projectId),
    [projectId],
  );
  const lastFormId = useSelector(state => state.settings.lastFormId);
  const [form, selectFormId] = useSelection(query.data, lastFormId);
  const formCount = query.data?.length ?? 0;

  const [startInterview] = useAction(async recordFirst => {
    const formId = form.id;
    await settings.updateSettings({
      lastProjectId: projectId,
      lastFormId: formId,
    });
    if (form.consentText) {
      navigation.navigate('Consent', { projectId, formId, recordFirst });
      return;
    }
    const interviewId = await interviews.createInterview({
      projectId,
      formId,
      consent: null,
    });
    showInterview({ interviewId, recordFirst });
  });

  const describeForm = ({ title, questionCount, version }) => ({
    title: getLabel(title),
    detail: joinDetails(
      t('counts.questions', { count: questionCount }),
      t('pickers.version', { version }),
    ),
  });

  return (
    <Screen>
      <Header
        title={t('pickers.formTitle')}
        subtitle={projects?.find(project => project.id === projectId)?.name}
        onBack={navigation.goBack}
      />
      <PickerList
        query={query}
        icon="clipboard-text-outline"
        countLabel={t('counts.forms', { count: formCount })}
        describeItem={describeForm}
        selectedId={form?.id}
        onSelect={selectFormId}
        emptyTitle={t('pickers.noFormsTitle')}
        emptyMessage={t('pickers.noFormsMessage')}
      />
      <RecordingBar />
      <BottomBar>
        {formCount > 0 && (
          <>
            <Button
              variant="soft"
              icon="microphone"
              title={t('pickers.recordFirst')}
              disabled={!form}
              onPress={() => startInterview(true)}
            />
            <Button
              title={t('pickers.start')}
              disabled={!form}
              onPress={() => startInterview(false)}
            />
          </>
        )}
      </BottomBar>
    </Screen>
  );
};

export default FormPickerScreen;
