import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import ActionPair from '../../Controls/ActionPair';
import BottomBar from '../../Controls/BottomBar';
import Card from '../../Controls/Card';
import Fact from '../../Controls/Fact';
import Header from '../../Controls/Header';
import RecordingBar from '../../Controls/Media/RecordingBar';
import QueryState from '../../Controls/QueryState';
import Screen from '../../Controls/Screen';
import Text from '../../Controls/Text';
import useControllers from '../../Hooks/useControllers';
import useInterviewNavigation from '../../Hooks/useInterviewNavigation';
import useLabel from '../../Hooks/useLabel';
import useLiveQuery from '../../Hooks/useLiveQuery';
import useToast from '../../Hooks/useToast';
import { SPACING } from '../../Themes/metrics';
import { CONSENT_ITEMS } from './consentItems';
import ConsentQuestion from './ConsentQuestion';

const ConsentScreen = ({ navigation, route }) => {
  const { projectId, formId, recordFirst } = route.params;
  const { t } = useTranslation();
  const getLabel = useLabel();
  const showToast = useToast();
  const { interviews } = useControllers();
  const { showInterview, showTabs } = useInterviewNavigation();
  const scrollViewRef = useRef(null);
  const choicesOffsetRef = useRef(0);
  const [choices, setChoices] = useState({});
  const [hasTriedToStart, setHasTriedToStart] = useState(false);
  const {
    data: forms,
    error,
    reload,
  } = useLiveQuery(
    controllers => controllers.forms.listForms(projectId),
    [projectId],
  );
  const form = forms?.find(({ id }) => id === formId);

  const startInterview = async () => {
    if (CONSENT_ITEMS.some(({ name }) => choices[name] === undefined)) {
      setHasTriedToStart(true);
      scrollViewRef.current.scrollTo({
        y: choicesOffsetRef.current - SPACING.lg,
      });
      return;
    }
    const interviewId = await interviews.createInterview({
      projectId,
      formId,
      consent: choices,
    });
    showInterview({ interviewId, recordFirst: recordFirst && choices.audio });
  };

  const declineInterview = () => {
    showToast(t('consent.declinedToast'));
    showTabs();
  };

  return (
    <Screen>
      <Header
        title={t('consent.title')}
        subtitle={form && getLabel(form.title)}
        onBack={navigation.goBack}
      />
      {form ? (
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
          <Fact icon="account-voice" label={t('consent.readAloud')} />
          <Card>
            <Text maxFontSizeMultiplier={1.6} style={styles.consentText}>
              {getLabel(form.consentText)}
            </Text>
          </Card>
          <View
            style={styles.choices}
            onLayout={event => {
              choicesOffsetRef.current = event.nativeEvent.layout.y;
            }}
          >
            {CONSENT_ITEMS.map(({ name, icon }) => (
              <ConsentQuestion
                key={name}
                icon={icon}
                label={t(`consent.questions.${name}`)}
                value={choices[name]}
                isMissing={hasTriedToStart && choices[name] === undefined}
                onChange={value => setChoices({ ...choices, [name]: value })}
              />
            ))}
          </View>
        </ScrollView>
      ) : (
        <QueryState error={error ?? forms} onRetry={reload} />
      )}
      <RecordingBar />
      {form && (
        <BottomBar>
          <ActionPair
            secondary={{
              title: t('consent.decline'),
              onPress: declineInterview,
            }}
            primary={{ title: t('consent.agree'), onPress: startInterview }}
          />
        </BottomBar>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  choices: { gap: SPACING.lg },
  consentText: { fontSize: 20, lineHeight: 30 },
});

export default ConsentScreen;
