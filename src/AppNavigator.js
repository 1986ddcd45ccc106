import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import useSentToast from './Hooks/useSentToast';
import useTheme from './Hooks/useTheme';
import MainTabs from './Navigation/MainTabs';
import ConsentScreen from './Screens/Consent/ConsentScreen';
import FormPickerScreen from './Screens/FormPicker/FormPickerScreen';
import InterviewScreen from './Screens/Interview/InterviewScreen';
import LaunchScreen from './Screens/Launch/LaunchScreen';
import ProjectPickerScreen from './Screens/ProjectPicker/ProjectPickerScreen';
import SettingsScreen from './Screens/Settings/SettingsScreen';
import SignInScreen from './Screens/SignIn/SignInScreen';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const createResumeState = interviewId => ({
  routes: [
    { name: 'Main' },
    { name: 'Interview', params: { interviewId, isRelaunched: true } },
  ],
});

const createNavigationTheme = (palette, isDark) => {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: palette.background },
  };
};

const AppNavigator = ({ canResumeInterview }) => {
  const { status, resumeInterviewId } = useSelector(state => state.launch);
  const isSignedIn = useSelector(state => state.session.account !== null);
  const { palette, isDark } = useTheme();
  const theme = useMemo(
    () => createNavigationTheme(palette, isDark),
    [palette, isDark],
  );
  useSentToast();

  if (status !== 'ready') {
    return <LaunchScreen status={status} />;
  }

  const shouldResume = canResumeInterview && isSignedIn && resumeInterviewId;

  return (
    <NavigationContainer
      theme={theme}
      initialState={
        shouldResume ? createResumeState(resumeInterviewId) : undefined
      }
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Main" component={MainTabs} />
            <Stack.Screen
              name="ProjectPicker"
              component={ProjectPickerScreen}
            />
            <Stack.Screen name="FormPicker" component={FormPickerScreen} />
            <Stack.Screen name="Consent" component={ConsentScreen} />
            <Stack.Screen name="Interview" component={InterviewScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ animationTypeForReplace: 'pop' }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
