import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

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
  const offsetsByNameRef = useRef({});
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

  const missingItem = CONSENT_ITEMS.find(
    ({ name }) => choices[name] === undefined,
  );

  const revealMissingItem = () => {
    if (missingItem) {
      scrollViewRef.current.scrollTo({
        y: offsetsByNameRef.current[missingItem.name] - SPACING.lg,
      });
    }
  };

  const startInterview = async () => {
    if (missingItem) {
      setHasTriedToStart(true);
      revealMissingItem();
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
        <ScrollView
          ref={scrollViewRef}
          contentContainerStyle={styles.content}
          // The error messages add height, without which the scroll stops short.
          onContentSizeChange={() => hasTriedToStart && revealMissingItem()}
        >
          <Fact icon="account-voice" label={t('consent.readAloud')} />
          <Card>
            <Text maxFontSizeMultiplier={1.6} style={styles.consentText}>
              {getLabel(form.consentText)}
            </Text>
          </Card>
          {CONSENT_ITEMS.map(({ name, icon }) => (
            <ConsentQuestion
              key={name}
              icon={icon}
              label={t(`consent.questions.${name}`)}
              value={choices[name]}
              isMissing={hasTriedToStart && choices[name] === undefined}
              onLayout={event => {
                offsetsByNameRef.current[name] = event.nativeEvent.layout.y;
              }}
              onChange={value => setChoices({ ...choices, [name]: value })}
            />
          ))}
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
  consentText: { fontSize: 20, lineHeight: 30 },
});

export default ConsentScreen;
