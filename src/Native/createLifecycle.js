import { AppState } from 'react-native';

export const createLifecycle = () => ({
  addListener: listener => {
    // iOS's 'inactive' counts as background: the app switcher can end the app
    // from that state without another event.
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
});
