import { Platform, StyleSheet, View } from 'react-native';

import RecordingBar from '../Controls/Media/RecordingBar';
import useLiveQuery from '../Hooks/useLiveQuery';
import useStyles from '../Hooks/useStyles';
import TabButton from './TabButton';

// VoiceOver announces "tab" only inside a container with the tab bar trait.
const CONTAINER_ROLE = Platform.select({ ios: 'tabbar', default: 'tablist' });

const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles(createStyles);
  const { data: itemCount } = useLiveQuery(({ outbox }) => outbox.countItems());
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  const openTab = route => {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View style={styles.container}>
      <View style={sideInsets}>
        <RecordingBar />
      </View>
      <View
        accessibilityRole={CONTAINER_ROLE}
        style={[styles.tabs, sideInsets, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            badgeCount={route.name === 'ToSend' ? itemCount : 0}
            onPress={() => openTab(route)}
          />
        ))}
      </View>
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    container: { backgroundColor: palette.surface },
    tabs: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
  });

export default TabBar;
