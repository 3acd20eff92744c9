import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 6000;
const SUCCESS_VISIBILITY_MS = 3000;
const ACTION_VISIBILITY_MS = 8000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** action adds a button, such as Undo. */
export function showSuccessToast(message: string, action?: ToastAction): void {
  const visibilityTime = action ? ACTION_VISIBILITY_MS : SUCCESS_VISIBILITY_MS;
  Toast.show({ type: 'success', text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}
