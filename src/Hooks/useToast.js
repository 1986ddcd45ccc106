import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const showToast = (message, tone = 'primary') => {
  Toast.show({ type: 'message', text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
};

/** Returns `showToast(message, tone)`. */
const useToast = () => showToast;

export default useToast;
