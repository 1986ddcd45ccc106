import NetInfo from '@react-native-community/netinfo';

const convertState = ({ isConnected, type }) => ({
  // null means unknown, which must not prevent sending.
  isConnected: isConnected !== false,
  isWifi: type === 'wifi' || type === 'ethernet',
});

export const createNetwork = () => {
  // Disables a request to Google every 60 s on iOS. configure() removes
  // listeners, so it runs before any is added.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // fetch() would return the state of the last event.
    getStatus: async () => convertState(await NetInfo.refresh()),
    addListener: listener =>
      NetInfo.addEventListener(state => listener(convertState(state))),
    httpAdapter: 'xhr',
  };
};
