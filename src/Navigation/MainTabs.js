import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import InterviewsScreen from '../Screens/Interviews/InterviewsScreen';
import RecordsScreen from '../Screens/Records/RecordsScreen';
import ToSendScreen from '../Screens/ToSend/ToSendScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const MainTabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Interviews" component={InterviewsScreen} />
    <Tab.Screen name="Records" component={RecordsScreen} />
    <Tab.Screen name="ToSend" component={ToSendScreen} />
  </Tab.Navigator>
);

export default MainTabs;
